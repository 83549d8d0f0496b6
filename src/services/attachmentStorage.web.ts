import { randomUUID } from 'expo-crypto';
import { Refusal } from '@zvono/contract';
import { accountStorage } from './accountStorage';
import type { AttachmentStorage } from './attachmentStorageTypes';

// Files are too large for sessionStorage, and Cache Storage outlives the tab. So they are encrypted
// with a key kept in accountStorage, which is cleared when a tab that is not kept signed in closes.
const CONFIG_KEY = 'attachmentStorage';
const TAB_CACHE_PREFIX = 'zvono.tab-attachments';
const PERSISTENT_CACHE_NAME = 'zvono.attachments';
const MAX_TAB_CACHE_AGE_MS = 30 * 24 * 3_600_000;
const CIPHER = 'AES-GCM';
const SECRET_BYTES = 32;

type StorageConfig = { cacheName: string; secret: number[] };

const objectUrls = new Map<string, string>();

async function readConfig(): Promise<StorageConfig | null> {
    return JSON.parse((await accountStorage.getItem(CONFIG_KEY)) ?? 'null');
}

async function deleteExpiredTabCaches(): Promise<void> {
    for (const cacheName of await caches.keys()) {
        const [prefix, createdAt] = cacheName.split(':');
        const isExpired = Date.now() - Number(createdAt) > MAX_TAB_CACHE_AGE_MS;
        if (prefix === TAB_CACHE_PREFIX && isExpired) await caches.delete(cacheName);
    }
}

async function createConfig(): Promise<StorageConfig> {
    const config = {
        cacheName: accountStorage.isPersistent()
            ? PERSISTENT_CACHE_NAME
            : `${TAB_CACHE_PREFIX}:${Date.now()}`,
        secret: [...crypto.getRandomValues(new Uint8Array(SECRET_BYTES))],
    };
    await accountStorage.setItem(CONFIG_KEY, JSON.stringify(config));
    await deleteExpiredTabCaches();
    return config;
}

async function openStorage(): Promise<{ cache: Cache; key: CryptoKey }> {
    const { cacheName, secret } = (await readConfig()) ?? (await createConfig());
    const key = await crypto.subtle.importKey('raw', new Uint8Array(secret), CIPHER, false, [
        'encrypt',
        'decrypt',
    ]);
    return { cache: await caches.open(cacheName), key };
}

/** A storage key is random and encrypts one file, so it also serves as the initialisation vector. */
function getCipherParams(storageKey: string): AesGcmParams {
    return { name: CIPHER, iv: new TextEncoder().encode(storageKey) };
}

function revokeObjectUrl(storageKey: string): void {
    const url = objectUrls.get(storageKey);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(storageKey);
}

async function decryptFile(storageKey: string): Promise<Blob> {
    const { cache, key } = await openStorage();
    const response = await cache.match(`/${storageKey}`);
    if (!response) throw new Refusal('attachment_missing');
    const encrypted = await response.arrayBuffer();
    return new Blob([await crypto.subtle.decrypt(getCipherParams(storageKey), key, encrypted)]);
}

export const attachmentStorage: AttachmentStorage = {
    async storeFile(uri) {
        const storageKey = randomUUID();
        const { cache, key } = await openStorage();
        const content = await (await fetch(uri)).arrayBuffer();
        const encrypted = await crypto.subtle.encrypt(getCipherParams(storageKey), key, content);
        await cache.put(`/${storageKey}`, new Response(encrypted));
        return storageKey;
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
        const { cache } = await openStorage();
        await cache.delete(`/${storageKey}`);
    },
    async clear() {
        for (const storageKey of [...objectUrls.keys()]) revokeObjectUrl(storageKey);
        const config = await readConfig();
        if (config) await caches.delete(config.cacheName);
    },
};
