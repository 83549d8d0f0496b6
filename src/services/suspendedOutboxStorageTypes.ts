import type { Account } from '@zvono/contract';

export const SUSPENDED_OUTBOX_KEY_PREFIX = 'zvono.suspendedOutbox.';

/** Keeps the outbox of each session that the server ended, for the same account's next session. */
export type SuspendedOutboxStorage = {
    addItem: (account: Account, value: string) => Promise<void>;
    listItems: (account: Account) => Promise<{ key: string; value: string }[]>;
    removeItem: (key: string) => Promise<void>;
};

export function buildAccountKeyPrefix(account: Account): string {
    return `${SUSPENDED_OUTBOX_KEY_PREFIX}${account.id}.`;
}
