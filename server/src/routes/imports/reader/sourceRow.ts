import { Refusal, type ImportField, type RefusalCode, type TextParams } from '@zvono/contract';

export type Issue = { code: RefusalCode; field?: ImportField; params?: TextParams };

export type SourceRow = {
    rowNumber: number;
    /** A field without a column has no entry. */
    cells: Partial<Record<ImportField, string>>;
    /** Planners append to it. */
    errors: Issue[];
};

/** Undefined for an empty cell, and when `parse` refuses; the refusal is added to `row.errors`. */
export function parseOptionalCell<Value>(
    row: SourceRow,
    field: ImportField,
    parse: (text: string) => Value,
): Value | undefined {
    const text = row.cells[field];
    if (!text) return undefined;
    try {
        if (/\p{Cc}/u.test(text)) throw new Refusal('import_hidden_characters');
        return parse(text);
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        row.errors.push({ code: error.code, field, params: { value: text, ...error.params } });
        return undefined;
    }
}

/** Like parseOptionalCell, but an empty cell is an error too. */
export function parseRequiredCell<Value>(
    row: SourceRow,
    field: ImportField,
    parse: (text: string) => Value,
): Value | undefined {
    if (!row.cells[field]) row.errors.push({ code: 'required', field });
    return parseOptionalCell(row, field, parse);
}

/** Returns a check that adds `issue` to a row whose key an earlier row had. */
export function createDuplicateCheck(
    issue: Issue = { code: 'import_row_repeated' },
): (row: SourceRow, key: string) => void {
    const rowNumberByKey = new Map<string, number>();
    return (row, key) => {
        const rowNumber = rowNumberByKey.get(key);
        if (rowNumber) row.errors.push({ ...issue, params: { rowNumber } });
        else rowNumberByKey.set(key, row.rowNumber);
    };
}
