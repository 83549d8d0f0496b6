import type { Readable } from 'node:stream';
import {
    ATTACHMENT_EXTENSIONS,
    buildAttachmentName,
    MAX_ATTACHMENT_BYTES,
    Refusal,
    type Attachment,
} from '@zvono/contract';
import type { Request, Response } from 'express';
import { fileTypeFromStream } from 'file-type/node';
import multer from 'multer';
import type { FileStore } from '../../adapters/fileStore';

const LIMITS = { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 4, fieldSize: 2048 };
const MAX_REQUEST_BYTES = MAX_ATTACHMENT_BYTES + 64 * 1024;

/** Streams the `file` part to the store and returns its size. No write outlives the call. */
async function storeFilePart(
    request: Request,
    response: Response,
    fileStore: FileStore,
    fileId: string,
): Promise<number> {
    let size = 0;
    let write: Promise<void> | undefined;

    async function* readPart(stream: Readable): AsyncGenerator<Buffer> {
        try {
            for await (const chunk of stream) {
                size += chunk.length;
                yield chunk;
            }
        } catch {
            throw new Refusal('malformed_request');
        }
    }

    const storage: multer.StorageEngine = {
        _handleFile(_request, file, callback) {
            write = fileStore.writeFile(fileId, readPart(file.stream));
            write.then(() => callback(), callback);
        },
        // The route deletes a failed upload together with its row.
        _removeFile: (_request, _file, callback) => callback(null),
    };
    const parseBody = multer({ storage, limits: LIMITS, defParamCharset: 'utf8' }).single('file');
    const parseError = await new Promise<unknown>((resolve) =>
        parseBody(request, response, resolve),
    );
    await write;

    if (parseError instanceof multer.MulterError && parseError.code === 'LIMIT_FILE_SIZE') {
        throw new Refusal('attachment_too_large');
    }
    if (parseError) throw new Refusal('malformed_request');
    return size;
}

/** Stores the multipart upload under `fileId`. Its type comes from its bytes, never from the client. */
export async function receiveUpload(
    request: Request,
    response: Response,
    fileStore: FileStore,
    fileId: string,
): Promise<Omit<Attachment, 'fileId'>> {
    if (Number(request.get('Content-Length')) > MAX_REQUEST_BYTES) {
        throw new Refusal('attachment_too_large');
    }
    const size = await storeFilePart(request, response, fileStore, fileId);
    if (!request.file) throw new Refusal('required', { field: 'file' });

    const mime = (await fileTypeFromStream(fileStore.readFile(fileId)))?.mime;
    if (!mime || !(mime in ATTACHMENT_EXTENSIONS)) throw new Refusal('attachment_type_unsupported');

    const displayName: unknown = request.body.name;
    const givenName = typeof displayName === 'string' ? displayName : request.file.originalname;
    return { name: buildAttachmentName(givenName, mime), mime, size };
}
