import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { LocalFile } from './fileTransfer';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getDownloadDirectory(): Directory {
    return new Directory(Paths.cache, 'downloads');
}

export async function openFile(content: ArrayBuffer, fileName: string): Promise<void> {
    const file = new File(getDownloadDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    if (Platform.OS !== 'android') return shareAsync(file.uri);

    // Android's share sheet cannot view a file; it is the fallback when no viewer is installed.
    await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: file.type,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch(() => shareAsync(file.uri));
}

export function deleteDownloads(): void {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
}

/** React Native's FormData streams a part of this shape from disk. */
export async function createFormPart({ uri, name, mime }: LocalFile): Promise<Blob> {
    return { uri, name, type: mime } as unknown as Blob;
}

export async function getFileSize(uri: string): Promise<number> {
    return new File(uri).size;
}
