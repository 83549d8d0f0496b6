import { addDays } from '@zvono/contract';
import { describe, expect, test } from 'vitest';
import { listNotifications } from '../../support/notifications';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { createAsAdmin, createSlot, fetchLessons, getNextWeekDate } from '../../support/timetable';

const backend = await startTestServer();
const MONDAY = getNextWeekDate(1);
const SATURDAY = getNextWeekDate(6);

async function createSchoolWithLesson() {
    const school = await createSchool(backend);
    const slot = await createSlot(school);
    return {
        ...school,
        slot,
        postChange: (change) =>
            school.admin.post('/lesson-changes', { slotId: slot.id, date: MONDAY, ...change }),
        fetchStudentLessons: (date = MONDAY) =>
            fetchLessons(school.student, `studentId=${school.studentId}`, date),
    };
}

describe('lesson changes', () => {
    test('a cancelled lesson stays in the timetable, marked', async () => {
        const school = await createSchoolWithLesson();
        await school.postChange({ cancelled: true });
        expect(await school.fetchStudentLessons()).toMatchObject([{ cancelled: true }]);
    });

    test('a substitute sees the lesson of a class that they do not teach', async () => {
        const { otherTeacher, postChange } = await createSchoolWithLesson();
        await postChange({ substituteId: otherTeacher.staffId });
        expect(await fetchLessons(otherTeacher, `teacherId=${otherTeacher.staffId}`)).toMatchObject(
            [{ className: 'II-3', subjectName: 'Mathematics', regularTeacherName: 'Marko Savić' }],
        );
    });

    test('a substitute does not receive the slot’s other changes', async () => {
        const { otherTeacher, postChange } = await createSchoolWithLesson();
        await postChange({ substituteId: otherTeacher.staffId });
        await postChange({ cancelled: true, date: addDays(MONDAY, 7) });
        const { body } = await otherTeacher.get(`/timetable?teacherId=${otherTeacher.staffId}`);
        expect(body.changes).toMatchObject([{ date: MONDAY }]);
    });

    test.each([
        [{}, 'lesson_change_invalid'],
        [{ cancelled: true, room: '7' }, 'lesson_change_invalid'],
        [{ cancelled: true, date: addDays(MONDAY, 1) }, 'lesson_not_on_date'],
        [{ cancelled: true, date: addDays(MONDAY, 700) }, 'date_outside_year'],
    ])('the change %j is refused with %s', async (change, code) => {
        const school = await createSchoolWithLesson();
        expect(await school.postChange(change)).toMatchObject({ status: 422, body: { code } });
    });

    test.each(['teacher', 'admin'])('the lesson’s %s cannot be its substitute', async (actor) => {
        const school = await createSchoolWithLesson();
        expect((await school.postChange({ substituteId: school[actor].staffId })).body.code).toBe(
            'substitute_not_eligible',
        );
    });

    test('a lesson has one change per date', async () => {
        const school = await createSchoolWithLesson();
        await school.postChange({ room: '7' });
        expect((await school.postChange({ cancelled: true })).body.code).toBe(
            'lesson_already_changed',
        );
    });

    test('a change does not carry over when its slot gets another subject', async () => {
        const school = await createSchoolWithLesson();
        await school.postChange({ cancelled: true });
        const subjectId = await backend.database.insertRow('subjects', {
            classId: school.classId,
            name: 'Latin',
        });
        await school.admin.patch(`/timetable-slots/${school.slot.id}`, { subjectId });
        expect(await school.fetchStudentLessons()).toMatchObject([
            { subjectName: 'Latin', cancelled: false },
        ]);
    });
});

describe('day exceptions', () => {
    test('a holiday has no lessons', async () => {
        const school = await createSchoolWithLesson();
        await createAsAdmin(school, '/day-exceptions', { name: 'School day', startDate: MONDAY });
        expect(await school.fetchStudentLessons()).toEqual([]);
    });

    test('a lesson of a make-up Saturday can be changed', async () => {
        const school = await createSchoolWithLesson();
        await createAsAdmin(school, '/day-exceptions', {
            name: 'Make-up',
            startDate: SATURDAY,
            followsWeekday: 1,
        });
        await school.postChange({ date: SATURDAY, room: '7' });
        expect(await school.fetchStudentLessons(SATURDAY)).toMatchObject([{ room: '7' }]);
    });

    test.each([
        [{ startDate: SATURDAY, endDate: MONDAY }, 'day_exception_dates_invalid'],
        [{ startDate: MONDAY, endDate: SATURDAY, followsWeekday: 1 }, 'make_up_day_invalid'],
        [{ startDate: getNextWeekDate(7), followsWeekday: 1 }, 'make_up_day_invalid'],
    ])('the exception %j is refused with %s', async (dates, code) => {
        const { admin } = await createSchool(backend);
        expect(await admin.post('/day-exceptions', { name: 'Exception', ...dates })).toMatchObject({
            status: 422,
            body: { code },
        });
    });

    test('a make-up day inside a holiday is refused with the holiday’s name', async () => {
        const { admin } = await createSchool(backend);
        await admin.post('/day-exceptions', {
            name: 'Winter break',
            startDate: MONDAY,
            endDate: SATURDAY,
        });
        const response = await admin.post('/day-exceptions', {
            name: 'Make-up',
            startDate: SATURDAY,
            followsWeekday: 1,
        });
        expect(response.body.message).toContain('Winter break');
    });
});

describe('alerts', () => {
    test('a cancellation alerts the family under news', async () => {
        const { parent, postChange } = await createSchoolWithLesson();
        await postChange({ cancelled: true });
        expect(await listNotifications(parent)).toMatchObject([
            {
                category: 'news',
                targetType: 'timetable_change',
                title: 'Lesson cancelled',
                body: expect.stringMatching(/Ana.*Mathematics/),
            },
        ]);
    });

    test('a change to an individual lesson does not alert other families', async () => {
        const { admin, slot, studentId, otherParent, postChange } = await createSchoolWithLesson();
        await admin.patch(`/timetable-slots/${slot.id}`, { studentId });
        await postChange({ cancelled: true });
        expect(await listNotifications(otherParent)).toEqual([]);
    });

    test('a substitution alerts the substitute', async () => {
        const { otherTeacher, postChange } = await createSchoolWithLesson();
        await postChange({ substituteId: otherTeacher.staffId });
        expect(await listNotifications(otherTeacher)).toMatchObject([
            { body: expect.stringContaining('II-3 · Mathematics') },
        ]);
    });

    test('a change to a past lesson raises no alert', async () => {
        const { parent, postChange } = await createSchoolWithLesson();
        const response = await postChange({ cancelled: true, date: addDays(MONDAY, -14) });
        expect(response.status).toBe(201);
        expect(await listNotifications(parent)).toEqual([]);
    });

    test('deleting a change removes its alert', async () => {
        const { admin, parent, postChange } = await createSchoolWithLesson();
        const { body: change } = await postChange({ cancelled: true });
        await admin.delete(`/lesson-changes/${change.id}`);
        expect(await listNotifications(parent)).toEqual([]);
    });

    test('a family that read a cancellation is told when it is withdrawn', async () => {
        const { admin, parent, postChange } = await createSchoolWithLesson();
        const { body: change } = await postChange({ cancelled: true });
        await backend.database.queryRows(
            'update notifications set read = true where target_id = $1',
            [change.id],
        );
        await admin.delete(`/lesson-changes/${change.id}`);
        expect(await listNotifications(parent)).toMatchObject([
            { title: 'Timetable change withdrawn', read: false },
        ]);
    });

    test('a holiday alerts the family with its name', async () => {
        const { admin, parent } = await createSchool(backend);
        await admin.post('/day-exceptions', { name: 'School day', startDate: MONDAY });
        expect(await listNotifications(parent)).toMatchObject([
            { title: 'No school', body: expect.stringContaining('School day') },
        ]);
    });

    test('a make-up day alerts teachers with the weekday that it follows', async () => {
        const { admin, teacher } = await createSchool(backend);
        await admin.post('/day-exceptions', {
            name: 'Make-up',
            startDate: SATURDAY,
            followsWeekday: 1,
        });
        expect(await listNotifications(teacher)).toMatchObject([
            { body: expect.stringContaining('Monday’s timetable') },
        ]);
    });
});
