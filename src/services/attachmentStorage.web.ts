import { randomUUID } from 'expo-crypto';
import { Refusal } from '@zvono/contract';
import { accountStorage } from './accountStorage';
import type { AttachmentStorage } from './attachmentStorageTypes';
import { decryptBytes, encryptBytes, generateBase64Key } from './webEncryption';

// Files are too large for sessionStorage, and Cache Storage outlives the tab. So each is encrypted,
// and its encryption key is part of the storage key, which only the queued message holds.
const CACHE_NAME = 'zvono.attachments';
const TAB_FILE_LIFETIME_MS = 30 * 24 * 3_600_000;

type FileReference = { path: string; encryptionKey: string };

const objectUrls = new Map<string, string>();

function parseStorageKey(storageKey: string): FileReference {
    return JSON.parse(storageKey);
}

/** A tab that is not kept signed in cannot delete its files when it closes, so they expire. */
function buildExpiryHeaders(): HeadersInit {
    if (accountStorage.isPersistent()) return {};
    return { Expires: new Date(Date.now() + TAB_FILE_LIFETIME_MS).toUTCString() };
}

async function deleteExpiredFiles(cache: Cache): Promise<void> {
    for (const request of await cache.keys()) {
        const expiresAt = (await cache.match(request))?.headers.get('Expires');
        if (expiresAt && Date.parse(expiresAt) < Date.now()) await cache.delete(request);
    }
}

function revokeObjectUrl(storageKey: string): void {
    const url = objectUrls.get(storageKey);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(storageKey);
}

async function decryptFile(storageKey: string): Promise<Blob> {
    const { path, encryptionKey } = parseStorageKey(storageKey);
    const response = await caches.match(path, { cacheName: CACHE_NAME });
    if (!response) throw new Refusal('attachment_missing');
    const encrypted = new Uint8Array(await response.arrayBuffer());
    return new Blob([await decryptBytes(encryptionKey, encrypted)]);
}

export const attachmentStorage: AttachmentStorage = {
    async storeFile(uri) {
        const file: FileReference = {
            path: `/${randomUUID()}`,
            encryptionKey: generateBase64Key(),
        };
        const content = await (await fetch(uri)).arrayBuffer();
        const encrypted = await encryptBytes(file.encryptionKey, content);
        const cache = await caches.open(CACHE_NAME);
        await deleteExpiredFiles(cache);
        await cache.put(file.path, new Response(encrypted, { headers: buildExpiryHeaders() }));
        return JSON.stringify(file);
    },
    async getFileUri(storageKey) {
        if (!objectUrls.has(storageKey)) {
            const blob = await decryptFile(storageKey);
            // The preview and the upload can both be waiting for the same file.
            if (!objectUrls.has(storageKey)) objectUrls.set(storageKey, URL.createObjectURL(blob));
        }
        return objectUrls.get(storageKey) as string;
    },
    async deleteFile(storageKey) {
        revokeObjectUrl(storageKey);
        const cache = await caches.open(CACHE_NAME);
        await cache.delete(parseStorageKey(storageKey).path);
    },
    async deleteTemporaryFiles() {
        for (const storageKey of [...objectUrls.keys()]) revokeObjectUrl(storageKey);
    },
};
