import { decodeTimetableReply } from '@zvono/contract';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { buildSchoolFiles } from '../../support/importFiles';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { listRowErrors, postImport, readRoster } from './support';

const backend = await startTestServer();

const HEADER = 'Odjeljenje;Dan;Čas;Predmet;Učionica;Početak;Kraj;Broj učenika';

async function createSchoolWithBells() {
    const school = await createSchool(backend);
    const periods = [
        { start: '08:00', end: '08:45' },
        { start: '08:50', end: '09:35' },
    ];
    await school.admin.post('/bell-schedules', { name: 'Morning', periods });
    await postImport(school, 'students', readRoster('clean'));
    await postImport(school, 'subjects', [
        'Class;Subject;Teacher;Group members',
        'II-3;History;Jelena Ilić',
        'II-4;History;Jelena Ilić',
        'II-3;Piano;Sanja Babić;0042',
        'II-3;Piano;Zoran Vuković;0043',
    ]);
    return school;
}

async function listSlots({ admin, classId }) {
    return decodeTimetableReply((await admin.get(`/timetable?classId=${classId}`)).body).slots;
}

test.each(['Srijeda', 'среда', 'WED', '3'])('%s is Wednesday', async (weekday) => {
    const school = await createSchoolWithBells();
    await postImport(school, 'timetable', [HEADER, `II-3;${weekday};2.;Mathematics;12`]);
    expect(await listSlots(school)).toMatchObject([
        { weekday: 3, lessonNo: 2, room: '12', start: null },
    ]);
});

test("time cells that equal the bell period are not stored as the lesson's own", async () => {
    const school = await createSchoolWithBells();
    const times = [530, 575].map((minutes) => ({ value: minutes / (24 * 60), format: 'h:mm' }));
    const workbook = await writeXlsxFile([
        HEADER.split(';'),
        ['II-3', 'Pon', 2, 'History', 7, ...times],
    ]).toBuffer();
    await postImport(school, 'timetable', workbook);
    expect(await listSlots(school)).toMatchObject([{ lessonNo: 2, start: null, end: null }]);
});

test("an individual lesson goes to its student's group", async () => {
    const school = await createSchoolWithBells();
    await postImport(school, 'timetable', [HEADER, 'II-3;Pon;9;Piano;;17.10;17:55;0043']);
    expect(await listSlots(school)).toMatchObject([
        { start: '17:10', studentName: 'Sara Čolić', teacherName: 'Zoran Vuković' },
    ]);
});

test('a second import replaces the lessons that it names and keeps the others', async () => {
    const school = await createSchoolWithBells();
    await postImport(school, 'timetable', [
        HEADER,
        'II-3;Pon;1;Mathematics',
        'II-3;Pon;2;Mathematics;4',
        'II-3;Uto;1;Mathematics',
    ]);
    await postImport(school, 'timetable', [
        HEADER,
        'II-3;Pon;1;History',
        'II-3;Pon;2;Mathematics;5',
    ]);
    expect(await listSlots(school)).toMatchObject([
        { subjectName: 'History' },
        { room: '5' },
        { weekday: 2 },
    ]);
});

test.each([
    ['II-3;Pon;1;History', 'C3 import_student_clash'],
    ['II-3;Pon;1;Mathematics', '3 import_row_repeated'],
    ['II-3;Nedjelja;1;History', 'B3 weekday_out_of_range'],
    ['II-3;Pon;10;History', 'C3 lesson_no_out_of_range'],
    ['II-3;Pon;3;History', 'C3 bell_period_missing'],
    ['II-3;Pon;2;Latin', 'D3 import_subject_unknown'],
    ['II-3;Pon;2;Piano', 'D3 import_subject_ambiguous'],
    ['II-3;Pon;2;History;;10:00;9:00', 'G3 end_before_start'],
    ['IV-9;Pon;2;History', 'A3 import_class_unknown'],
])('the row %s gives %s', async (row, expectedError) => {
    const response = await postImport(await createSchoolWithBells(), 'timetable', [
        HEADER,
        'II-3;Pon;1;Mathematics',
        row,
    ]);
    expect(listRowErrors(response)).toEqual([expectedError]);
});

test('a teacher in two classes at once is a warning', async () => {
    const { body } = await postImport(await createSchoolWithBells(), 'timetable', [
        HEADER,
        'II-3;Pon;1;History',
        'II-4;Pon;1;History',
    ]);
    expect(body.rows[1]).toMatchObject({
        status: 'new',
        warnings: [{ code: 'import_teacher_clash' }],
    });
});

test('importing a whole school raises no alerts', async () => {
    const school = await createSchool(backend);
    for (const [kind, csv] of Object.entries(buildSchoolFiles(300))) {
        expect((await postImport(school, kind, [csv])).status).toBe(201);
    }
    expect(
        await backend.database.queryRows('select id from notifications where school_id = $1', [
            school.schoolId,
        ]),
    ).toEqual([]);
});
