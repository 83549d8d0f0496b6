import { IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES, Refusal } from '@zvono/contract';
import type { Request, Response } from 'express';
import { parseMultipart } from '../../http/multipart';

/** The content of the request's multipart part "file". */
export async function receiveImportFile(request: Request, response: Response): Promise<Buffer> {
    await parseMultipart(request, response, {
        maxFileBytes: MAX_IMPORT_FILE_BYTES,
        sizeRefusal: new Refusal('import_file_too_large', {
            params: { max: IMPORT_LIMITS.fileMegabytes },
        }),
    });
    if (!request.file) throw new Refusal('import_file_required');
    return request.file.buffer;
}
