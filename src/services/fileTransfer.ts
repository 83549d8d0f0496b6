import { createFormPart, openFile } from './deviceFiles';
import { sendRequest, TRANSFER_TIMEOUT_MS, type RequestOptions } from './http';

export type LocalFile = { uri: string; name: string; mime: string };

/** Downloads the response to `request` and opens it under `fileName`, whose extension is its type. */
export async function downloadFile(request: RequestOptions, fileName: string): Promise<void> {
    const content = await sendRequest<ArrayBuffer>({
        ...request,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
    });
    await openFile(content, fileName.replace(/[/\\:*?"<>|#%]/g, '-'));
}

/** Posts `file` as the multipart part "file", after its display name. */
export async function uploadFile<Result>(
    request: RequestOptions,
    file: LocalFile,
): Promise<Result> {
    const data = new FormData();
    // Phones percent-encode the part's file name, so the display name is a field of its own.
    data.append('name', file.name);
    data.append('file', await createFormPart(file));
    return sendRequest({ ...request, method: 'POST', data, timeout: TRANSFER_TIMEOUT_MS });
}
