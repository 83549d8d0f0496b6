import { IMPORT_LIMITS, Refusal, type ImportKind } from '@zvono/contract';
import Papa from 'papaparse';
import { findHeaderRow, MAX_HEADER_ROW_NUMBER } from './headers';

// Bounds memory while leaving room for empty rows, which the row limit does not count.
const MAX_LINE_COUNT = 5 * IMPORT_LIMITS.rowCount;

/** Papa Parse examines the header line alone, since a title above it would mislead the detection. */
function findDelimiter(text: string, kind: ImportKind): string | undefined {
    const lines = text.split('\n', MAX_HEADER_ROW_NUMBER).map((line) => Papa.parse<string[]>(line));
    const { rowIndex } = findHeaderRow(
        lines.map(({ data }) => data[0] ?? []),
        kind,
    );
    return lines[rowIndex]?.meta.delimiter;
}

export function readCsv(content: Buffer, kind: ImportKind): string[][] {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(content).replace(/\r\n?/g, '\n');
    const { data, errors, meta } = Papa.parse<string[]>(text, {
        delimiter: findDelimiter(text, kind),
        preview: MAX_LINE_COUNT,
    });
    if (meta.truncated) throw new Refusal('import_table_too_large', { params: IMPORT_LIMITS });
    const quoteError = errors.find(({ type }) => type === 'Quotes');
    if (quoteError) {
        throw new Refusal('import_quotes_unbalanced', {
            params: { rowNumber: (quoteError.row ?? 0) + 1 },
        });
    }
    return data;
}
