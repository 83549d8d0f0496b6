import type { Account } from '@zvono/contract';
import { ACCOUNT_KEY_PREFIX } from '../../../src/services/accountStorageTypes';

/** The browser storage that a sign-in with "Keep me signed in" leaves behind. */
export function createSignedInState(
    origin: string,
    token: string,
    account: Account,
    membershipId: string | null = null,
) {
    const localStorage = [
        { name: `${ACCOUNT_KEY_PREFIX}token`, value: token },
        { name: `${ACCOUNT_KEY_PREFIX}session`, value: JSON.stringify({ account, membershipId }) },
    ];
    return { cookies: [], origins: [{ origin, localStorage }] };
}
