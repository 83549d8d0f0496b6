import {
    changePasswordSchema,
    forgotPasswordSchema,
    parseInput,
    resetPasswordSchema,
} from '@zvono/contract';
import type { Router } from 'express';
import { runTransaction, type Transaction } from '../../db/transaction';
import { getBearerToken, hashSecret } from '../../http/tokens';
import type { PasswordNoticePayload } from '../../jobs/accounts';
import type { AccountsContext } from './context';
import { consumeEmailCode, requestEmailCode, verifyEmailCode } from './emailCodes';
import { lockLogin, reauthenticateCaller } from './logins';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

type PasswordChange = { profileId: string; passwordHash: string; currentToken?: string };

/** Also ends every session but that of `currentToken`, and revokes the login's mailed codes. */
async function replacePassword(
    transaction: Transaction,
    { profileId, passwordHash, currentToken }: PasswordChange,
): Promise<void> {
    await transaction.queryRows('update profiles set password_hash = $2 where id = $1', [
        profileId,
        passwordHash,
    ]);
    await transaction.queryRows(
        'delete from sessions where profile_id = $1 and token_hash is distinct from $2',
        [profileId, currentToken && hashSecret(currentToken)],
    );
    await transaction.queryRows('delete from email_codes where profile_id = $1', [profileId]);
    await transaction.queryRows("select enqueue_job('send_password_notice', $1)", [
        JSON.stringify({ profileId } satisfies PasswordNoticePayload),
    ]);
}

export function registerPasswordRoutes(router: Router, context: AccountsContext): void {
    const { ownerPool } = context;
    const purpose = 'reset_password';

    router.post('/account/change-password', async (request, response) => {
        const { password, newPassword } = parseInput(changePasswordSchema, request.body);
        const login = await reauthenticateCaller(context, request, password);
        const passwordHash = await hashPassword(newPassword);
        const currentToken = getBearerToken(request);
        await runTransaction(ownerPool, async (transaction) => {
            await lockLogin(transaction, login);
            await replacePassword(transaction, { profileId: login.id, passwordHash, currentToken });
        });
        response.status(204).end();
    });

    router.post('/auth/forgot-password', async (request, response) => {
        const { email } = parseInput(forgotPasswordSchema, request.body);
        await requestEmailCode(context, request, { purpose, email });
        response.status(204).end();
    });

    router.post('/auth/reset-password', async (request, response) => {
        const { email, emailCode, password } = parseInput(resetPasswordSchema, request.body);
        const verifiedCode = await verifyEmailCode(context, request, { purpose, email, emailCode });
        const passwordHash = await hashPassword(password);
        const session = await runTransaction(ownerPool, async (transaction) => {
            await consumeEmailCode(transaction, verifiedCode);
            const { id: profileId } = await transaction.queryRow<{ id: string }>(
                'select id from profiles where email = $1 and email_confirmed_at is not null',
                [email],
            );
            await replacePassword(transaction, { profileId, passwordHash });
            return startSession(transaction, profileId);
        });
        response.json(session);
    });
}
