import { Refusal } from '@zvono/contract';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { AttachmentStorage } from './attachmentStorageTypes';
import { hasSuspendedOutbox } from './suspendedOutboxStorage';

// Pickers write to the cache directory, which the system purges. Keys are relative to this
// directory because its absolute path changes with each iOS app update.
function getDirectory(): Directory {
    return new Directory(Paths.document, 'outbox');
}

export const attachmentStorage: AttachmentStorage = {
    async storeFile(uri) {
        const source = new File(uri);
        const storageKey = randomUUID() + source.extension;
        getDirectory().create({ idempotent: true });
        await source.copy(new File(getDirectory(), storageKey));
        return storageKey;
    },
    async getFileUri(storageKey) {
        const file = new File(getDirectory(), storageKey);
        if (!file.exists) throw new Refusal('attachment_missing');
        return file.uri;
    },
    async deleteFile(storageKey) {
        const file = new File(getDirectory(), storageKey);
        if (file.exists) file.delete();
    },
    async deleteTemporaryFiles() {
        const directory = getDirectory();
        if (directory.exists && !(await hasSuspendedOutbox())) directory.delete();
        await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
};
