import { accountPatchSchema, parseInput, type Account } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/transaction';

const SELECT_ACCOUNT = 'select get_account() as account';

export async function readAccount(transaction: Transaction): Promise<Account> {
    return (await transaction.queryRow<{ account: Account }>(SELECT_ACCOUNT)).account;
}

export function registerProfileRoutes(router: Router, { db }: ServerContext): void {
    router.get('/account', async (request, response) => {
        response.json(JSON.parse(await db.readRow(request, SELECT_ACCOUNT)).account);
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
}
