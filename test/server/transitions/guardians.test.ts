import { beforeEach, describe, expect, test } from 'vitest';
import { addGuardianship, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { postImport } from '../imports/support';

const backend = await startTestServer();

let school;

beforeEach(async () => {
    school = await createSchool(backend);
});

describe('an import after a guardian was unlinked', () => {
    async function importGuardians(...cells) {
        const { studentNo } = (await school.admin.get(`/students/${school.studentId}`)).body;
        return postImport(school, 'students', [
            'Student number,Full name,Date of birth,Class,Majka,E-mail,Otac,E-mail',
            [studentNo, 'Ana Kovač', '4.3.2010', 'II-3', ...cells].join(','),
        ]);
    }

    async function listGuardians() {
        const { body } = await school.admin.get(`/invitees?studentId=${school.studentId}`);
        return body.items[0].invitees.filter(({ role }) => role === 'parent');
    }

    async function unlinkGuardian() {
        const [guardian] = await listGuardians();
        await school.admin.delete(`/guardianships/${guardian.id}`);
    }

    beforeEach(async () => {
        await school.admin.patch(`/students/${school.studentId}`, { studentNo: '0042' });
    });

    test('does not list them for invites again', async () => {
        await importGuardians('Milica Kovač', school.parent.email);
        await unlinkGuardian();

        await importGuardians('Milica Kovač', school.parent.email);

        expect(await listGuardians()).toEqual([]);
    });

    test('recognises them by name when they had no contact, and adds the other guardian', async () => {
        await unlinkGuardian();

        await importGuardians('Milica Kovač', 'work@example.org', 'Ivan Kovač', 'ivan@example.org');

        expect(await listGuardians()).toMatchObject([{ fullName: 'Ivan Kovač' }]);
    });

    test('warns that it leaves them out', async () => {
        await unlinkGuardian();

        const { body } = await importGuardians('M. Kovač', school.parent.email);

        expect(body.rows).toMatchObject([
            { status: 'unchanged', warnings: [{ code: 'import_guardian_unlinked' }] },
        ]);
    });
});

describe('linking a guardian directly', () => {
    function postGuardianship(user, parent, studentId = school.classmateId) {
        return user.post('/guardianships', { parentProfileId: parent.profileId, studentId });
    }

    test('gives a parent of the school another child', async () => {
        await postGuardianship(school.admin, school.parent);

        expect((await school.parent.get('/students')).body.items).toHaveLength(2);
    });

    test.each([
        ['classTeacher', 403],
        ['otherParent', 403],
        ['parent', 404],
        ['foreignAdmin', 404],
    ])('is refused to the %s with %i', async (actor, status) => {
        expect((await postGuardianship(school[actor], school.parent)).status).toBe(status);
    });

    test("does not find another school's parent", async () => {
        const otherSchool = await createSchool(backend);

        expect((await postGuardianship(school.admin, otherSchool.parent)).status).toBe(404);
    });

    test('does not make a student their own guardian', async () => {
        const { admin, student, studentId, classmateId } = school;
        await addGuardianship(backend, student, classmateId);

        expect((await postGuardianship(admin, student, studentId)).body.code).toBe(
            'already_linked',
        );
    });
});
