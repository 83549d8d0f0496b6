import {
    EMAIL_CODE_LIFETIME_MINUTES,
    formatCode,
    formatDate,
    type Language,
} from '@zvono/contract';
import type { ServerContext } from '../context';
import { hashSecret } from '../http/tokens';
import { buildInviteUrl, generateCode } from '../routes/accounts/codes';
import {
    getAddresseeLabel,
    SELECT_INVITE_DETAILS,
    type InviteDetails,
} from '../routes/invites/inviteDetails';
import { buildAccountMail } from './accountMail';
import type { JobTable } from './job';

// Mailed codes are generated when the mail is sent, so that the job queue does not store them.

export type InviteMailPayload = {
    inviteId: string;
    /** Used when the recipient has no login yet. */
    language: Language;
    /** Only for the operator's command, which mails the code that it has already printed. */
    code?: string;
};

export type EmailCodePurpose = 'confirm_email' | 'reset_password' | 'claim_email';
export type EmailCodePayload = {
    purpose: EmailCodePurpose;
    email: string;
    language: Language;
    profileId?: string;
};

export type PasswordNoticePayload = { profileId: string };

type Recipient = { email: string; language: Language; profileId?: string };

const SELECT_CONFIRMED_RECIPIENTS = `
    select id as "profileId", email, language from profiles where email_confirmed_at is not null`;

const UPDATE_MAIL_FAILURE =
    'update invite_codes set has_mail_failed = $2 where id = $1 and has_mail_failed <> $2';

async function sendInvite(
    { ownerPool, mailer, settings }: ServerContext,
    { inviteId, language, code = generateCode() }: InviteMailPayload,
): Promise<void> {
    const { rows: recipients } = await ownerPool.query<Recipient>(
        `update invite_codes i set code_hash = $2 where id = $1 and used_at is null and expires_at > now()
         returning email, coalesce((select language from profiles where email = i.email), $3) as language`,
        [inviteId, hashSecret(code), language],
    );
    const { rows: invites } = await ownerPool.query<InviteDetails>(SELECT_INVITE_DETAILS, [
        [inviteId],
    ]);
    const [recipient] = recipients;
    const [invite] = invites;
    // The invite was revoked, used or expired while the job waited.
    if (!recipient || !invite) return;

    const mail = buildAccountMail('invite', recipient, {
        schoolName: invite.schoolName,
        personName: invite.personName,
        roleLabel: getAddresseeLabel(invite.role, recipient.language),
        expiryDate: formatDate(invite.expiryDate, recipient.language, 'long'),
        code: formatCode(code),
        url: buildInviteUrl(settings.PUBLIC_URL, code),
    });
    try {
        await mailer.sendMail(mail);
    } catch (error) {
        await ownerPool.query(UPDATE_MAIL_FAILURE, [inviteId, true]);
        throw error;
    }
    await ownerPool.query(UPDATE_MAIL_FAILURE, [inviteId, false]);
}

/** A reset code goes only to a confirmed address. */
async function findCodeRecipient(
    { ownerPool }: ServerContext,
    payload: EmailCodePayload,
): Promise<Recipient | undefined> {
    if (payload.purpose !== 'reset_password') return payload;
    const sql = `${SELECT_CONFIRMED_RECIPIENTS} and email = $1`;
    return (await ownerPool.query<Recipient>(sql, [payload.email])).rows.at(0);
}

async function sendEmailCode(context: ServerContext, payload: EmailCodePayload): Promise<void> {
    const recipient = await findCodeRecipient(context, payload);
    if (!recipient) return;
    const code = generateCode();
    const minutes = EMAIL_CODE_LIFETIME_MINUTES;
    await context.ownerPool.query(
        `insert into email_codes (code_hash, purpose, email, profile_id, expires_at)
         values ($1, $2, $3, $4, now() + make_interval(mins => $5))`,
        [hashSecret(code), payload.purpose, recipient.email, recipient.profileId, minutes],
    );
    await context.mailer.sendMail(
        buildAccountMail(payload.purpose, recipient, { code: formatCode(code), minutes }),
    );
}

async function sendPasswordNotice(
    { ownerPool, mailer }: ServerContext,
    { profileId }: PasswordNoticePayload,
): Promise<void> {
    const sql = `${SELECT_CONFIRMED_RECIPIENTS} and id = $1`;
    const recipient = (await ownerPool.query<Recipient>(sql, [profileId])).rows.at(0);
    if (recipient) await mailer.sendMail(buildAccountMail('password_changed', recipient));
}

async function deleteExpiredCodes({ ownerPool }: ServerContext): Promise<void> {
    // Invites stay for 30 more days, so that admins can see which have expired.
    await ownerPool.query("delete from invite_codes where expires_at < now() - interval '30 days'");
    await ownerPool.query('delete from email_codes where expires_at < now()');
    await ownerPool.query('delete from attempt_counters where expire < $1', [Date.now()]);
    // A mail job that has used up its retries would otherwise keep its address forever.
    await ownerPool.query(
        `select graphile_worker.complete_jobs(array(
            select id from graphile_worker.jobs
            where task_identifier in ('send_invite', 'send_email_code') and attempts >= max_attempts
        ))`,
    );
}

export const accountsJobs: JobTable = {
    send_invite: { run: (context, payload) => sendInvite(context, payload as InviteMailPayload) },
    send_email_code: {
        run: (context, payload) => sendEmailCode(context, payload as EmailCodePayload),
    },
    send_password_notice: {
        run: (context, payload) => sendPasswordNotice(context, payload as PasswordNoticePayload),
    },
    delete_expired_codes: { schedule: '11 * * * *', run: deleteExpiredCodes },
};
