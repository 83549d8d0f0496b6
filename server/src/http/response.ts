import type { Response } from 'express';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Sends JSON text built by PostgreSQL without parsing it. */
export function sendJson(response: Response, json: string): void {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    // Buffer.from() would scan the text a second time, to measure it.
    const body = Buffer.allocUnsafe(json.length * MAX_UTF8_BYTES_PER_CODE_UNIT);
    response.end(body.subarray(0, body.write(json)));
}

/** The content type follows the extension of `fileName`. */
export function sendDownload(response: Response, fileName: string, content: Buffer | string): void {
    // attachment() keeps only the last path segment, and labels such as "2026/27" contain a slash.
    response.attachment(fileName.replace(/[/\\]/g, '-')).send(content);
}
