import { addDays } from '@zvono/contract';
import { describe, expect, test } from 'vitest';
import { createParent, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

async function createSchoolWithAbsence() {
    const school = await createSchool(backend);
    const { teacher, studentId, subjectId } = school;
    const date = addDays(school.today, -3);
    const absence = (await teacher.post('/absences', { studentId, subjectId, date, lessonNo: 3 }))
        .body;
    const input = {
        studentId,
        subject: 'Excuse',
        fromDate: date,
        toDate: date,
        lessonNos: [3],
        body: 'Dentist',
    };
    const sendExcuse = (fields = {}, user = school.parent) =>
        user.post('/excuses', { ...input, ...fields });
    return { ...school, date, absence, sendExcuse };
}

async function listExcuses(user, filter) {
    return (await user.get(`/excuses?${new URLSearchParams(filter)}`)).body.items;
}

test('an excuse is a message that names what it covers', async () => {
    const { sendExcuse, date } = await createSchoolWithAbsence();
    expect(await sendExcuse()).toMatchObject({
        status: 201,
        body: { body: 'Dentist', excuse: { fromDate: date, toDate: date, lessonNos: [3] } },
    });
});

test('the class teacher reads the note among the class’s excuses', async () => {
    const { sendExcuse, classTeacher, classId, studentId } = await createSchoolWithAbsence();
    await sendExcuse();
    expect(await listExcuses(classTeacher, { classId })).toMatchObject([
        { studentId, note: { body: 'Dentist' } },
    ]);
});

test('others who see the absence get the dates without the note', async () => {
    const { sendExcuse, student, teacher, admin, studentId, date } =
        await createSchoolWithAbsence();
    await sendExcuse();
    for (const user of [
        student,
        teacher,
        admin,
        await createParent(backend, studentId, 'Ivan Kovač'),
    ]) {
        expect(await listExcuses(user, { studentId })).toMatchObject([
            { fromDate: date, note: null },
        ]);
    }
});

test('sending an excuse leaves the absence pending', async () => {
    const { sendExcuse, parent, studentId } = await createSchoolWithAbsence();
    await sendExcuse();
    expect((await parent.get(`/absences?studentId=${studentId}`)).body.items).toMatchObject([
        { status: 'pending' },
    ]);
});

test('one clientId stores one excuse', async () => {
    const { sendExcuse, parent } = await createSchoolWithAbsence();
    const responses = await Promise.all([1, 2, 3].map(() => sendExcuse({ clientId: 'c-1' })));
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect((await parent.get('/conversations')).body.items).toMatchObject([{ isExcuse: true }]);
});

describe('an excuse is refused', () => {
    test.each(['student', 'otherParent', 'classTeacher', 'admin'])('from the %s', async (actor) => {
        const school = await createSchoolWithAbsence();
        expect(await school.sendExcuse({}, school[actor])).toMatchObject({
            status: 403,
            body: { code: 'excuse_needs_guardian' },
        });
    });

    test.each([
        [{ toDate: '2001-01-01' }, 'end_before_start'],
        [{ toDate: '2190-01-01' }, 'date_outside_year'],
        [{ lessonNos: [10] }, 'lesson_no_out_of_range'],
        [{ body: '' }, 'message_empty'],
    ])('with %j', async (fields, code) => {
        const { sendExcuse } = await createSchoolWithAbsence();
        expect(await sendExcuse(fields)).toMatchObject({ status: 422, body: { code } });
    });

    test('when the class has no class teacher', async () => {
        const { sendExcuse, admin, classId } = await createSchoolWithAbsence();
        await admin.patch(`/classes/${classId}`, { classTeacherId: null });
        expect((await sendExcuse()).body.code).toBe('excuse_needs_class_teacher');
    });
});

describe('a new class teacher', () => {
    async function listNotesOfNewClassTeacher({ admin, otherTeacher, classId }) {
        await admin.patch(`/classes/${classId}`, { classTeacherId: otherTeacher.staffId });
        return (await listExcuses(otherTeacher, { classId })).map(({ note }) => note?.body ?? null);
    }

    test('joins the thread of a pending excuse', async () => {
        const school = await createSchoolWithAbsence();
        await school.sendExcuse();
        expect(await listNotesOfNewClassTeacher(school)).toEqual(['Dentist']);
    });

    test('joins the thread of an excuse sent ahead of time', async () => {
        const school = await createSchoolWithAbsence();
        await school.sendExcuse({
            fromDate: addDays(school.today, 5),
            toDate: addDays(school.today, 7),
            lessonNos: null,
        });
        expect(await listNotesOfNewClassTeacher(school)).toEqual(['Dentist']);
    });

    test('does not join the thread of a decided excuse', async () => {
        const school = await createSchoolWithAbsence();
        await school.sendExcuse();
        await school.classTeacher.patch(`/absences/${school.absence.id}`, { status: 'excused' });
        expect(await listNotesOfNewClassTeacher(school)).toEqual([null]);
    });

    test('joins when the student moves to their class', async () => {
        const { sendExcuse, admin, otherTeacher, otherClassId, studentId } =
            await createSchoolWithAbsence();
        await sendExcuse();
        await admin.patch(`/students/${studentId}`, { classId: otherClassId });
        expect(await listExcuses(otherTeacher, { classId: otherClassId })).toMatchObject([
            { note: { body: 'Dentist' } },
        ]);
    });
});
