import { addDays } from '@zvono/contract';
import { expect, test } from 'vitest';
import { createSchool, createStudent } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

const STUDENT = { fullName: 'Iva Đurić', birthDate: '2010-04-03', studentNo: '0042' };

test('a new student is enrolled from the start of the year', async () => {
    const { admin, classId, year } = await createSchool(backend);
    const created = await admin.post('/students', { ...STUDENT, classId });
    expect(created).toMatchObject({ status: 201, body: { ...STUDENT, classId, surname: 'Đurić' } });
    const { body } = await admin.get(`/students/${created.body.id}`);
    expect(body.enrolments).toMatchObject([{ startDate: year.startDate, endDate: null }]);
});

test('a student number is unique in its school', async () => {
    const { admin, classId } = await createSchool(backend);
    await admin.post('/students', { ...STUDENT, classId });
    expect((await admin.post('/students', { ...STUDENT, classId })).body.code).toBe(
        'student_no_taken',
    );
});

test('a date of birth in the future is refused', async () => {
    const { admin, classId, today } = await createSchool(backend);
    const response = await admin.post('/students', {
        ...STUDENT,
        classId,
        birthDate: addDays(today, 1),
    });
    expect(response.body.code).toBe('birth_date_in_future');
});

test('a class teacher cannot add, move or remove a student', async () => {
    const { classTeacher, classId, otherClassId, studentId } = await createSchool(backend);
    const responses = [
        await classTeacher.post('/students', { ...STUDENT, classId }),
        await classTeacher.patch(`/students/${studentId}`, { classId: otherClassId }),
        await classTeacher.post(`/students/${studentId}/leave`),
        await classTeacher.delete(`/students/${studentId}`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});

test('students are listed in Serbian alphabetical order across scripts', async () => {
    const { admin, otherClassId } = await createSchool(backend);
    const surnames = ['Cvijić', 'Čolić', 'Ћосић', 'Dukić', 'Džakula', 'Đurić', 'Lukić', 'Ljubić'];
    for (const surname of [...surnames].reverse())
        await createStudent(backend, otherClassId, `Ana ${surname}`);
    const { body } = await admin.get(`/students?classId=${otherClassId}`);
    expect(body.items.map(({ surname }) => surname)).toEqual(surnames);
});

test('the surname follows a changed name', async () => {
    const { admin, studentId } = await createSchool(backend);
    expect(
        (await admin.patch(`/students/${studentId}`, { fullName: 'Ana Kovačević' })).body.surname,
    ).toBe('Kovačević');
});

test('a move keeps the earlier enrolments', async () => {
    const { admin, studentId, otherClassId, today } = await createSchool(backend);
    await admin.patch(`/students/${studentId}`, { classId: otherClassId });
    expect((await admin.get(`/students/${studentId}`)).body.enrolments).toMatchObject([
        { className: 'II-4', startDate: today, endReason: null },
        { className: 'II-3', endDate: addDays(today, -1), endReason: 'moved' },
        { className: 'I-3', endReason: 'promoted' },
    ]);
});

test("a student cannot be moved into next year's class", async () => {
    const { admin, studentId } = await createSchool(backend);
    const year = await admin.post('/school-years', {
        label: 'Next',
        startDate: '2090-09-01',
        termSplit: '2091-01-25',
        endDate: '2091-08-31',
    });
    const nextClass = await admin.post('/classes', { yearId: year.body.id, name: 'III-3' });
    const response = await admin.patch(`/students/${studentId}`, { classId: nextClass.body.id });
    expect(response.body.code).toBe('student_in_other_year');
});

test('a class can be deleted once its students have moved out', async () => {
    const { admin, classId, otherClassId } = await createSchool(backend);
    const studentId = await createStudent(backend, otherClassId, 'Iva Lukić');
    expect((await admin.delete(`/classes/${otherClassId}`)).body.message).toContain('students');
    await admin.patch(`/students/${studentId}`, { classId });
    expect((await admin.delete(`/classes/${otherClassId}`)).status).toBe(204);
});

test('a student who has left is off the class list', async () => {
    const { admin, studentId, classId, classmateId } = await createSchool(backend);
    expect((await admin.post(`/students/${studentId}/leave`)).body.classId).toBeNull();
    expect((await admin.get(`/students?classId=${classId}`)).body.items).toMatchObject([
        { id: classmateId },
    ]);
});

test.each([
    [1, 'date_in_future'],
    [-101, 'leaving_before_enrolment'],
])('leaving %i days from today is refused as %s', async (dayOffset, code) => {
    const { admin, studentId, today } = await createSchool(backend);
    const response = await admin.post(`/students/${studentId}/leave`, {
        date: addDays(today, dayOffset),
    });
    expect(response.body.code).toBe(code);
});

test('a student who has left can be enrolled again', async () => {
    const { admin, studentId, classId } = await createSchool(backend);
    await admin.post(`/students/${studentId}/leave`);
    expect((await admin.patch(`/students/${studentId}`, { classId })).body.classId).toBe(classId);
});

test('a student without records can be deleted', async () => {
    const { admin, classId } = await createSchool(backend);
    const studentId = await createStudent(backend, classId, 'Iva Lukić');
    expect((await admin.delete(`/students/${studentId}`)).status).toBe(204);
});

test('the family keeps the grades of a student who moves and then leaves', async () => {
    const { admin, teacher, parent, studentId, subjectId, otherClassId, today } =
        await createSchool(backend);
    await teacher.post('/grades', { studentId, subjectId, value: 5, kind: 'oral', date: today });
    await admin.patch(`/students/${studentId}`, { classId: otherClassId });
    await admin.post(`/students/${studentId}/leave`);
    expect((await parent.get(`/grades?studentId=${studentId}`)).body.items).toMatchObject([
        { value: 5 },
    ]);
});

test('deleting a student with a grade says what is in the way', async () => {
    const { admin, teacher, classId, subjectId, today } = await createSchool(backend);
    const studentId = await createStudent(backend, classId, 'Iva Lukić');
    await teacher.post('/grades', { studentId, subjectId, value: 5, kind: 'oral', date: today });
    expect((await admin.delete(`/students/${studentId}`)).body.message).toContain('grades');
});
