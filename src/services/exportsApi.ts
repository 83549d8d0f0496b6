import type { ClassGradesQuery, ExportKind, ExportQuery } from '@zvono/contract';
import { downloadFile } from './fileTransfer';

export function downloadClassOverview(params: ClassGradesQuery, baseName: string): Promise<void> {
    return downloadFile({ url: '/exports/class-overview', params }, `${baseName}.xlsx`);
}

export function downloadExport(
    kind: ExportKind,
    params: ExportQuery,
    baseName: string,
): Promise<void> {
    return downloadFile({ url: `/exports/${kind}`, params }, `${baseName}.xlsx`);
}
