import { convertToLatin } from './script';

export const LANGUAGES = ['sr-Latn', 'sr-Cyrl', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** `sr` is written in Cyrillic; the Latin text is derived from it. */
export type LocalizedText = { en: string; sr: string };
export type TextParams = Record<string, string | number | null>;

const latinTemplates = new WeakMap<LocalizedText, string>();

function getTemplate(text: LocalizedText, language: Language): string {
    if (language === 'en') return text.en;
    if (language === 'sr-Cyrl') return text.sr;
    const template = latinTemplates.get(text) ?? convertToLatin(text.sr);
    latinTemplates.set(text, template);
    return template;
}

/** Selects the text for `language` and fills its `{{name}}` placeholders, which stay as typed. */
export function localizeText(
    text: LocalizedText,
    language: Language,
    params: TextParams = {},
): string {
    const template = getTemplate(text, language);
    return template.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(params[name] ?? ''));
}

/** Maps a BCP 47 tag to a supported language. A bare "sr" means Cyrillic. */
export function resolveLanguage(languageTag: string | undefined): Language {
    const subtags = (languageTag ?? '').toLowerCase().split(/[-_]/);
    if (!['sr', 'bs', 'hr', 'cnr'].includes(subtags[0])) return 'en';
    if (subtags.includes('latn')) return 'sr-Latn';
    return subtags[0] === 'sr' || subtags.includes('cyrl') ? 'sr-Cyrl' : 'sr-Latn';
}
