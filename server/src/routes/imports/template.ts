import {
    IMPORT_FIELD_LABELS,
    IMPORT_FIELDS,
    localizeText,
    type ImportField,
    type ImportKind,
    type Language,
} from '@zvono/contract';
import { createSpreadsheet, type SpreadsheetColumn } from '../../documents/spreadsheet';

// The template offers separate surname and given name columns, which leave nothing to interpret.
const OMITTED_FIELDS: ImportField[] = ['fullName', 'surnameFirstName'];
// Unless they are text, a spreadsheet turns 0042 into 42 and the class 1-2 into a date.
const TEXT_FIELDS: ImportField[] = ['studentNo', 'className', 'roster', 'room'];
const FORMATTED_ROW_COUNT = 2000;
const COLUMN_WIDTH = 24;

/** Only column titles: an example row could be imported by mistake. */
export function createImportTemplate(kind: ImportKind, language: Language): Promise<Buffer> {
    const columns = IMPORT_FIELDS[kind]
        .filter((field) => !OMITTED_FIELDS.includes(field))
        .map((field): SpreadsheetColumn => ({
            title: localizeText(IMPORT_FIELD_LABELS[field], language),
            width: COLUMN_WIDTH,
            type: TEXT_FIELDS.includes(field) ? 'text' : undefined,
        }));
    const rows = Array.from({ length: FORMATTED_ROW_COUNT }, () => columns.map(() => null));
    return createSpreadsheet([{ name: 'Zvono', columns, rows }]);
}
