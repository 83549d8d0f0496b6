import { accountPatchSchema, deleteAccountSchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import { getBearerToken } from '../../http/tokens';
import type { AccountsContext } from './context';
import { reauthenticateCaller } from './logins';
import { readAccount, renewSession, SELECT_ACCOUNT } from './sessions';

export function registerProfileRoutes(router: Router, context: AccountsContext): void {
    const { db, ownerPool } = context;

    // The app reads the account whenever it starts or reconnects, which keeps its session alive.
    router.get('/account', async (request, response) => {
        const { account } = JSON.parse(await db.readRow(request, SELECT_ACCOUNT));
        await renewSession(ownerPool, getBearerToken(request));
        response.json(account);
    });

    router.patch('/account', async (request, response) => {
        const {
            fullName,
            language,
            pushEnabled = {},
        } = parseInput(accountPatchSchema, request.body);
        const account = await db.transact(request, async (transaction) => {
            await transaction.queryRows(
                `update profiles set full_name = coalesce($1, full_name),
                    language = coalesce($2, language), push_enabled = push_enabled || $3
                 where id = get_profile_id()`,
                [fullName, language, JSON.stringify(pushEnabled)],
            );
            return readAccount(transaction);
        });
        response.json(account);
    });

    // Foreign keys decide what is deleted with the profile and what only loses its reference.
    router.delete('/account', async (request, response) => {
        const { password } = parseInput(deleteAccountSchema, request.body);
        const login = await reauthenticateCaller(context, request, password);
        await ownerPool.query('delete from profiles where id = $1', [login.id]);
        response.status(204).end();
    });
}
