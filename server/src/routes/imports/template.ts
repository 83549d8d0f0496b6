import {
    IMPORT_FIELD_LABELS,
    IMPORT_FIELDS,
    localizeText,
    type ImportField,
    type ImportKind,
    type Language,
} from '@zvono/contract';
import { createSpreadsheet } from '../../documents/spreadsheet';

// The template offers separate surname and given name columns, which leave nothing to interpret.
const OMITTED_FIELDS: ImportField[] = ['fullName', 'surnameFirstName'];
const COLUMN_WIDTH = 24;

/** Only column titles: an example row could be imported by mistake. */
export function createImportTemplate(kind: ImportKind, language: Language): Promise<Buffer> {
    const columns = IMPORT_FIELDS[kind]
        .filter((field) => !OMITTED_FIELDS.includes(field))
        .map((field) => ({
            title: localizeText(IMPORT_FIELD_LABELS[field], language),
            width: COLUMN_WIDTH,
        }));
    return createSpreadsheet([{ name: 'Zvono', columns, rows: [] }]);
}
