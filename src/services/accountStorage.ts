import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { ACCOUNT_KEY_PREFIX, type AccountStorage } from './accountStorageTypes';

const TOKEN_KEY = 'zvono.token';

export const accountStorage: AccountStorage = {
    getItem: (key) => AsyncStorage.getItem(ACCOUNT_KEY_PREFIX + key),
    setItem: (key, value) => AsyncStorage.setItem(ACCOUNT_KEY_PREFIX + key, value),
    removeItem: (key) => AsyncStorage.removeItem(ACCOUNT_KEY_PREFIX + key),
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    writeToken: (token) =>
        SecureStore.setItemAsync(TOKEN_KEY, token, {
            // Background tasks read the token while the phone is locked.
            keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
    isPersistent: () => true,
    async clear() {
        const keys = await AsyncStorage.getAllKeys();
        await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
        await SecureStore.deleteItemAsync(TOKEN_KEY);
    },
};
