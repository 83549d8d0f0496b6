import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import {
    buildAccountKeyPrefix,
    SUSPENDED_OUTBOX_KEY_PREFIX,
    type SuspendedOutboxStorage,
} from './suspendedOutboxStorageTypes';

async function listKeys(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function hasSuspendedOutbox(): Promise<boolean> {
    return (await listKeys(SUSPENDED_OUTBOX_KEY_PREFIX)).length > 0;
}

// Not encrypted: only the app can read its storage on a phone.
export const suspendedOutboxStorage: SuspendedOutboxStorage = {
    addItem: (account, value) =>
        AsyncStorage.setItem(buildAccountKeyPrefix(account) + randomUUID(), value),
    async listItems(account) {
        const items = [];
        for (const key of await listKeys(buildAccountKeyPrefix(account))) {
            const value = await AsyncStorage.getItem(key);
            if (value) items.push({ key, value });
        }
        return items;
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
};
