import { addDays, normalizeForSearch, type InviteeStatus } from '@zvono/contract';
import { insertRow, updateRow } from '../../server/src/db/rows';
import { hashSecret } from '../../server/src/http/tokens';
import { generateCode } from '../../server/src/routes/accounts/codes';
import type { SampleContext } from './types';

const GUARDIAN_GIVEN_NAMES =
    'Dragan Snežana Goran Mirjana Saša Nataša Željko Slađana Predrag Danijela Siniša'.split(' ');
const UNINVITED_TEACHER_COUNT = 2;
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

/** Returns the id of a profile that has the same password as the sample logins. */
async function insertLogin(
    { transaction, profileIds }: SampleContext,
    fullName: string,
    email: string,
): Promise<string> {
    const { id } = await transaction.queryRow<{ id: string }>(
        `insert into profiles (full_name, email, password_hash)
         select $1, $2, password_hash from profiles where id = $3 returning id`,
        [fullName, email, profileIds.parent],
    );
    return id;
}

async function insertJoinedGuardian(
    context: SampleContext,
    { schoolId, studentId, fullName, email }: SampleGuardian,
): Promise<void> {
    const parentProfileId = await insertLogin(context, fullName, email);
    await insertRow(context.transaction, 'guardianships', { schoolId, studentId, parentProfileId });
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

/** Gives a login to all teachers but the last few, whom the admin has yet to invite. */
async function insertTeacherLogins(context: SampleContext, schoolId: string): Promise<void> {
    const { transaction } = context;
    const teachers = await transaction.queryRows<{ id: string; fullName: string }>(
        `select id, full_name as "fullName" from staff
         where school_id = $1 and profile_id is null order by full_name`,
        [schoolId],
    );
    for (const [index, { id, fullName }] of teachers.slice(0, -UNINVITED_TEACHER_COUNT).entries()) {
        const profileId = await insertLogin(context, fullName, buildEmail(fullName, index));
        await updateRow(transaction, 'staff', id, { profileId });
    }
}

export async function seedInvites(context: SampleContext): Promise<void> {
    const { transaction, grammarSchool, musicSchool } = context;
    for (const { id } of [grammarSchool, musicSchool]) await insertTeacherLogins(context, id);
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
