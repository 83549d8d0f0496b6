import {
    IMPORT_FIELDS,
    IMPORT_LIMITS,
    Refusal,
    REQUIRED_IMPORT_FIELDS,
    type ImportColumn,
    type ImportField,
    type ImportKind,
    type ImportQuery,
} from '@zvono/contract';
import { buildTextKey, cleanCellText } from '../values/text';
import { readCsv } from './csv';
import { findHeaderRow, matchColumns } from './headers';
import type { Issue, SourceRow } from './sourceRow';
import { readWorkbook, type Sheet } from './workbook';

export type ImportTable = {
    sheetNames: string[];
    sheetIndex: number;
    columns: ImportColumn[];
    rows: SourceRow[];
    /** Faults that the user can settle by choosing a sheet or a column. */
    errors: Issue[];
};

const ZIP_SIGNATURE = 'PK\x03\x04';
const TOTAL_ROW_KEY =
    /^(total|ukupno|svega)(ucenika|nastavnika|zaposlenih|students|teachers|staff)?\d*$/;

async function readSheets(content: Buffer, kind: ImportKind): Promise<Sheet[]> {
    try {
        const isWorkbook = content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
        return isWorkbook
            ? await readWorkbook(content)
            : [{ name: '', rows: readCsv(content, kind) }];
    } catch (error) {
        throw error instanceof Refusal ? error : new Refusal('import_file_unreadable');
    }
}

function getColumnLetter(index: number): string {
    const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
    return index < 26 ? letter : getColumnLetter(Math.floor(index / 26) - 1) + letter;
}

function parseChosenFields(list: string, kind: ImportKind): (ImportField | null)[] {
    return list.split(',').map((name, index, names) => {
        if (!name) return null;
        const field = IMPORT_FIELDS[kind].find((candidate) => candidate === name);
        if (!field || names.indexOf(name) !== index)
            throw new Refusal('invalid_value', { field: 'fields' });
        return field;
    });
}

function listMissingColumns(columns: ImportColumn[], kind: ImportKind): Issue[] {
    const fields = new Set(columns.map(({ field }) => field));
    if (fields.has('givenName') || fields.has('surnameFirstName')) fields.add('fullName');
    return REQUIRED_IMPORT_FIELDS[kind]
        .filter((field) => !fields.has(field))
        .map((field) => ({ code: 'import_column_missing', field }));
}

function buildSourceRow(rowNumber: number, values: string[], columns: ImportColumn[]): SourceRow {
    const entries = columns.flatMap(({ field }, index) =>
        field ? [[field, values[index] ?? '']] : [],
    );
    const hasExtraCells = values.slice(columns.length).some(Boolean);
    return {
        rowNumber,
        cells: Object.fromEntries(entries),
        errors: hasExtraCells ? [{ code: 'import_extra_cells' }] : [],
    };
}

/** The rows below the header, without empty rows, totals and repetitions of the header. */
function listDataRows(
    { rows }: Sheet,
    headerIndex: number,
): { rowNumber: number; values: string[] }[] {
    const headerKey = buildTextKey(rows[headerIndex].join(''));
    const dataRows = rows
        .map((row, index) => ({ rowNumber: index + 1, values: row.map(cleanCellText) }))
        .slice(headerIndex + 1)
        .filter(({ values }) => {
            const key = buildTextKey(values.join(''));
            return key !== '' && key !== headerKey && !TOTAL_ROW_KEY.test(key);
        });
    if (
        dataRows.length > IMPORT_LIMITS.rowCount ||
        rows[headerIndex].length > IMPORT_LIMITS.columnCount
    ) {
        throw new Refusal('import_table_too_large', { params: IMPORT_LIMITS });
    }
    return dataRows;
}

/** Reads an XLSX or CSV file into rows of text by field. */
export async function readImportTable(
    content: Buffer,
    kind: ImportKind,
    query: ImportQuery,
): Promise<ImportTable> {
    const sheets = (await readSheets(content, kind))
        .map((sheet) => ({ ...sheet, header: findHeaderRow(sheet.rows, kind) }))
        .filter(({ header }) => header.matchCount > 0);
    const matchCounts = sheets.map(({ header }) => header.matchCount);
    const sheetIndex = query.sheetIndex ?? matchCounts.indexOf(Math.max(...matchCounts));
    const sheet = sheets[sheetIndex];
    if (!sheet) throw new Refusal('import_header_missing');

    const titles = sheet.rows[sheet.header.rowIndex].map(cleanCellText);
    const dataRows = listDataRows(sheet, sheet.header.rowIndex);
    const fields =
        query.fields === undefined
            ? matchColumns(titles, kind)
            : parseChosenFields(query.fields, kind);
    const columns = titles.map((title, index) => ({
        letter: getColumnLetter(index),
        title,
        sample: dataRows.find(({ values }) => values[index])?.values[index] ?? '',
        field: fields[index] ?? null,
    }));

    const errors = listMissingColumns(columns, kind);
    if (dataRows.length === 0) errors.push({ code: 'import_no_rows' });
    const candidateSheetCount = matchCounts.filter(
        (count) => count >= REQUIRED_IMPORT_FIELDS[kind].length,
    ).length;
    if (query.sheetIndex === undefined && candidateSheetCount > 1)
        errors.push({ code: 'import_sheet_ambiguous' });

    return {
        sheetNames: sheets.map(({ name }) => name),
        sheetIndex,
        columns,
        rows: dataRows.map(({ rowNumber, values }) => buildSourceRow(rowNumber, values, columns)),
        errors,
    };
}
