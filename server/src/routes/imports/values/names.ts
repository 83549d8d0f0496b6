import {
    capitalizeText,
    nameSchema,
    normalizeForSearch,
    parseInput,
    Refusal,
} from '@zvono/contract';
import { parseRequiredCell, type SourceRow } from '../reader/sourceRow';

/** `surname` is undefined when the file does not say which words it is. */
export type ImportedName = { fullName: string; surname?: string };

export function listNameWords(name: string): string[] {
    return normalizeForSearch(name).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Equal for names that differ only in script, case, accents or word order. */
export function buildNameKey(name: string): string {
    return listNameWords(name).sort().join(' ');
}

/** A name entirely in upper or lower case gets capital initials; mixed case stays as typed. */
function parseNameText(text: string): string {
    // A file saved in a legacy code page has these in place of the letters that it cannot hold.
    if (/[?\ufffd]/.test(text)) throw new Refusal('import_name_garbled');
    const name = parseInput(nameSchema, text);
    const hasMixedCase = name !== name.toUpperCase() && name !== name.toLowerCase();
    return hasMixedCase ? name : name.toLowerCase().replace(/\p{L}+/gu, capitalizeText);
}

function joinName(givenName: string, surname: string): ImportedName {
    return { fullName: parseInput(nameSchema, `${givenName} ${surname}`), surname };
}

/** Reads "Ana Đurić" and "Đurić, Ana". */
export function parseFullName(text: string): ImportedName {
    const parts = parseNameText(text).split(/ ?, ?/);
    if (parts.length === 1) return { fullName: parts[0] };
    if (parts.length > 2 || parts.includes('')) throw new Refusal('import_name_ambiguous');
    return joinName(parts[1], parts[0]);
}

function parseCompleteName(text: string): ImportedName {
    if (!/[ ,]/.test(text)) throw new Refusal('import_name_incomplete');
    return parseFullName(text);
}

function parseSurnameFirstName(text: string): ImportedName {
    return parseCompleteName(text.includes(',') ? text : text.replaceAll(' ', ','));
}

/** Reads a person's name from whichever name columns the file has. */
export function readPersonName(row: SourceRow): ImportedName | undefined {
    const { cells } = row;
    if ('surname' in cells && 'givenName' in cells) {
        const surname = parseRequiredCell(row, 'surname', parseNameText);
        const name = parseRequiredCell(row, 'givenName', (text) =>
            joinName(parseNameText(text), surname ?? ''),
        );
        return surname ? name : undefined;
    }
    if ('surnameFirstName' in cells)
        return parseRequiredCell(row, 'surnameFirstName', parseSurnameFirstName);
    // Without a surname column, one titled "Name" holds the whole name.
    return parseRequiredCell(
        row,
        'fullName' in cells ? 'fullName' : 'givenName',
        parseCompleteName,
    );
}
