import { randomUUID } from 'node:crypto';
import { SOCKET_CLOSE_UNAUTHORIZED } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSchoolWithThread, listMessages, postMessage } from '../../support/messages';
import { createStaffUser } from '../../support/school';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';

const backend = await startTestServer();
const { queryRows, insertRow } = backend.database;

let school;

beforeEach(async () => {
    school = await createSchoolWithThread(backend);
});

function deleteAccount(user) {
    return user.delete('/account', { password: user.password });
}

describe('deleting an account', () => {
    test('needs the password', async () => {
        const { body } = await school.parent.delete('/account', { password: 'wrong password' });

        expect(body.code).toBe('wrong_password');
        expect((await school.parent.get('/account')).status).toBe(200);
    });

    test('removes the profile, guardianships, push tokens and reminders', async () => {
        const { parent, schoolId } = school;
        const deviceToken = randomUUID();
        await queryRows("select set_push_token(sha256($1), 'ios', $2)", [
            parent.token,
            deviceToken,
        ]);
        await insertRow('calendar_events', {
            schoolId,
            ownerProfileId: parent.profileId,
            title: 'Dentist',
            startAt: school.today,
        });
        const listRows = () =>
            queryRows(
                `select from profiles where id = $1
                 union all select from guardianships where parent_profile_id = $1
                 union all select from calendar_events where owner_profile_id = $1
                 union all select from push_tokens where token = $2`,
                [parent.profileId, deviceToken],
            );
        expect(await listRows()).toHaveLength(4);

        await deleteAccount(parent);

        expect(await listRows()).toEqual([]);
    });

    test('closes its sockets', async () => {
        const { closeCode } = await openSocket(backend.url, school.parent.token);

        await deleteAccount(school.parent);

        expect(await closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
    });

    test('keeps its messages without a sender', async () => {
        await postMessage(school.parent, school.conversationId, 'Ana is ill.');

        await deleteAccount(school.parent);

        expect(await listMessages(school.classTeacher, school.conversationId)).toMatchObject([
            { body: 'Ana is ill.', senderId: null },
        ]);
    });

    test.each(['/conversations', '/notifications'])(
        "removes its name from a teacher's %s",
        async (path) => {
            const readText = async () => JSON.stringify((await school.classTeacher.get(path)).body);
            await postMessage(school.parent, school.conversationId, 'Ana is ill.');
            expect(await readText()).toContain('Milica');

            await deleteAccount(school.parent);

            expect(await readText()).not.toContain('Milica');
        },
    );

    test("keeps the school's staff, student and grade records", async () => {
        const { admin, teacher, student, studentId, subjectId, today } = school;
        await teacher.post('/grades', {
            studentId,
            subjectId,
            value: 5,
            kind: 'oral',
            date: today,
        });

        await deleteAccount(teacher);
        await deleteAccount(student);

        expect((await admin.get('/staff')).body.items).toContainEqual(
            expect.objectContaining({ id: teacher.staffId, profileId: null }),
        );
        expect((await admin.get('/students')).body.items).toContainEqual(
            expect.objectContaining({ id: studentId, profileId: null }),
        );
        expect((await admin.get(`/grades?studentId=${studentId}`)).body.items).toHaveLength(1);
    });
});

describe("a school's last admin", () => {
    test('cannot delete their account', async () => {
        expect((await deleteAccount(school.admin)).body.code).toBe('last_admin');
    });

    test('cannot be unlinked', async () => {
        const { body } = await school.admin.delete(`/staff/${school.admin.staffId}/login`);

        expect(body.code).toBe('last_admin');
    });

    test('cannot be retired', async () => {
        const { status } = await school.admin.patch(`/staff/${school.admin.staffId}`, {
            retired: true,
        });

        expect(status).toBe(422);
    });

    test('is not relieved by an admin who has no login', async () => {
        await insertRow('staff', {
            schoolId: school.schoolId,
            fullName: 'Dejan Lukić',
            role: 'admin',
        });

        expect((await deleteAccount(school.admin)).body.code).toBe('last_admin');
    });

    test('remains when two admins delete their accounts at once', async () => {
        const secondAdmin = await createStaffUser(backend, school.schoolId, 'admin', 'Dejan Lukić');

        const responses = await Promise.all([school.admin, secondAdmin].map(deleteAccount));

        expect(responses.map(({ status }) => status).sort()).toEqual([204, 422]);
    });
});
