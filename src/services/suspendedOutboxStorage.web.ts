import { randomUUID } from 'expo-crypto';
import { buildAccountKeyPrefix, type SuspendedOutboxStorage } from './suspendedOutboxStorageTypes';
import { decodeBase64, decryptBytes, encodeBase64, encryptBytes } from './webEncryption';

// Anyone at the computer can read localStorage. So items are encrypted with `account.outboxKey`,
// which is deleted with the session and which the server returns only to that account.
export const suspendedOutboxStorage: SuspendedOutboxStorage = {
    async addItem(account, value) {
        const encrypted = await encryptBytes(account.outboxKey, new TextEncoder().encode(value));
        localStorage.setItem(
            buildAccountKeyPrefix(account) + randomUUID(),
            encodeBase64(encrypted),
        );
    },
    async listItems(account) {
        const items = [];
        for (const [key, encrypted] of Object.entries<string>(localStorage)) {
            if (!key.startsWith(buildAccountKeyPrefix(account))) continue;
            const bytes = await decryptBytes(account.outboxKey, decodeBase64(encrypted));
            items.push({ key, value: new TextDecoder().decode(bytes) });
        }
        return items;
    },
    removeItem: async (key) => localStorage.removeItem(key),
};
