import { Refusal } from '@zvono/contract';
import type { Request } from 'express';
import type { Transaction } from '../../db/transaction';
import { getRequestLanguage } from '../../http/request';
import { hashSecret } from '../../http/tokens';
import type { EmailCodePayload, EmailCodePurpose } from '../../jobs/accounts';
import { getNetworkKey } from './attemptLimiter';
import type { AccountsContext } from './context';

type EmailCode = { codeHash: Buffer; email: string };

/** A code that a signed-in user requested is found by `profileId`, and any other by `email`. */
type EmailCodeAttempt = {
    purpose: EmailCodePurpose;
    emailCode: string;
    email?: string;
    profileId?: string;
};

/** Only queues a job, so the response and its timing are the same for every address. */
export async function requestEmailCode(
    { attemptLimiter, ownerPool }: AccountsContext,
    request: Request,
    recipient: Omit<EmailCodePayload, 'language'>,
): Promise<void> {
    await attemptLimiter.countRequest({
        mailPerNetwork: getNetworkKey(request),
        mailPerRecipient: recipient.email,
    });
    const payload: EmailCodePayload = { ...recipient, language: getRequestLanguage(request) };
    await ownerPool.query("select enqueue_job('send_email_code', $1)", [JSON.stringify(payload)]);
}

/** Checks a mailed code without consuming it. */
export async function verifyEmailCode(
    { attemptLimiter, ownerPool }: AccountsContext,
    request: Request,
    { purpose, emailCode, email, profileId }: EmailCodeAttempt,
): Promise<EmailCode> {
    const limitKeys = {
        emailCodePerNetwork: getNetworkKey(request),
        emailCodePerLogin: profileId ?? email,
    };
    const match = await attemptLimiter.countFailure(limitKeys, async () => {
        const { rows } = await ownerPool.query<EmailCode>(
            `select code_hash as "codeHash", email from email_codes
             where code_hash = $1 and purpose = $2 and (email = $3 or profile_id = $4)
                and expires_at > now()`,
            [hashSecret(emailCode), purpose, email, profileId],
        );
        return rows.at(0);
    });
    if (!match) throw new Refusal('invalid_code', { field: 'emailCode' });
    return match;
}

/** Also revokes the other codes that were mailed to the same address. */
export async function consumeEmailCode(
    transaction: Transaction,
    { codeHash, email }: EmailCode,
): Promise<void> {
    const deletedCodes = await transaction.queryRows<{ isMatch: boolean }>(
        'delete from email_codes where email = $1 returning code_hash = $2 as "isMatch"',
        [email, codeHash],
    );
    if (!deletedCodes.some(({ isMatch }) => isMatch)) {
        throw new Refusal('invalid_code', { field: 'emailCode' });
    }
}
