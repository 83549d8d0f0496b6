import { ACCOUNT_KEY_PREFIX, type AccountStorage } from './accountStorageTypes';

const TOKEN_KEY = `${ACCOUNT_KEY_PREFIX}token`;

// Fixed per tab, so that a sign-in in another tab never redirects this tab's writes.
let storage =
    sessionStorage.getItem(TOKEN_KEY) || !localStorage.getItem(TOKEN_KEY)
        ? sessionStorage
        : localStorage;
let tabToken = storage.getItem(TOKEN_KEY);

/** False after this tab signed out, or another tab replaced the session in localStorage. */
function ownsStorage(): boolean {
    return tabToken !== null && storage.getItem(TOKEN_KEY) === tabToken;
}

function removeAccountItems(): void {
    for (const key of Object.keys(storage)) {
        if (key.startsWith(ACCOUNT_KEY_PREFIX)) storage.removeItem(key);
    }
}

export const accountStorage: AccountStorage = {
    getItem: async (key) => (ownsStorage() ? storage.getItem(ACCOUNT_KEY_PREFIX + key) : null),
    async setItem(key, value) {
        if (ownsStorage()) storage.setItem(ACCOUNT_KEY_PREFIX + key, value);
    },
    async removeItem(key) {
        if (ownsStorage()) storage.removeItem(ACCOUNT_KEY_PREFIX + key);
    },
    readToken: async () => tabToken,
    async writeToken(token, keepSignedIn) {
        storage = keepSignedIn ? localStorage : sessionStorage;
        tabToken = token;
        removeAccountItems();
        storage.setItem(TOKEN_KEY, token);
    },
    isPersistent: () => storage === localStorage,
    async clear() {
        if (ownsStorage()) removeAccountItems();
        tabToken = null;
    },
};
