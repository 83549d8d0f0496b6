import { applyLanguage, i18n } from '@/src/i18n';
import * as texts from '@/src/i18n/texts';

function flattenTexts(tree, prefix) {
    return Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[`${prefix}.${key}`, value]]
            : flattenTexts(value, `${prefix}.${key}`),
    );
}

function listTexts(source) {
    return Object.entries(texts).flatMap(([area, areaTexts]) =>
        flattenTexts(areaTexts[source], area),
    );
}

function listPlaceholders(text) {
    return text.match(/(?<=\{\{)\w+/g) ?? [];
}

test('Serbian texts use only placeholders that the English text has', () => {
    const english = new Map(listTexts('en'));
    const mismatches = listTexts('sr').filter(([key, text]) => {
        const available = [
            'count',
            ...listPlaceholders(english.get(key.replace(/_few$/, '_other'))),
        ];
        return listPlaceholders(text).some((placeholder) => !available.includes(placeholder));
    });
    expect(mismatches).toEqual([]);
});

test('no Serbian word mixes Cyrillic and Latin letters', () => {
    expect(listTexts('sr').filter(([, text]) => /[Ѐ-џ][a-z]|[a-z][Ѐ-џ]/i.test(text))).toEqual([]);
});

test('Serbian does not capitalise a day after a colon', () => {
    applyLanguage('sr-Latn');

    expect(i18n.t('tests.nextOn', { day: 'Sutra' })).toBe('Slijedi: sutra');
});
