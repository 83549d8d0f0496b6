import './pluralRules';
import { convertToLatin, type Language } from '@zvono/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { TextTree } from './defineTexts';
import * as texts from './texts';

type EnglishTexts = { [Area in keyof typeof texts]: (typeof texts)[Area]['en'] };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: EnglishTexts };
    }
}

function collectTexts(source: 'en' | 'sr'): TextTree {
    return Object.fromEntries(
        Object.entries(texts).map(([area, areaTexts]) => [area, areaTexts[source]]),
    );
}

function convertTreeToLatin(tree: TextTree): TextTree {
    return Object.fromEntries(
        Object.entries(tree).map(([key, value]) => [
            key,
            typeof value === 'string' ? convertToLatin(value) : convertTreeToLatin(value),
        ]),
    );
}

function buildTexts(language: Language): TextTree {
    const tree = collectTexts(language === 'en' ? 'en' : 'sr');
    return language === 'sr-Latn' ? convertTreeToLatin(tree) : tree;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: buildTexts('en') } },
    initAsync: false,
    // There is one namespace, so no key needs to be searched for its name.
    nsSeparator: false,
    // Without an explicit separator, i18next checks whether each key is a sentence.
    keySeparator: '.',
    // React renders values as text, so escaping would show entities.
    interpolation: { escapeValue: false },
});

// Serbian does not capitalise a weekday or a grade's name after a colon.
i18n.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());

export function applyLanguage(language: Language): void {
    if (!i18n.hasResourceBundle(language, 'translation')) {
        i18n.addResourceBundle(language, 'translation', buildTexts(language));
    }
    void i18n.changeLanguage(language);
}

export function getLanguage(): Language {
    return i18n.language as Language;
}
