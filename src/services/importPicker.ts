import { IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES, Refusal } from '@zvono/contract';
import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './fileTransfer';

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
