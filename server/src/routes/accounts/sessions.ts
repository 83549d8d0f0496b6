import { randomBytes } from 'node:crypto';
import { parseInput, Refusal, signInSchema, type SignInResult } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/transaction';
import { getBearerToken, hashSecret } from '../../http/tokens';
import { readAccount } from './account';
import { verifyPassword } from './passwords';

/** `transaction` must be on the owner pool. */
export async function startSession(
    transaction: Transaction,
    profileId: string,
): Promise<SignInResult> {
    const token = randomBytes(32).toString('base64url');
    await transaction.queryRows(
        `insert into sessions (profile_id, token_hash, expires_at)
         values ($1, $2, now() + interval '90 days')`,
        [profileId, hashSecret(token)],
    );
    await transaction.queryRows('select authenticate_session($1)', [hashSecret(token)]);
    return { token, account: await readAccount(transaction) };
}

export function registerSessionRoutes(router: Router, { ownerPool }: ServerContext): void {
    router.post('/auth/sign-in', async (request, response) => {
        const { email, password } = parseInput(signInSchema, request.body);
        const { rows } = await ownerPool.query<{ id: string; passwordHash: string }>(
            'select id, password_hash as "passwordHash" from profiles where email = $1',
            [email],
        );
        const [profile] = rows;
        if (!profile || !(await verifyPassword(profile.passwordHash, password))) {
            throw new Refusal('invalid_credentials');
        }
        response.json(
            await runTransaction(ownerPool, (transaction) => startSession(transaction, profile.id)),
        );
    });

    router.post('/auth/sign-out', async (request, response) => {
        await ownerPool.query('delete from sessions where token_hash = $1', [
            hashSecret(getBearerToken(request)),
        ]);
        response.status(204).end();
    });
}
