import type { ImportKind, ImportPreview, ImportQuery } from '@zvono/contract';
import { downloadFile, uploadFile, type LocalFile } from './fileTransfer';
import type { RequestOptions } from './http';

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
