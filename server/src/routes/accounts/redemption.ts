import {
    addCodeSchema,
    claimEmailSchema,
    MAX_NAME_LENGTH,
    parseInput,
    redeemCodeSchema,
    Refusal,
    type LinkResult,
    type RedeemCodeInput,
    type SignInResult,
} from '@zvono/contract';
import type { Request, Router } from 'express';
import { insertRow } from '../../db/rows';
import { runTransaction, type Transaction } from '../../db/transaction';
import { getRequestLanguage } from '../../http/request';
import { hashSecret } from '../../http/tokens';
import { getNetworkKey } from './attemptLimiter';
import type { AccountsContext } from './context';
import { consumeEmailCode, requestEmailCode, verifyEmailCode } from './emailCodes';
import {
    findLogin,
    getCallerLogin,
    lockLogin,
    matchPassword,
    releaseEmail,
    type Login,
} from './logins';
import { hashPassword } from './passwords';
import { readAccount, startSession } from './sessions';

type ConsumedInvite = { id: string; inviteeName: string | null };
type Redemption = SignInResult & LinkResult;

const IS_REDEEMABLE = 'code_hash = $1 and used_at is null and expires_at > now()';

/** Checks an invite code without consuming it. */
async function verifyInviteCode(
    { attemptLimiter, ownerPool }: AccountsContext,
    request: Request,
    code: string,
): Promise<void> {
    const networkKey = getNetworkKey(request);
    const limitKeys = { inviteCodePerNetwork: networkKey, inviteCodePerNetworkDaily: networkKey };
    const invite = await attemptLimiter.countFailure(limitKeys, async () => {
        const sql = `select id from invite_codes where ${IS_REDEEMABLE}`;
        return (await ownerPool.query(sql, [hashSecret(code)])).rows.at(0);
    });
    if (!invite) throw new Refusal('invalid_code');
}

/** One conditional update, so only one of several concurrent redemptions succeeds. */
async function consumeInviteCode(transaction: Transaction, code: string): Promise<ConsumedInvite> {
    const [invite] = await transaction.queryRows<ConsumedInvite>(
        `update invite_codes i set used_at = now() where ${IS_REDEEMABLE}
         returning id, case role
            when 'parent' then (select full_name from guardian_contacts where id = i.contact_id)
            when 'student' then (select full_name from students where id = i.student_id)
            else (select full_name from staff where id = i.staff_id)
         end as "inviteeName"`,
        [hashSecret(code)],
    );
    if (!invite) throw new Refusal('invalid_code');
    return invite;
}

/** Returns the id of the new membership. */
async function linkLogin(
    transaction: Transaction,
    invite: ConsumedInvite,
    profileId: string,
): Promise<string> {
    const sql = 'select link_login($1, $2) as id';
    return (await transaction.queryRow<{ id: string }>(sql, [invite.id, profileId])).id;
}

async function redeemForExistingLogin(
    context: AccountsContext,
    request: Request,
    { code, email, password }: RedeemCodeInput,
    login: Login,
): Promise<Redemption> {
    const match = await matchPassword(context, request, { login, email, password });
    if (!match) throw new Refusal('existing_password_required');
    return runTransaction(context.ownerPool, async (transaction) => {
        const invite = await consumeInviteCode(transaction, code);
        await lockLogin(transaction, login);
        const membershipId = await linkLogin(transaction, invite, login.id);
        return { ...(await startSession(transaction, login.id)), membershipId };
    });
}

async function redeemForNewLogin(
    context: AccountsContext,
    request: Request,
    { code, email, password, fullName, emailCode }: RedeemCodeInput,
): Promise<Redemption> {
    const claimCode = emailCode
        ? await verifyEmailCode(context, request, { purpose: 'claim_email', email, emailCode })
        : undefined;
    const passwordHash = await hashPassword(password);
    const mailboxName = email.split('@')[0].slice(0, MAX_NAME_LENGTH);
    return runTransaction(context.ownerPool, async (transaction) => {
        const invite = await consumeInviteCode(transaction, code);
        if (claimCode) {
            await consumeEmailCode(transaction, claimCode);
            await releaseEmail(transaction, email);
        }
        const profileId = await insertRow(transaction, 'profiles', {
            email,
            passwordHash,
            fullName: fullName || invite.inviteeName || mailboxName,
            language: getRequestLanguage(request),
            emailConfirmedAt: claimCode && new Date().toISOString(),
        });
        const membershipId = await linkLogin(transaction, invite, profileId);
        return { ...(await startSession(transaction, profileId)), membershipId };
    });
}

export function registerRedemptionRoutes(router: Router, context: AccountsContext): void {
    router.post('/auth/redeem-code', async (request, response) => {
        const input = parseInput(redeemCodeSchema, request.body);
        // Checked first, so that only the holder of a valid code learns that an address is in use.
        await verifyInviteCode(context, request, input.code);
        const login = input.emailCode ? undefined : await findLogin(context, input.email);
        const redemption = login
            ? await redeemForExistingLogin(context, request, input, login)
            : await redeemForNewLogin(context, request, input);
        response.json(redemption);
    });

    router.post('/auth/claim-email', async (request, response) => {
        const { code, email } = parseInput(claimEmailSchema, request.body);
        await verifyInviteCode(context, request, code);
        await requestEmailCode(context, request, { purpose: 'claim_email', email });
        response.status(204).end();
    });

    router.post('/account/add-code', async (request, response) => {
        const { code } = parseInput(addCodeSchema, request.body);
        const login = await getCallerLogin(context, request);
        await verifyInviteCode(context, request, code);
        const membershipId = await runTransaction(context.ownerPool, async (transaction) => {
            const invite = await consumeInviteCode(transaction, code);
            await lockLogin(transaction, login);
            return linkLogin(transaction, invite, login.id);
        });
        const account = await context.db.transact(request, readAccount);
        response.json({ account, membershipId } satisfies LinkResult);
    });
}
