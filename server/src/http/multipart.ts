import { Refusal } from '@zvono/contract';
import type { Request, Response } from 'express';
import multer from 'multer';

const MAX_OVERHEAD_BYTES = 64 * 1024;

type MultipartOptions = {
    maxFileBytes: number;
    /** Thrown for a file over `maxFileBytes`. */
    sizeRefusal: Refusal;
    /** Without it, the content is kept in `request.file.buffer`. */
    storage?: multer.StorageEngine;
};

/** Reads the part "file" into `request.file`, and text parts into `request.body`. */
export async function parseMultipart(
    request: Request,
    response: Response,
    { maxFileBytes, sizeRefusal, storage }: MultipartOptions,
): Promise<void> {
    // multer reports an error only after it has read the whole body.
    if (Number(request.get('Content-Length')) > maxFileBytes + MAX_OVERHEAD_BYTES)
        throw sizeRefusal;

    const parseBody = multer({
        storage,
        limits: { fileSize: maxFileBytes, files: 1, fields: 4, fieldSize: 2048 },
        defParamCharset: 'utf8',
    }).single('file');
    const error = await new Promise<unknown>((resolve) => parseBody(request, response, resolve));
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw sizeRefusal;
    if (error) throw new Refusal('malformed_request');
}
