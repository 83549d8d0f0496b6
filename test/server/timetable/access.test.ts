import { expect, test } from 'vitest';
import { createEmptySchool, createSchool, createStaffUser } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess, SCHOOL_MEMBERS } from '../../support/tableAccess';
import {
    createAsAdmin,
    createBellSchedule,
    createSlot,
    getNextWeekDate,
} from '../../support/timetable';

const backend = await startTestServer();

const ADMIN_WRITES = { insert: ['admin'], update: ['admin'], delete: ['admin'] };
const CLASS_STAFF = ['admin', 'classTeacher', 'teacher'];

describeTableAccess(backend, 'timetable_slots', {
    createRow: async (school) => ({ id: (await createSlot(school)).id }),
    select: [...CLASS_STAFF, 'parent', 'student', 'otherParent'],
    ...ADMIN_WRITES,
});
describeTableAccess(backend, 'bell_schedules', {
    createRow: async (school) => ({
        id: (await createBellSchedule(school, 'Morning', '08:00')).id,
    }),
    select: SCHOOL_MEMBERS,
    ...ADMIN_WRITES,
});
describeTableAccess(backend, 'class_shifts', {
    async createRow(school) {
        const { id } = await createBellSchedule(school, 'Morning', '08:00');
        await school.admin.put(`/class-shifts/${school.classId}`, {
            weekAScheduleId: id,
            weekBScheduleId: id,
        });
        return { class_id: school.classId };
    },
    select: SCHOOL_MEMBERS,
    insert: ['admin'],
    update: ['admin'],
});
describeTableAccess(backend, 'day_exceptions', {
    async createRow(school) {
        const { id } = await createAsAdmin(school, '/day-exceptions', {
            name: 'Holiday',
            startDate: school.today,
        });
        return { id };
    },
    select: SCHOOL_MEMBERS,
    ...ADMIN_WRITES,
});
describeTableAccess(backend, 'lesson_changes', {
    async createRow(school) {
        const individualSlot = await createSlot(school, { studentId: school.studentId });
        const { id } = await createAsAdmin(school, '/lesson-changes', {
            slotId: individualSlot.id,
            date: getNextWeekDate(1),
            substituteId: school.otherTeacher.staffId,
        });
        return { id };
    },
    select: [...CLASS_STAFF, 'otherTeacher', 'parent', 'student'],
    ...ADMIN_WRITES,
});

test.each([
    ['studentId', [...CLASS_STAFF, 'parent', 'student']],
    ['teacherId', ['admin', 'teacher']],
    ['classId', CLASS_STAFF],
    ['yearId', ['admin']],
])('GET /timetable by %s answers only %j', async (filterName, expectedReaders) => {
    const school = await createSchool(backend);
    const id = { ...school, teacherId: school.teacher.staffId }[filterName];
    for (const actor of [...SCHOOL_MEMBERS, 'foreignAdmin']) {
        const { status } = await school[actor].get(`/timetable?${filterName}=${id}`);
        expect(status, actor).toBe(expectedReaders.includes(actor) ? 200 : 404);
    }
});

test('GET /timetable without a filter is refused', async () => {
    const { admin } = await createEmptySchool(backend);
    expect((await admin.get('/timetable')).status).toBe(422);
});

test('a teacher of a school without years has an empty timetable', async () => {
    const { schoolId } = await createEmptySchool(backend);
    const teacher = await createStaffUser(backend, schoolId, 'teacher', 'Marko Savić');
    expect((await teacher.get(`/timetable?teacherId=${teacher.staffId}`)).body).toMatchObject({
        year: null,
        slots: { id: [] },
    });
});
