import { parseInput, Refusal, signInSchema } from '@zvono/contract';
import type { Router } from 'express';
import { runTransaction } from '../../db/transaction';
import { getBearerToken, hashSecret } from '../../http/tokens';
import type { AccountsContext } from './context';
import { findLogin, lockLogin, matchPassword } from './logins';
import { startSession } from './sessions';

export function registerSignInRoutes(router: Router, context: AccountsContext): void {
    const { ownerPool } = context;

    router.post('/auth/sign-in', async (request, response) => {
        const { email, password } = parseInput(signInSchema, request.body);
        const attempt = { login: await findLogin(context, email), email, password };
        const login = await matchPassword(context, request, attempt);
        if (!login) throw new Refusal('invalid_credentials');
        const session = await runTransaction(ownerPool, async (transaction) => {
            await lockLogin(transaction, login);
            return startSession(transaction, login.id);
        });
        response.json(session);
    });

    router.post('/auth/sign-out', async (request, response) => {
        await ownerPool.query('delete from sessions where token_hash = $1', [
            hashSecret(getBearerToken(request)),
        ]);
        response.status(204).end();
    });
}
