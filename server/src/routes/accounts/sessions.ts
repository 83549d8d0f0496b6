import { randomBytes } from 'node:crypto';
import type { Account, SignInResult } from '@zvono/contract';
import type pg from 'pg';
import { prepareStatement } from '../../db/statement';
import type { Transaction } from '../../db/transaction';
import { hashSecret } from '../../http/tokens';

const SESSION_EXPIRY = "now() + interval '90 days'";

export const SELECT_ACCOUNT = 'select get_account() as account';

export async function readAccount(transaction: Transaction): Promise<Account> {
    return (await transaction.queryRow<{ account: Account }>(SELECT_ACCOUNT)).account;
}

/** `transaction` must be on the owner pool. */
export async function startSession(
    transaction: Transaction,
    profileId: string,
): Promise<SignInResult> {
    const token = randomBytes(32).toString('base64url');
    await transaction.queryRows(
        `insert into sessions (profile_id, token_hash, expires_at) values ($1, $2, ${SESSION_EXPIRY})`,
        [profileId, hashSecret(token)],
    );
    await transaction.queryRows('select authenticate_session($1)', [hashSecret(token)]);
    return { token, account: await readAccount(transaction) };
}

/** Restarts the lifetime of an unexpired session. It writes at most once a day. */
export async function renewSession(ownerPool: pg.Pool, token: string): Promise<void> {
    await ownerPool.query(
        prepareStatement(
            `update sessions set expires_at = ${SESSION_EXPIRY}
             where token_hash = $1 and expires_at between now() and ${SESSION_EXPIRY} - interval '1 day'`,
            [hashSecret(token)],
        ),
    );
}
