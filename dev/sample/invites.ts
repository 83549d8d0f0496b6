import { addDays, normalizeForSearch, type InviteeStatus } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import { hashSecret } from '../../server/src/http/tokens';
import { generateCode } from '../../server/src/routes/accounts/codes';
import type { SampleContext } from './types';

const GUARDIAN_GIVEN_NAMES =
    'Dragan Snežana Goran Mirjana Saša Nataša Željko Slađana Predrag Danijela Siniša'.split(' ');
const STATUS_CYCLE: InviteeStatus[] = [
    'joined',
    'joined',
    'pending',
    'joined',
    'joined',
    'expired',
    'joined',
    'joined',
    'uninvited',
    'joined',
];

type SampleGuardian = { schoolId: string; studentId: string; fullName: string; email: string };

function buildEmail(fullName: string, index: number): string {
    return `${normalizeForSearch(fullName).replace(' ', '.')}${index}@zvono.test`;
}

/** The guardian signs in with the same password as the sample logins. */
async function insertJoinedGuardian(
    { transaction, profileIds }: SampleContext,
    { schoolId, studentId, fullName, email }: SampleGuardian,
): Promise<void> {
    const { id: parentProfileId } = await transaction.queryRow<{ id: string }>(
        `insert into profiles (full_name, email, password_hash)
         select $1, $2, password_hash from profiles where id = $3 returning id`,
        [fullName, email, profileIds.parent],
    );
    await insertRow(transaction, 'guardianships', { schoolId, studentId, parentProfileId });
}

async function insertGuardian(
    context: SampleContext,
    guardian: SampleGuardian,
    status: InviteeStatus,
): Promise<void> {
    const { transaction, today } = context;
    const contactId = await insertRow(transaction, 'guardian_contacts', guardian);
    if (status === 'joined') await insertJoinedGuardian(context, guardian);
    if (status !== 'pending' && status !== 'expired') return;

    const issueDate = addDays(today, status === 'pending' ? -4 : -17);
    await insertRow(transaction, 'invite_codes', {
        role: 'parent',
        studentId: guardian.studentId,
        email: guardian.email,
        contactId,
        codeHash: hashSecret(generateCode()),
        createdAt: issueDate,
        expiresAt: addDays(issueDate, 14),
    });
}

export async function seedInvites(context: SampleContext): Promise<void> {
    const { transaction, grammarSchool, musicSchool } = context;
    await insertJoinedGuardian(context, {
        schoolId: grammarSchool.id,
        studentId: grammarSchool.childId,
        fullName: 'Ivan Kovač',
        email: 'ivan.kovac@zvono.test',
    });

    const students = await transaction.queryRows<{
        schoolId: string;
        studentId: string;
        surname: string;
    }>(
        `select school_id as "schoolId", id as "studentId", surname from students
         where school_id = any($1) and id not in (select student_id from guardianships)
         order by student_no, sort_key`,
        [[grammarSchool.id, musicSchool.id]],
    );
    for (const [index, { surname, ...student }] of students.entries()) {
        const fullName = `${GUARDIAN_GIVEN_NAMES[index % GUARDIAN_GIVEN_NAMES.length]} ${surname}`;
        const guardian = { ...student, fullName, email: buildEmail(fullName, index) };
        await insertGuardian(context, guardian, STATUS_CYCLE[index % STATUS_CYCLE.length]);
    }
}
