import { IMPORT_LIMITS, Refusal } from '@zvono/contract';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
// This entry point unzips with fflate, so it reads the same entries that unzipWorkbook measures.
import readXlsxFile from 'read-excel-file/universal';
import { applyZeroPadding } from './zeroPadding';

export type Sheet = { name: string; rows: string[][] };

const MAX_UNPACKED_BYTES = IMPORT_LIMITS.unpackedMegabytes * 1024 * 1024;
const MAX_CELL_COUNT = 2 * IMPORT_LIMITS.rowCount * IMPORT_LIMITS.columnCount;
// The `r` attribute of a row or a cell. The last group matches when the element is empty.
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)["']([^>]{0,200}\/>)?/g;

/** The number of values that read-excel-file allocates: it pads a sheet up to its last cell. */
function countPaddedCells(sheetXml: string): number {
    let rowCount = 0;
    let filledRowCount = 0;
    let filledColumnCount = 0;
    for (const [, letters, rowNumber, emptyTagEnd] of sheetXml.matchAll(ADDRESS_PATTERN)) {
        rowCount = Math.max(rowCount, /^\d+$/.test(rowNumber) ? Number(rowNumber) : Infinity);
        if (emptyTagEnd || !letters) continue;
        const columnNumber = [...letters].reduce(
            (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
            0,
        );
        filledRowCount = Math.max(filledRowCount, rowCount);
        filledColumnCount = Math.max(filledColumnCount, columnNumber);
    }
    return rowCount + filledRowCount * filledColumnCount;
}

/** Refuses a workbook that is too large to read. */
function unzipWorkbook(content: Buffer): Unzipped {
    let unpackedBytes = 0;
    const entries = unzipSync(content, {
        filter({ size, originalSize }) {
            unpackedBytes += Math.max(size, originalSize);
            if (unpackedBytes <= MAX_UNPACKED_BYTES) return true;
            throw new Refusal('import_unpacked_too_large', {
                params: { max: IMPORT_LIMITS.unpackedMegabytes },
            });
        },
    });
    const cellCount = Object.values(entries)
        .map((bytes) => strFromU8(bytes))
        .filter((xml) => xml.includes('sheetData'))
        .reduce((sum, xml) => sum + countPaddedCells(xml), 0);
    if (cellCount > MAX_CELL_COUNT)
        throw new Refusal('import_table_too_large', { params: IMPORT_LIMITS });
    return entries;
}

/** A value that applyZeroPadding gave leading zeros stays text. */
function parseNumber(text: string): number | string {
    return /^0\d+$/.test(text) ? text : Number(text);
}

/** A date cell becomes `YYYY-MM-DD` and a time cell `HH:mm`. */
function formatCell(value: unknown): string {
    if (!(value instanceof Date)) return String(value ?? '');
    // Excel stores fractions of a day, so 08:50 can arrive as 08:49:59.999.
    const instant = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString();
    const isTimeOfDay = instant < '1900';
    return isTimeOfDay ? instant.slice(11, 16) : instant.slice(0, 10);
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
    const workbook = applyZeroPadding(unzipWorkbook(content)) ?? content;
    const sheets = await readXlsxFile(new Uint8Array(workbook).buffer, { parseNumber });
    return sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((row) => row.map(formatCell)),
    }));
}
