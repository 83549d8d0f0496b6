import { beforeEach, describe, expect, test } from 'vitest';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { listRowErrors, postImport, readRoster } from './support';

const backend = await startTestServer();

const HEADER = 'Class;Subject;Teacher;Group members';

async function listSubjects({ admin, classId }) {
    return (await admin.get(`/subjects?classId=${classId}`)).body.items;
}

test('staff are matched by name across scripts', async () => {
    const lines = ['Презиме;Име;Улога', 'Савић;Марко;наставник', 'Lukić;Vera;'];
    const school = await createSchool(backend);
    const { body } = await postImport(school, 'staff', lines);
    expect(body.rows).toMatchObject([{ status: 'unchanged' }, { status: 'new' }]);
    expect((await school.admin.get('/staff')).body.items).toContainEqual(
        expect.objectContaining({ fullName: 'Vera Lukić', role: 'teacher' }),
    );
});

test('a job title does not make an admin', async () => {
    const response = await postImport(await createSchool(backend), 'staff', [
        'Name,Role',
        'Vera Lukić,sekretar',
    ]);
    expect(listRowErrors(response)).toEqual(['B2 import_role_unknown']);
});

describe("a staff member's e-mail", () => {
    let school;

    function importEmail(email, fullName = 'Vera Lukić') {
        return postImport(school, 'staff', ['Ime i prezime;E-pošta', `${fullName};${email}`]);
    }

    async function getInviteEmail(name = 'Vera Lukić') {
        const { body } = await school.admin.get(`/invitees?schoolId=${school.schoolId}`);
        return body.items.find(({ fullName }) => fullName === name).invitees[0].email;
    }

    beforeEach(async () => {
        school = await createSchool(backend);
        await importEmail('Vera@Example.org');
    });

    test('is offered for their invite', async () => {
        expect(await getInviteEmail()).toBe('vera@example.org');
    });

    test('is replaced by a later import, which reports the change', async () => {
        const { body } = await importEmail('lukic@example.org');

        expect(body.rows[0].changes).toEqual([
            { field: 'email', before: 'vera@example.org', after: 'lukic@example.org' },
        ]);
        expect(await getInviteEmail()).toBe('lukic@example.org');
    });

    test('is not erased by an empty cell', async () => {
        await importEmail('');

        expect(await getInviteEmail()).toBe('vera@example.org');
    });

    test('is an error when it is malformed', async () => {
        expect(listRowErrors(await importEmail('vera@'))).toEqual(['B2 invalid_email']);
    });

    test('is an error when two staff members have the name', async () => {
        await school.admin.post('/staff', { fullName: 'Vera Lukić', role: 'teacher' });

        expect(listRowErrors(await importEmail('lukic@example.org'))).toEqual([
            'B2 import_email_ambiguous',
        ]);
    });

    test('is not added again after their login was unlinked', async () => {
        await importEmail('marko@example.org', 'Marko Savić');
        await school.admin.delete(`/staff/${school.teacher.staffId}/login`);

        await importEmail('marko@example.org', 'Marko Savić');

        expect(await getInviteEmail('Marko Savić')).toBeNull();
    });
});

test('a known subject gets the teacher in the file', async () => {
    const school = await createSchool(backend);
    await postImport(school, 'subjects', [HEADER, 'II 3;MATHEMATICS;Babić Sanja']);
    expect(await listSubjects(school)).toMatchObject([
        { id: school.subjectId, name: 'Mathematics', teacherName: 'Sanja Babić' },
    ]);
});

test('an empty teacher cell keeps the teacher', async () => {
    const { body } = await postImport(await createSchool(backend), 'subjects', [
        HEADER,
        'II-3;Mathematics;',
    ]);
    expect(body.rows).toMatchObject([{ status: 'unchanged', details: ['II-3', 'Marko Savić'] }]);
});

test('an unknown teacher is an error', async () => {
    const response = await postImport(await createSchool(backend), 'subjects', [
        HEADER,
        'II-3;Art;Vera Lukić',
    ]);
    expect(listRowErrors(response)).toEqual(['C2 import_teacher_unknown']);
});

test("a second teacher's group is added beside the first", async () => {
    const school = await createSchool(backend);
    await postImport(school, 'students', readRoster('clean'));
    await postImport(school, 'subjects', [HEADER, 'II-3;Piano;Sanja Babić;0042']);
    await postImport(school, 'subjects', [HEADER, 'II-3;Piano;Jelena Ilić;0043']);
    const groups = (await listSubjects(school)).filter(({ wholeClass }) => !wholeClass);
    expect(
        groups.map(({ teacherName, studentIds }) => [teacherName, studentIds.length]).sort(),
    ).toEqual([
        ['Jelena Ilić', 1],
        ['Sanja Babić', 1],
    ]);
});

test('importing the same subjects again changes nothing', async () => {
    const school = await createSchool(backend);
    const lines = [
        HEADER,
        'II-3;Piano;Sanja Babić;0042',
        'II-3;Piano;Jelena Ilić;0043',
        'IV-1;Art',
    ];
    await postImport(school, 'students', readRoster('clean'));
    await postImport(school, 'subjects', lines);
    expect((await postImport(school, 'subjects', lines)).body.counts.unchanged).toBe(3);
});

test('a group member from another class is an error', async () => {
    const school = await createSchool(backend);
    await postImport(school, 'students', readRoster('clean'));
    const response = await postImport(school, 'subjects', [
        HEADER,
        'II-3;Piano;Sanja Babić;0042, 0107',
    ]);
    expect(listRowErrors(response)).toEqual(['D2 import_student_not_in_class']);
});
