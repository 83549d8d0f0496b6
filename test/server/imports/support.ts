import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

export function readRoster(name: string) {
    return readFileSync(new URL(`rosters/${name}.csv`, import.meta.url));
}

export function convertToXlsx(csv: Buffer) {
    const rows = Papa.parse<string[]>(csv.toString()).data;
    return writeXlsxFile(rows.map((row) => row.map((value) => value || null))).toBuffer();
}

/** `content` is the file's bytes or its lines. Commits unless `query` says otherwise. */
export function postImport(
    { admin, yearId },
    kind: string,
    content: Uint8Array | string[],
    query = {},
) {
    const form = new FormData();
    form.append(
        'file',
        new Blob([Array.isArray(content) ? content.join('\n') : new Uint8Array(content)]),
        'upload',
    );
    return admin.post(
        `/imports/${kind}?${new URLSearchParams({ yearId, commit: 'true', ...query })}`,
        form,
    );
}

/** Each row error as "<column><row> <code>". */
export function listRowErrors({ body }) {
    return body.rows.flatMap(({ rowNumber, errors }) =>
        errors.map(({ column = '', code }) => `${column}${rowNumber} ${code}`),
    );
}
