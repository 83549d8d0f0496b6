import { changeEmailSchema, emailCodeSchema, parseInput, Refusal } from '@zvono/contract';
import type { Router } from 'express';
import { runTransaction } from '../../db/transaction';
import type { AccountsContext } from './context';
import { consumeEmailCode, requestEmailCode, verifyEmailCode } from './emailCodes';
import { getCallerLogin, reauthenticateCaller, releaseEmail } from './logins';
import { readAccount } from './sessions';

export function registerEmailAddressRoutes(router: Router, context: AccountsContext): void {
    const { db, ownerPool } = context;
    const purpose = 'confirm_email';

    router.post('/account/email-code', async (request, response) => {
        const { id: profileId, email } = await getCallerLogin(context, request);
        if (!email) throw new Refusal('invalid_email');
        await requestEmailCode(context, request, { purpose, email, profileId });
        response.status(204).end();
    });

    // The address changes only when the code that is mailed to the new one is entered.
    router.post('/account/change-email', async (request, response) => {
        const { email, password } = parseInput(changeEmailSchema, request.body);
        const { id: profileId } = await reauthenticateCaller(context, request, password);
        await requestEmailCode(context, request, { purpose, email, profileId });
        response.status(204).end();
    });

    router.post('/account/confirm-email', async (request, response) => {
        const { emailCode } = parseInput(emailCodeSchema, request.body);
        const login = await getCallerLogin(context, request);
        const attempt = { purpose, emailCode, profileId: login.id } as const;
        const verifiedCode = await verifyEmailCode(context, request, attempt);
        const { email } = verifiedCode;
        await runTransaction(ownerPool, async (transaction) => {
            await consumeEmailCode(transaction, verifiedCode);
            if (email !== login.email) await releaseEmail(transaction, email);
            await transaction.queryRows(
                'update profiles set email = $2, email_confirmed_at = now() where id = $1',
                [login.id, email],
            );
            // Reset codes in the previous mailbox must stop working.
            await transaction.queryRows('delete from email_codes where profile_id = $1', [
                login.id,
            ]);
        });
        response.json(await db.transact(request, readAccount));
    });
}
