import { useEffect } from 'react';
import { fetchAccount, updateAccount } from '@/src/services/accountApi';
import { usePreferences } from '@/src/state/preferences';
import { setAccount } from '@/src/state/session';
import { useIsOffline } from '@/src/utils/useIsOffline';
import { defineQuery, useApiQuery } from './use-api-query';
import { useAccount } from './use-session';

// The session store holds the account; the query only decides when to fetch it again.
const accountQuery = defineQuery('account', async (_params: undefined, options) => {
    setAccount(await fetchAccount(options));
    return null;
});

/** Keeps the stored account current, and its language, which words mail, equal to the app's. */
export function useAccountSync(): void {
    useApiQuery(accountQuery, undefined);

    const language = usePreferences((preferences) => preferences.language);
    const isLanguageSaved = useAccount().language === language;
    const isOffline = useIsOffline();
    useEffect(() => {
        // A failure needs no message: the effect runs again when the connection returns.
        if (!isLanguageSaved && !isOffline) updateAccount({ language }).then(setAccount, () => {});
    }, [isLanguageSaved, isOffline, language]);
}
