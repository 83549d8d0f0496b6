const CYRILLIC_LETTERS = [...'абвгдђежзијклљмнњопрстћуфхцчџш'];
const LATIN_LETTERS = 'a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š'.split(' ');
const LATIN_BY_CYRILLIC = new Map(
    CYRILLIC_LETTERS.map((letter, index) => [letter, LATIN_LETTERS[index]]),
);

const nameCollator = new Intl.Collator('sr-Latn', { numeric: true });

function isUpperCase(letter: string): boolean {
    return letter !== letter.toLowerCase();
}

export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function convertToLatin(text: string): string {
    return text.replace(/[Ѐ-џ]/g, (letter: string, index: number) => {
        const lowerCaseLatin = LATIN_BY_CYRILLIC.get(letter);
        if (lowerCaseLatin) return lowerCaseLatin;
        const latin = LATIN_BY_CYRILLIC.get(letter.toLowerCase());
        if (!latin) return letter;
        // Љ is "LJ" inside an upper-case word and "Lj" otherwise.
        const isInUpperCaseWord =
            isUpperCase(text.charAt(index + 1)) || isUpperCase(text.charAt(index - 1));
        return isInUpperCaseWord ? latin.toUpperCase() : capitalizeText(latin);
    });
}

/** Removes differences of script, case and accents: "Ђурић" and "Đurić" both give "djuric". */
export function normalizeForSearch(text: string): string {
    return convertToLatin(text.toLowerCase())
        .replaceAll('đ', 'dj')
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '');
}

/** True when every word of `query` occurs in `text`, in any order. */
export function matchesSearch(text: string, query: string): boolean {
    const normalizedText = normalizeForSearch(text);
    return normalizeForSearch(query)
        .split(/\s+/)
        .every((word) => normalizedText.includes(word));
}

export function compareNames(first: string, second: string): number {
    return nameCollator.compare(convertToLatin(first), convertToLatin(second));
}
