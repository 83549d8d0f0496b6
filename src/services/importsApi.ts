import {
    IMPORT_LIMITS,
    MAX_IMPORT_FILE_BYTES,
    Refusal,
    type ImportKind,
    type ImportPreview,
    type ImportQuery,
} from '@zvono/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { downloadFile, uploadFile, type LocalFile } from './fileTransfer';
import type { RequestOptions } from './http';

/** Undefined when the user cancels. No type filter is set, since devices disagree on the type of CSV. */
export async function pickImportFile(): Promise<LocalFile | undefined> {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return undefined;
    const [{ uri, name, size = 0 }] = assets;
    if (size > MAX_IMPORT_FILE_BYTES) {
        throw new Refusal('import_file_too_large', {
            params: { max: IMPORT_LIMITS.fileMegabytes },
        });
    }
    return { uri, name, mime: 'application/octet-stream' };
}

export function uploadImport(
    kind: ImportKind,
    file: LocalFile,
    params: ImportQuery,
    options?: RequestOptions,
): Promise<ImportPreview> {
    return uploadFile({ ...options, url: `/imports/${kind}`, params }, file);
}

export function downloadImportTemplate(kind: ImportKind, title: string): Promise<void> {
    return downloadFile({ url: `/imports/${kind}/template` }, `${title}.xlsx`);
}
