import writeXlsxFile, { type Cell } from 'write-excel-file/node';

/** A string is always written as text, so one that starts with "=" never becomes a formula. */
export type SpreadsheetValue = string | number | null;

export type SpreadsheetColumn = {
    title: string;
    /** In characters. */
    width: number;
    /**
     * A `date` column holds ISO dates. A `decimal` column shows two decimals. A `text` column also
     * formats its empty cells, so that Excel keeps a typed 0042 as it is.
     */
    type?: 'date' | 'decimal' | 'text';
};

export type Worksheet = { name: string; columns: SpreadsheetColumn[]; rows: SpreadsheetValue[][] };

function createCell(value: SpreadsheetValue, { type }: SpreadsheetColumn): Cell {
    if (type === 'text') return { value: value?.toString(), type: String, format: '@' };
    if (value === null || !type) return value;
    return type === 'date'
        ? { value: new Date(value), format: 'dd.mm.yyyy' }
        : { value: Number(value), format: '0.00' };
}

/** Blocks the event loop in proportion to the cell count; routes call `createSpreadsheet`. */
export function writeWorkbook(worksheets: Worksheet[]): Promise<Buffer> {
    const sheets = worksheets.map(({ name, columns, rows }) => ({
        sheet: name,
        stickyRowsCount: 1,
        columns: columns.map(({ width }) => ({ width })),
        data: [
            columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' })),
            ...rows.map((row) => row.map((value, index) => createCell(value, columns[index]))),
        ],
    }));
    return writeXlsxFile(sheets).toBuffer();
}
