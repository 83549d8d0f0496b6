import { randomUUID } from 'node:crypto';
import { addDays } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
    createAbsence,
    createMathsLesson,
    listAbsences,
    postAbsence,
} from '../../support/absences';
import { listNotifications } from '../../support/notifications';
import { createSchool, createStudent, type TestSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { queryRows } = backend.database;
let school: TestSchool;

beforeEach(async () => {
    school = await createSchool(backend);
});

function setStatus(user, id, status) {
    return user.patch(`/absences/${id}`, { status });
}

describeTableAccess(backend, 'absences', {
    createRow: async (accessSchool) => ({ id: await createAbsence(accessSchool) }),
    select: ['admin', 'classTeacher', 'teacher', 'parent', 'student'],
    insert: ['admin', 'classTeacher', 'teacher'],
    update: ['admin', 'classTeacher'],
    delete: ['admin', 'teacher'],
});

describe('recording', () => {
    test('an absence starts as pending, whatever status is sent', async () => {
        const response = await postAbsence(school, { status: 'excused' });
        expect(response).toMatchObject({
            status: 201,
            body: {
                status: 'pending',
                decidedBy: null,
                subjectName: 'Mathematics',
                date: school.today,
            },
        });
    });

    test.each([0, 10, 2.5, '3'])('lesson number %j is refused', async (lessonNo) => {
        expect((await postAbsence(school, { lessonNo })).body.code).toBe('lesson_no_out_of_range');
    });

    test.each([
        [1, 'date_in_future'],
        [-101, 'date_outside_year'],
    ])('a date %i days from today is refused with %s', async (dayOffset, code) => {
        const response = await postAbsence(school, { date: addDays(school.today, dayOffset) });
        expect(response).toMatchObject({ status: 422, body: { code } });
    });

    test('a student of another class is refused', async () => {
        const studentId = await createStudent(backend, school.otherClassId, 'Vuk Zec');
        expect((await postAbsence(school, { studentId })).body.code).toBe('student_not_on_roster');
    });

    test('an unknown subject is not found', async () => {
        expect((await postAbsence(school, { subjectId: randomUUID() })).status).toBe(404);
    });

    test('a second absence from one lesson is refused', async () => {
        await createAbsence(school);
        expect((await postAbsence(school)).body.code).toBe('absence_exists');
    });
});

describe('transitions', () => {
    test.each([
        ['classTeacher', 'pending', 'excused', undefined],
        ['classTeacher', 'pending', 'unexcused', undefined],
        ['classTeacher', 'excused', 'excused', undefined],
        ['classTeacher', 'excused', 'unexcused', 'absence_already_decided'],
        ['classTeacher', 'unexcused', 'pending', 'absence_revert_forbidden'],
        ['admin', 'pending', 'excused', 'absence_decision_forbidden'],
        ['admin', 'unexcused', 'excused', 'absence_decision_forbidden'],
        ['admin', 'unexcused', 'pending', undefined],
        ['teacher', 'pending', 'excused', 'forbidden'],
        ['parent', 'pending', 'excused', 'forbidden'],
        ['otherTeacher', 'pending', 'excused', 'not_found'],
    ])('%s, %s → %s: refusal %s', async (actor, from, to, expectedCode) => {
        const id = await createAbsence(school);
        await setStatus(school.classTeacher, id, from);

        expect((await setStatus(school[actor], id, to)).body.code).toBe(expectedCode);
        expect(await listAbsences(school)).toMatchObject([{ status: expectedCode ? from : to }]);
    });

    test('decidedBy is set by a decision and cleared by a revert', async () => {
        const id = await createAbsence(school);
        expect((await setStatus(school.classTeacher, id, 'excused')).body.decidedBy).toBe(
            school.classTeacher.staffId,
        );
        expect((await setStatus(school.admin, id, 'pending')).body.decidedBy).toBeNull();
    });

    test('a batch with one unknown id changes nothing', async () => {
        const ids = [await createAbsence(school), randomUUID()];
        expect(
            (await school.classTeacher.patch('/absences', { ids, status: 'excused' })).status,
        ).toBe(404);
        expect(await listAbsences(school)).toMatchObject([{ status: 'pending' }]);
    });

    test('a closed year accepts no decision and no withdrawal', async () => {
        const id = await createAbsence(school);
        await queryRows('update school_years set closed_at = now() where id = $1', [school.yearId]);
        expect((await setStatus(school.classTeacher, id, 'excused')).body.code).toBe('year_closed');
        expect((await school.teacher.delete(`/absences/${id}`)).body.code).toBe('year_closed');
    });

    test('a decided absence cannot be withdrawn', async () => {
        const id = await createAbsence(school);
        await setStatus(school.classTeacher, id, 'unexcused');
        expect((await school.teacher.delete(`/absences/${id}`)).body.code).toBe(
            'absence_already_decided',
        );
    });
});

describe('alerts', () => {
    test('a new absence alerts the parent', async () => {
        const id = await createAbsence(school);
        expect(await listNotifications(school.parent)).toMatchObject([
            {
                title: 'New absence',
                body: expect.stringContaining('Ana Kovač · Mathematics, lesson 3'),
                targetType: 'absence',
                targetId: id,
            },
        ]);
    });

    test('a week excused in one step raises one alert', async () => {
        const ids = await Promise.all(
            [0, 1, 2, 3, 4].map((days) =>
                createAbsence(school, { date: addDays(school.today, -days) }),
            ),
        );
        await school.classTeacher.patch('/absences', { ids, status: 'excused' });
        const alerts = (await listNotifications(school.parent)).filter(
            ({ title }) => title === 'Absence excused',
        );
        expect(alerts).toMatchObject([{ body: expect.stringContaining('5 lessons') }]);
    });

    test('withdrawing an absence removes its alert', async () => {
        await school.teacher.delete(`/absences/${await createAbsence(school)}`);
        expect(await listNotifications(school.parent)).toEqual([]);
    });
});

describe('later changes', () => {
    async function moveStudent() {
        const response = await school.admin.patch(`/students/${school.studentId}`, {
            classId: school.otherClassId,
        });
        expect(response.status).toBe(200);
    }

    test('deleting the slot and moving the student leave an absence as it was', async () => {
        const { slotId, date } = await createMathsLesson(backend, school);
        const { body: absence } = await postAbsence(school, { date });
        await queryRows('delete from timetable_slots where id = $1', [slotId]);
        await moveStudent();
        expect(
            (await school.parent.get(`/absences?studentId=${school.studentId}`)).body.items,
        ).toEqual([absence]);
    });

    test('the new class teacher sees and decides what is still pending', async () => {
        const { otherTeacher } = school;
        const id = await createAbsence(school);
        await moveStudent();
        const counts = await otherTeacher.get(
            `/pending-absence-counts?classTeacherId=${otherTeacher.staffId}`,
        );
        expect(counts.body.items).toMatchObject([{ className: 'II-4', pendingCount: 1 }]);
        expect((await setStatus(otherTeacher, id, 'excused')).status).toBe(200);
    });

    test('a corrected subject name shows on its absences', async () => {
        await createAbsence(school);
        await school.admin.patch(`/subjects/${school.subjectId}`, { name: 'Maths' });
        expect(await listAbsences(school)).toMatchObject([{ subjectName: 'Maths' }]);
    });

    test('a subject with absences cannot be deleted', async () => {
        await createAbsence(school);
        expect((await school.admin.delete(`/subjects/${school.subjectId}`)).body.message).toContain(
            'absences',
        );
    });
});

describe('totals', () => {
    async function listTotals(user, query = '') {
        return (await user.get(`/absence-totals?classId=${school.classId}${query}`)).body.items;
    }

    test('every student is listed, with counts for the chosen term', async () => {
        await queryRows('update school_years set term_split = $2 where id = $1', [
            school.yearId,
            school.today,
        ]);
        await createAbsence(school, { date: addDays(school.today, -1) });
        await setStatus(school.classTeacher, await createAbsence(school), 'unexcused');
        expect(await listTotals(school.classTeacher, '&term=2')).toMatchObject([
            { fullName: 'Luka Babić', excused: 0, unexcused: 0, pending: 0 },
            { fullName: 'Ana Kovač', excused: 0, unexcused: 1, pending: 0 },
        ]);
    });

    test('a parent gets no other child’s totals', async () => {
        await createAbsence(school);
        expect(await listTotals(school.otherParent)).toMatchObject([{ fullName: 'Luka Babić' }]);
    });
});
