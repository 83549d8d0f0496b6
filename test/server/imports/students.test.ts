import { describe, expect, test } from 'vitest';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { convertToXlsx, listRowErrors, postImport, readRoster } from './support';

const backend = await startTestServer();

const HEADER = 'Student number,Full name,Date of birth,Class';
const GUARDIAN_HEADER = `${HEADER},Majka,E-mail,Otac,E-mail`;
const EXPECTED_STUDENTS = [
    {
        studentNo: '0107',
        fullName: 'Luka Babić',
        surname: 'Babić',
        birthDate: '2011-01-09',
        className: 'I-1',
        programme: 'Muzički izvođač',
    },
    {
        studentNo: '0043',
        fullName: 'Sara Čolić',
        surname: 'Čolić',
        birthDate: '2010-12-25',
        className: 'II-3',
        programme: 'Opšti smjer',
    },
    {
        studentNo: '0042',
        fullName: 'Ana Đurić',
        surname: 'Đurić',
        birthDate: '2010-04-03',
        className: 'II-3',
        programme: 'Opšti smjer',
    },
];

async function listImportedStudents({ admin }) {
    return (await admin.get('/students')).body.items.filter(
        ({ studentNo }) => studentNo.length === 4,
    );
}

async function createImportedSchool() {
    const school = await createSchool(backend);
    await postImport(school, 'students', readRoster('clean'));
    return school;
}

function listContacts({ schoolId }) {
    return backend.database.queryRows(
        'select full_name as name, email from guardian_contacts where school_id = $1 order by 1',
        [schoolId],
    );
}

describe.each([
    ['CSV', async (csv) => csv],
    ['XLSX', convertToXlsx],
])('as %s', (_format, convertFile) => {
    test.each(['clean', 'excel-semicolons', 'title-and-gaps'])(
        '%s gives the same three students',
        async (name) => {
            const school = await createSchool(backend);
            const response = await postImport(
                school,
                'students',
                await convertFile(readRoster(name)),
            );
            expect(response).toMatchObject({
                status: 201,
                body: { counts: { new: 3 }, newClassNames: ['I-1'] },
            });
            expect(await listImportedStudents(school)).toMatchObject(EXPECTED_STUDENTS);
        },
    );

    test('a second import adds nobody', async () => {
        const school = await createImportedSchool();
        const { body } = await postImport(
            school,
            'students',
            await convertFile(readRoster('title-and-gaps')),
        );
        expect(body.counts).toEqual({ new: 0, changed: 0, unchanged: 3, invalid: 0 });
        expect(await listImportedStudents(school)).toMatchObject(EXPECTED_STUDENTS);
    });

    test('a file with two faults saves nothing and names both cells', async () => {
        const school = await createSchool(backend);
        const response = await postImport(
            school,
            'students',
            await convertFile(readRoster('two-faults')),
        );
        expect(response.status).toBe(422);
        expect(listRowErrors(response)).toEqual([
            'D3 import_date_invalid',
            'A4 import_student_no_repeated',
        ]);
        expect(await listImportedStudents(school)).toEqual([]);
    });
});

test('a preview saves nothing', async () => {
    const school = await createSchool(backend);
    const { body } = await postImport(school, 'students', readRoster('clean'), { commit: 'false' });
    expect(body).toMatchObject({ committed: false, counts: { new: 3 } });
    expect(await listImportedStudents(school)).toEqual([]);
});

test('two concurrent imports add each student once', async () => {
    const school = await createSchool(backend);
    const responses = await Promise.all(
        [1, 2].map(() => postImport(school, 'students', readRoster('clean'))),
    );
    expect(responses.map(({ body }) => body.counts.new).sort()).toEqual([0, 3]);
});

test('a known number updates the student and moves them to the new class', async () => {
    const school = await createImportedSchool();
    const { body } = await postImport(school, 'students', [
        HEADER,
        '0042,Ana Marija Đurić,3.4.2010,II-4',
    ]);
    expect(body.rows[0].changes).toEqual([
        { field: 'fullName', before: 'Ana Đurić', after: 'Ana Marija Đurić' },
        { field: 'className', before: 'II-3', after: 'II-4' },
    ]);
    expect((await listImportedStudents(school))[2]).toMatchObject({
        fullName: 'Ana Marija Đurić',
        className: 'II-4',
        programme: 'Opšti smjer',
    });
});

test.each([
    ['0042,Iva Lukić,5.5.2010,II-3', 'import_student_no_conflict'],
    ['0042,Iva Đurić,5.5.2012,II-3', 'import_student_no_conflict'],
    ['0042,Iva Lukić,3.4.2010,II-3', 'import_student_no_conflict'],
    ['42,Ана Ђурић,3.4.2010,II-3', 'import_student_has_other_no'],
])('the row %s cannot turn one child into another', async (row, code) => {
    const response = await postImport(await createImportedSchool(), 'students', [HEADER, row]);
    expect(listRowErrors(response)).toEqual([`A2 ${code}`]);
});

test('one child under two numbers in a file is an error', async () => {
    const lines = [HEADER, '1,Iva Lukić,5.5.2010,II-3', '2,Iva Lukić,5.5.2010,II-4'];
    expect(listRowErrors(await postImport(await createSchool(backend), 'students', lines))).toEqual(
        ['3 import_row_repeated'],
    );
});

test('an old file does not enrol a student who has left', async () => {
    const school = await createImportedSchool();
    const [student] = await listImportedStudents(school);
    await school.admin.post(`/students/${student.id}/leave`);
    expect(listRowErrors(await postImport(school, 'students', readRoster('clean')))).toEqual([
        'A4 import_student_left',
    ]);
});

test('two guardians may share an address', async () => {
    const school = await createSchool(backend);
    await postImport(school, 'students', [
        GUARDIAN_HEADER,
        '1,Iva Lukić,5.5.2010,II-3,Vera Lukić,Home@Example.org,Ivan Lukić,home@example.org',
    ]);
    expect(await listContacts(school)).toEqual([
        { name: 'Ivan Lukić', email: 'home@example.org' },
        { name: 'Vera Lukić', email: 'home@example.org' },
    ]);
});

test("importing again corrects a guardian's address", async () => {
    const school = await createSchool(backend);
    await postImport(school, 'students', [
        GUARDIAN_HEADER,
        '1,Iva Lukić,5.5.2010,II-3,Vera Lukić,old@example.org',
    ]);
    await postImport(school, 'students', [
        GUARDIAN_HEADER,
        '1,Iva Lukić,5.5.2010,II-3,Vera Lukić,new@example.org',
    ]);
    expect(await listContacts(school)).toEqual([{ name: 'Vera Lukić', email: 'new@example.org' }]);
});

test.each([
    ['classTeacher', 403],
    ['parent', 403],
    ['foreignAdmin', 404],
])('%s cannot preview an import', async (actor, status) => {
    const school = await createSchool(backend);
    const response = await postImport(
        { ...school, admin: school[actor] },
        'students',
        readRoster('clean'),
        { commit: 'false' },
    );
    expect(response.status).toBe(status);
});

test('a finished year takes no import', async () => {
    const { admin, previousYearId } = await createSchool(backend);
    expect(
        (await postImport({ admin, yearId: previousYearId }, 'students', readRoster('clean'))).body
            .code,
    ).toBe('year_closed');
});

test('an exported list imports as unchanged', async () => {
    const school = await createImportedSchool();
    const exported = await school.admin.get(`/exports/students?yearId=${school.yearId}`);
    expect((await postImport(school, 'students', exported.body)).body.counts).toEqual({
        new: 0,
        changed: 0,
        unchanged: 5,
        invalid: 0,
    });
});
