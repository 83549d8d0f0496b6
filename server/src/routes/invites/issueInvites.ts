import { randomUUID } from 'node:crypto';
import type { InviteInput, Language, MailedInviteInput } from '@zvono/contract';
import type { Transaction } from '../../db/transaction';
import { hashSecret } from '../../http/tokens';
import { generateCode } from '../accounts/codes';

type NewInvite = InviteInput & { id: string; code: string | null; email: string | null };

/** Also revokes the unused code that each invitee had before. */
async function insertInvites(transaction: Transaction, invites: NewInvite[]): Promise<void> {
    const studentIds = invites.map(({ studentId }) => studentId);
    const staffIds = invites.map(({ staffId }) => staffId);
    const contactIds = invites.map(({ contactId }) => contactId);
    await transaction.queryRows(
        `delete from invite_codes where used_at is null and (
            id = any($1) or staff_id = any($2) or contact_id = any($3)
            or (role = 'student' and student_id = any($4))
        )`,
        [
            invites.map(({ replacesId }) => replacesId),
            staffIds,
            contactIds,
            invites.filter(({ role }) => role === 'student').map(({ studentId }) => studentId),
        ],
    );
    await transaction.queryRows(
        `insert into invite_codes (id, role, student_id, staff_id, contact_id, email, code_hash)
         select id, role, student_id, staff_id, contact_id, email, decode(code_hash, 'hex')
         from unnest($1::uuid[], $2::text[], $3::uuid[], $4::uuid[], $5::uuid[], $6::text[], $7::text[])
            as invite (id, role, student_id, staff_id, contact_id, email, code_hash)`,
        [
            invites.map(({ id }) => id),
            invites.map(({ role }) => role),
            studentIds,
            staffIds,
            contactIds,
            invites.map(({ email }) => email),
            invites.map(({ code }) => code && hashSecret(code).toString('hex')),
        ],
    );
}

/** Issues codes that the admin hands over. They carry no address, since they prove none. */
export async function issueVisibleCodes(
    transaction: Transaction,
    inputs: InviteInput[],
): Promise<{ id: string; code: string }[]> {
    const invites = inputs.map((input) => ({
        ...input,
        id: randomUUID(),
        code: generateCode(),
        email: null,
    }));
    await insertInvites(transaction, invites);
    return invites;
}

/** Issues codes that only their recipients see, and returns the ids of the invites. */
export async function issueMailedCodes(
    transaction: Transaction,
    inputs: MailedInviteInput[],
    language: Language,
): Promise<string[]> {
    const invites = inputs.map((input) => ({ ...input, id: randomUUID(), code: null }));
    await insertInvites(transaction, invites);
    const inviteIds = invites.map(({ id }) => id);
    await transaction.queryRows('select mail_invites($1, $2)', [inviteIds, language]);
    return inviteIds;
}
