import { promisify } from 'node:util';
import { IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES, Refusal } from '@zvono/contract';
import type { Request, Response } from 'express';
import multer from 'multer';

const parseMultipart = promisify(
    multer({
        limits: { fileSize: MAX_IMPORT_FILE_BYTES, files: 1, fields: 4, fieldSize: 1024 },
    }).single('file'),
);

/** The content of the request's multipart part "file". */
export async function receiveImportFile(request: Request, response: Response): Promise<Buffer> {
    try {
        await parseMultipart(request, response);
    } catch (error) {
        throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
            ? new Refusal('import_file_too_large', { params: { max: IMPORT_LIMITS.fileMegabytes } })
            : new Refusal('malformed_request');
    }
    if (!request.file) throw new Refusal('import_file_required');
    return request.file.buffer;
}
