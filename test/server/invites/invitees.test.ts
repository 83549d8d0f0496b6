import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createCredentials, issueCode } from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { insertRow } = backend.database;

let school;

beforeEach(async () => {
    school = await createSchool(backend);
});

async function addContact(fullName, email?) {
    const { body } = await school.admin.post('/guardian-contacts', {
        studentId: school.studentId,
        fullName,
        email,
    });
    return { role: 'parent', studentId: school.studentId, contactId: body.id };
}

async function listGuardians(user = school.admin) {
    const { body } = await user.get(`/invitees?studentId=${school.studentId}`);
    return body.items[0].invitees.filter(({ role }) => role === 'parent');
}

describe('the invitee list', () => {
    test("gives each guardian's status", async () => {
        await insertRow('invite_codes', await addContact('A'));
        await insertRow('invite_codes', { ...(await addContact('B')), expiresAt: '2000-01-01' });
        await addContact('C');

        expect(await listGuardians()).toMatchObject([
            { fullName: 'Milica Kovač', status: 'joined', email: school.parent.email },
            { fullName: 'A', status: 'pending' },
            { fullName: 'B', status: 'expired' },
            { fullName: 'C', status: 'uninvited' },
        ]);
    });

    test('shows a contact once after they join with any address', async () => {
        const code = await issueCode(
            school.admin,
            await addContact('Ivan Kovač', 'old@example.org'),
        );

        await createApiClient(backend.url).post('/auth/redeem-code', {
            code,
            ...createCredentials(),
        });

        expect(await listGuardians()).toMatchObject([
            { fullName: 'Ivan Kovač', status: 'joined' },
            { fullName: 'Milica Kovač', status: 'joined' },
        ]);
    });

    test('recognises a contact by the address of a linked login', async () => {
        await addContact('Milica K.', school.parent.email);

        expect(await listGuardians()).toMatchObject([{ status: 'joined' }]);
    });

    test('drops an unlinked guardian, so that a bulk invite skips them', async () => {
        await addContact('Milica K.', school.parent.email);
        const [guardian] = await listGuardians();

        await school.admin.delete(`/guardianships/${guardian.id}`);

        expect(await listGuardians()).toEqual([]);
    });

    test('has no addresses for the class teacher', async () => {
        expect(await listGuardians(school.classTeacher)).toMatchObject([
            { status: 'joined', email: null },
        ]);
    });

    test.each(['teacher', 'parent', 'student'])('of a class is refused to a %s', async (actor) => {
        expect((await school[actor].get(`/invitees?classId=${school.classId}`)).status).toBe(403);
    });

    test('of the staff is refused to a class teacher', async () => {
        expect(
            (await school.classTeacher.get(`/invitees?schoolId=${school.schoolId}`)).status,
        ).toBe(403);
    });

    test("is empty for another school's admin", async () => {
        expect(
            (await school.foreignAdmin.get(`/invitees?classId=${school.classId}`)).body.items,
        ).toEqual([]);
    });
});

describe('an invite whose mail fails', () => {
    let invite;
    let sendMail;

    async function getInviteStatus() {
        return (await listGuardians()).at(-1).status;
    }

    beforeEach(async () => {
        sendMail = vi.spyOn(backend.context.mailer, 'sendMail').mockRejectedValue(new Error('550'));
        onTestFinished(() => sendMail.mockRestore());
        invite = { ...(await addContact('Ivan Kovač')), email: 'ivan@example.org' };
        await school.admin.post('/invite-codes/mail', { invites: [invite] });
        await expect.poll(getInviteStatus).toBe('undelivered');
    });

    test('is undelivered until a retry succeeds', async () => {
        sendMail.mockRestore();

        await expect.poll(getInviteStatus).toBe('pending');
    });

    test('is undelivered until the admin issues another code', async () => {
        await issueCode(school.admin, invite);

        expect(await getInviteStatus()).toBe('pending');
    });
});

describe.each(['parent', 'student', 'teacher'])('unlinking a %s', (actor) => {
    async function getLinkPath() {
        const { body } = await school.admin.get(`/guardianships?studentId=${school.studentId}`);
        return {
            parent: `/guardianships/${body.items[0].id}`,
            student: `/students/${school.studentId}/login`,
            teacher: `/staff/${school.teacher.staffId}/login`,
        }[actor];
    }

    test('ends their access and tells their open socket', async () => {
        const { frames } = await openSocket(backend.url, school[actor].token);

        await school.admin.delete(await getLinkPath());

        expect((await school[actor].get('/students')).body.items).toEqual([]);
        await expect.poll(() => frames).toContainEqual({ type: 'changed', resource: 'access' });
    });

    test("is refused to anyone but the school's admin", async () => {
        const path = await getLinkPath();

        expect((await school.classTeacher.delete(path)).status).toBe(403);
        expect((await school.foreignAdmin.delete(path)).status).toBe(404);
    });
});

describeTableAccess(backend, 'guardian_contacts', {
    createRow: async ({ studentId }) => ({
        id: await insertRow('guardian_contacts', { studentId }),
    }),
    select: ['admin'],
    insert: ['admin'],
    update: ['admin'],
    delete: ['admin'],
});

describeTableAccess(backend, 'staff_contacts', {
    async createRow({ admin, teacher }) {
        await admin.put(`/staff-contacts/${teacher.staffId}`, { email: 'marko@example.org' });
        return { staff_id: teacher.staffId };
    },
    select: ['admin'],
    insert: ['admin'],
    update: ['admin'],
});
