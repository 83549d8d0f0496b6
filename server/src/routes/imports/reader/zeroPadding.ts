import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';

// read-excel-file ignores number formats, so it reads 42 from a cell that is displayed as 0042.

const NUMBER_FORMAT_TAG = /<numFmt\s[^<>]*>/g;
const CELL_STYLE_TAG = /<xf\b[^<>]*>/g;
const INTEGER_CELL = /(<c\s[^<>]*>)(\s*(?:<f[^<>]*>(?:[^<]*<\/f>)?\s*)?<v>)(\d+)(?=<\/v>)/g;

function readAttribute(tag: string, name: string): string | undefined {
    return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

/** The number of digits that each cell style pads to, by style index; 0 for any other format. */
function listPaddedLengths(stylesXml: string): number[] {
    const lengthByFormatId = new Map<string | undefined, number>();
    const [formatsXml, followingXml = ''] = stylesXml.split('<cellXfs');
    for (const [tag] of formatsXml.matchAll(NUMBER_FORMAT_TAG)) {
        const format = readAttribute(tag, 'formatCode') ?? '';
        if (/^0{2,20}$/.test(format))
            lengthByFormatId.set(readAttribute(tag, 'numFmtId'), format.length);
    }
    const [cellStylesXml] = followingXml.split('</cellXfs>');
    return [...cellStylesXml.matchAll(CELL_STYLE_TAG)].map(
        ([tag]) => lengthByFormatId.get(readAttribute(tag, 'numFmtId')) ?? 0,
    );
}

function padCellValues(sheetXml: string, paddedLengths: number[]): string {
    return sheetXml.replace(
        INTEGER_CELL,
        (cell, tag: string, valueStart: string, value: string) => {
            const isNumber = (readAttribute(tag, 't') ?? 'n') === 'n';
            const length = paddedLengths[Number(readAttribute(tag, 's') ?? 0)] ?? 0;
            return isNumber ? tag + valueStart + value.padStart(length, '0') : cell;
        },
    );
}

/** The workbook with displayed leading zeros written into its values; undefined if no style has any. */
export function applyZeroPadding(entries: Unzipped): Uint8Array | undefined {
    const paddedLengths = listPaddedLengths(
        strFromU8(entries['xl/styles.xml'] ?? new Uint8Array()),
    );
    if (!paddedLengths.some(Boolean)) return undefined;
    const paddedEntries = Object.entries(entries).map(([path, bytes]) => [
        path,
        /^xl\/worksheets\/[^/]+\.xml$/.test(path)
            ? strToU8(padCellValues(strFromU8(bytes), paddedLengths))
            : bytes,
    ]);
    return zipSync(Object.fromEntries(paddedEntries), { level: 0 });
}
