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
import type multer from 'multer';
import type { FileStore } from '../../adapters/fileStore';
import { parseMultipart } from '../../http/multipart';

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
    try {
        await parseMultipart(request, response, {
            maxFileBytes: MAX_ATTACHMENT_BYTES,
            sizeRefusal: new Refusal('attachment_too_large'),
            storage,
        });
    } finally {
        // A failure of the store replaces the parse error that it caused.
        await write;
    }
    return size;
}

/** Stores the multipart upload under `fileId`. Its type comes from its bytes, never from the client. */
export async function receiveUpload(
    request: Request,
    response: Response,
    fileStore: FileStore,
    fileId: string,
): Promise<Omit<Attachment, 'fileId'>> {
    const size = await storeFilePart(request, response, fileStore, fileId);
    if (!request.file) throw new Refusal('required', { field: 'file' });

    const mime = (await fileTypeFromStream(fileStore.readFile(fileId)))?.mime;
    if (!mime || !(mime in ATTACHMENT_EXTENSIONS)) throw new Refusal('attachment_type_unsupported');

    const displayName: unknown = request.body.name;
    const givenName = typeof displayName === 'string' ? displayName : request.file.originalname;
    return { name: buildAttachmentName(givenName, mime), mime, size };
}
