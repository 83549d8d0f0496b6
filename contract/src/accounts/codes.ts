import * as z from 'zod';

export const CODE_LENGTH = 8;
/** Digits and capital letters without 0, O, 1, I, L, and B, S, V, Z, which resemble 8, 5, U, 2. */
export const CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTUWXY';
export const EMAIL_CODE_LIFETIME_MINUTES = 30;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;
const CYRILLIC_LOOK_ALIKES = 'АЕЈКМНРСТУХ';
const LATIN_LOOK_ALIKES = 'AEJKMHPCTYX';

/** Removes differences of case, spaces, dashes and Cyrillic look-alikes. */
export function normalizeCode(text: string): string {
    return [...text.toUpperCase().replace(SEPARATORS, '')]
        .map((character) => LATIN_LOOK_ALIKES[CYRILLIC_LOOK_ALIKES.indexOf(character)] ?? character)
        .join('');
}

/** "ABCD-2345", as a code is shown and printed. */
export function formatCode(code: string): string {
    return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export const codeSchema = z.string().overwrite(normalizeCode).regex(CODE_PATTERN, 'invalid_code');
