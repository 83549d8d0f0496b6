import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import type { Attachment } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { insertRow, updateRow } from '../../db/rows';
import { getIdParam } from '../../http/request';
import { deleteUpload } from '../../jobs/files';
import { receiveUpload } from './upload';

const SELECT_FILE = `select name, mime, size from files where id = $1 and status <> 'uploading'`;

export function registerFilesRoutes(router: Router, context: ServerContext): void {
    const { db, fileStore } = context;

    router.post('/files', async (request, response) => {
        const fileId = randomUUID();
        // The row comes first: it authenticates the caller and lets the cleanup job find an aborted upload.
        await db.transact(request, (transaction) =>
            insertRow(transaction, 'files', { id: fileId }),
        );
        try {
            const file = await receiveUpload(request, response, fileStore, fileId);
            await db.transact(request, (transaction) =>
                updateRow(transaction, 'files', fileId, { ...file, status: 'uploaded' }),
            );
            response.status(201).json({ fileId, ...file } satisfies Attachment);
        } catch (error) {
            await deleteUpload(context, fileId);
            throw error;
        }
    });

    router.get('/files/:id', async (request, response) => {
        const fileId = getIdParam(request);
        const { name, mime, size } = JSON.parse(await db.readRow(request, SELECT_FILE, [fileId]));
        response.attachment(name).set({
            'Content-Type': mime,
            'Content-Length': size,
            'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
        });
        await pipeline(fileStore.readFile(fileId), response).catch(
            (error: NodeJS.ErrnoException) => {
                const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
                if (!isCancelledByClient) throw error;
            },
        );
    });
}
