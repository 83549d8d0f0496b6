import {
    emailSchema,
    normalizeForSearch,
    parseInput,
    Refusal,
    studentSchema,
} from '@zvono/contract';

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
// Spreadsheets keep leading zeros by writing ="0042" or '0042.
const TEXT_MARKER = /^="(.*)"$|^'(?=\d)/;
// Exports write whole numbers as 12.0. Two zeros are left alone, since 8.00 can be a time.
const WHOLE_NUMBER_WITH_DECIMAL = /^(\d+)[.,]0$/;
// Includes formula errors such as #REF!, which read-excel-file reports as empty cells too.
const EMPTY_PLACEHOLDER = /^(?:[-–—/]|#?n\/a|#[a-z/0]+[!?])$/i;

export function cleanCellText(text: string): string {
    if (!text) return text;
    return text
        .normalize('NFC')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(TEXT_MARKER, '$1')
        .replace(WHOLE_NUMBER_WITH_DECIMAL, '$1')
        .replace(EMPTY_PLACEHOLDER, '');
}

/** Equal for texts that differ only in script, case, accents, spaces or punctuation. */
export function buildTextKey(text: string): string {
    return normalizeForSearch(text).replace(/[^\p{L}\p{N}]/gu, '');
}

export function parseStudentNo(text: string): string {
    if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) throw new Refusal('import_number_rounded');
    return parseInput(studentSchema.shape.studentNo, text);
}

export function parseEmail(text: string): string {
    return parseInput(emailSchema, text);
}
