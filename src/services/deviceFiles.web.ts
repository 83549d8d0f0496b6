import type { LocalFile } from './fileTransfer';

const downloadUrls: string[] = [];

export async function openFile(content: ArrayBuffer, fileName: string): Promise<void> {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
    anchor.download = fileName;
    anchor.click();
    downloadUrls.push(anchor.href);
}

export function deleteDownloads(): void {
    for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
}

export async function createFormPart({ uri, name, mime }: LocalFile): Promise<Blob> {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mime });
}

export async function getFileSize(uri: string): Promise<number> {
    const response = await fetch(uri);
    return (await response.blob()).size;
}
