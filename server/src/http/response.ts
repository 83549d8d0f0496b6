import type { Response } from 'express';

/** Sends JSON text built by PostgreSQL without parsing it. */
export function sendJson(response: Response, json: string): void {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(Buffer.from(json));
}

/** The content type follows the extension of `fileName`. */
export function sendDownload(response: Response, fileName: string, content: Buffer | string): void {
    // attachment() keeps only the last path segment, and labels such as "2026/27" contain a slash.
    response.attachment(fileName.replace(/[/\\]/g, '-')).send(content);
}
