import { Refusal } from '@zvono/contract';
import type { Request } from 'express';
import type { Transaction } from '../../db/transaction';
import { getBearerToken, hashSecret } from '../../http/tokens';
import { getNetworkKey } from './attemptLimiter';
import type { AccountsContext } from './context';
import { verifyPassword } from './passwords';

/** The credentials of a Profile, which only the owner pool can read. */
export type Login = { id: string; email: string | null; passwordHash: string };

const SELECT_LOGIN = 'select id, email, password_hash as "passwordHash" from profiles';

export async function findLogin(
    { ownerPool }: AccountsContext,
    email: string,
): Promise<Login | undefined> {
    const { rows } = await ownerPool.query<Login>(`${SELECT_LOGIN} where email = $1`, [email]);
    return rows[0];
}

export async function getCallerLogin(
    { ownerPool }: AccountsContext,
    request: Request,
): Promise<Login> {
    const { rows } = await ownerPool.query<Login>(
        `${SELECT_LOGIN} where id = (select profile_id from authenticate_session($1))`,
        [hashSecret(getBearerToken(request))],
    );
    if (rows.length === 0) throw new Refusal('not_signed_in');
    return rows[0];
}

type PasswordAttempt = { login?: Login; email: string | null; password: string };

/** Returns `login` if `password` is its password. A missing login is limited like any other. */
export function matchPassword(
    { attemptLimiter }: AccountsContext,
    request: Request,
    { login, email, password }: PasswordAttempt,
): Promise<Login | undefined> {
    const networkKey = getNetworkKey(request);
    // The hash is part of the key, so a new password starts with no failed attempts.
    const loginKey = `${email} ${login?.passwordHash}`;
    return attemptLimiter.countFailure(
        {
            passwordPerNetwork: networkKey,
            passwordPerLoginAndNetwork: `${loginKey} ${networkKey}`,
            passwordPerLogin: loginKey,
        },
        async () => ((await verifyPassword(login?.passwordHash, password)) ? login : undefined),
    );
}

/** Returns the caller's login, or refuses if `password` is not its password. */
export async function reauthenticateCaller(
    context: AccountsContext,
    request: Request,
    password: string,
): Promise<Login> {
    const login = await getCallerLogin(context, request);
    const match = await matchPassword(context, request, { login, email: login.email, password });
    if (!match) throw new Refusal('wrong_password');
    return login;
}

/** Locks the login until commit. Refuses if its password changed after `login` was read. */
export async function lockLogin(transaction: Transaction, login: Login): Promise<void> {
    const rows = await transaction.queryRows(
        'select from profiles where id = $1 and password_hash = $2 for no key update',
        [login.id, login.passwordHash],
    );
    if (rows.length === 0) throw new Refusal('invalid_credentials');
}

/** Takes `email` from a login that never confirmed it. Refuses if a login has confirmed it. */
export async function releaseEmail(transaction: Transaction, email: string): Promise<void> {
    await transaction.queryRows(
        'update profiles set email = null where email = $1 and email_confirmed_at is null',
        [email],
    );
    const holders = await transaction.queryRows('select from profiles where email = $1', [email]);
    if (holders.length > 0) throw new Refusal('email_taken');
}
