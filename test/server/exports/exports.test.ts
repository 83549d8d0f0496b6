import readXlsxFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import {
    addGrade,
    addGrades,
    addSubject,
    buildFinalGradesBody,
    insertManyGrades,
} from '../../support/grades';
import { createSchool, createStudent } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

/** The rows of each worksheet, by its name. */
async function downloadSheets(user, path: string, language = 'en') {
    const { body } = await user.get(`/exports/${path}`, { 'Accept-Language': language });
    const sheets = await readXlsxFile(body);
    return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

test('a name that starts with "=" stays text', async () => {
    const { admin, yearId, otherClassId } = await createSchool(backend);
    await createStudent(backend, otherClassId, '=1+1');

    const sheets = await downloadSheets(admin, `students?yearId=${yearId}&classId=${otherClassId}`);

    expect(sheets.Students.slice(1)).toEqual([
        ['II-4', expect.any(String), '=1+1', new Date('2010-03-04'), 'General programme'],
    ]);
});

test("an earlier year lists that year's classes", async () => {
    const { admin, previousYearId } = await createSchool(backend);

    const sheets = await downloadSheets(admin, `students?yearId=${previousYearId}`);

    expect(sheets.Students.map(([className]) => className)).toEqual(['Class', 'I-3']);
});

test("grades are worded in the reader's language", async () => {
    const school = await createSchool(backend);
    await addGrade(school, { note: 'Razlomci' });

    const sheets = await downloadSheets(school.admin, `grades?yearId=${school.yearId}`, 'sr-Cyrl');

    expect(sheets['Оцјене'].map((row) => row.slice(3))).toEqual([
        ['Предмет', 'Оцјена', 'Датум', 'Полугодиште', 'Врста', 'Наставник', 'Биљешка'],
        ['Mathematics', 4, new Date(school.today), 1, 'Усмени', 'Marko Savić', 'Razlomci'],
    ]);
});

test('a large export, which a worker process writes, has every row', async () => {
    const school = await createSchool(backend);
    await insertManyGrades(backend, school, 1000);

    const sheets = await downloadSheets(school.admin, `grades?yearId=${school.yearId}`);

    expect(sheets.Grades).toHaveLength(1001);
});

test('absences have their lesson, subject and status', async () => {
    const { admin, teacher, yearId, subjectId, studentId, today } = await createSchool(backend);
    await teacher.post('/absences', { studentId, subjectId, date: today, lessonNo: 3 });

    const sheets = await downloadSheets(admin, `absences?yearId=${yearId}`);

    expect(sheets.Absences[1].slice(-3)).toEqual([3, 'Mathematics', 'Pending']);
});

test.each([
    ['classTeacher', 403],
    ['parent', 403],
    ['foreignAdmin', 404],
])("%s is refused a year's export with %i", async (actor, expectedStatus) => {
    const school = await createSchool(backend);

    const response = await school[actor].get(`/exports/grades?yearId=${school.yearId}`);

    expect(response.status).toBe(expectedStatus);
});

test("the class teacher's overview holds averages and final grades", async () => {
    const school = await createSchool(backend);
    await addGrades(school, [5, 4, 4]);
    await addGrades(school, [1], { subjectId: await addSubject(backend, school, 'Art') });
    await school.teacher.put('/final-grades', buildFinalGradesBody(school, 5));

    const sheets = await downloadSheets(
        school.classTeacher,
        `class-overview?classId=${school.classId}&period=term1`,
    );

    expect(sheets.Averages[2]).toEqual(['Kovač Ana', 1, 4.33, 2.67, 'Art']);
    expect(sheets['Final grades'][2]).toEqual(['Kovač Ana', null, 5, null, null]);
});
