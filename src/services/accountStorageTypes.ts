export const ACCOUNT_KEY_PREFIX = 'zvono.account.';

/** Storage for everything that belongs to the signed-in account. Signing out clears it. */
export type AccountStorage = {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    readToken: () => Promise<string | null>;
    /** In a browser, `keepSignedIn` selects where the token and all later items are stored. */
    writeToken: (token: string, keepSignedIn: boolean) => Promise<void>;
    /** False when closing the browser tab discards the stored items. */
    isPersistent: () => boolean;
    clear: () => Promise<void>;
};
