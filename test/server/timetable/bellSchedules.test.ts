import { addDays, suggestPeriods } from '@zvono/contract';
import { expect, test } from 'vitest';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import {
    createBellSchedule,
    createSlot,
    fetchLessons,
    getNextWeekDate,
} from '../../support/timetable';

const backend = await startTestServer();

/** Monday's lesson 2 takes its times from the school's only bell schedule. */
async function createSchoolWithBells() {
    const school = await createSchool(backend);
    const morning = await createBellSchedule(school, 'Morning', '08:00');
    await createSlot(school, { lessonNo: 2, start: null, end: null });
    return { ...school, morning };
}

async function fetchLessonStart(school, date?) {
    const [lesson] = await fetchLessons(school.student, `studentId=${school.studentId}`, date);
    return lesson.start;
}

test('a class without a shift follows the oldest bell schedule', async () => {
    const school = await createSchoolWithBells();
    await createBellSchedule(school, 'Afternoon', '13:30');
    expect(await fetchLessonStart(school)).toBe('08:50');
});

test('editing a bell schedule moves the lessons that follow it', async () => {
    const school = await createSchoolWithBells();
    await school.admin.patch(`/bell-schedules/${school.morning.id}`, {
        periods: suggestPeriods('07:30', 6),
    });
    expect(await fetchLessonStart(school)).toBe('08:20');
});

test('a class with two schedules has each in one of two consecutive weeks', async () => {
    const school = await createSchoolWithBells();
    const afternoon = await createBellSchedule(school, 'Afternoon', '13:30');
    await school.admin.put(`/class-shifts/${school.classId}`, {
        weekAScheduleId: school.morning.id,
        weekBScheduleId: afternoon.id,
    });
    const monday = getNextWeekDate(1);
    const starts = [
        await fetchLessonStart(school, monday),
        await fetchLessonStart(school, addDays(monday, 7)),
    ];
    expect(starts.sort()).toEqual(['08:50', '14:20']);
});

test('a period that a lesson uses cannot be removed', async () => {
    const { admin, morning } = await createSchoolWithBells();
    const response = await admin.patch(`/bell-schedules/${morning.id}`, {
        periods: suggestPeriods('08:00', 1),
    });
    expect(response.body).toMatchObject({
        code: 'bell_period_missing',
        params: { className: 'II-3', lessonNo: 2 },
    });
});

test('a class cannot get a schedule that lacks one of its lessons', async () => {
    const school = await createSchoolWithBells();
    const shortSchedule = await createBellSchedule(school, 'Short', '13:30', 1);
    const response = await school.admin.put(`/class-shifts/${school.classId}`, {
        weekAScheduleId: school.morning.id,
        weekBScheduleId: shortSchedule.id,
    });
    expect(response.body.code).toBe('bell_period_missing');
});

test('a bell schedule that lessons follow cannot be deleted', async () => {
    const school = await createSchoolWithBells();
    await createBellSchedule(school, 'Afternoon', '13:30');
    expect((await school.admin.delete(`/bell-schedules/${school.morning.id}`)).body.code).toBe(
        'bell_schedule_in_use',
    );
});

test('an unused bell schedule can be deleted', async () => {
    const school = await createSchoolWithBells();
    const afternoon = await createBellSchedule(school, 'Afternoon', '13:30');
    expect((await school.admin.delete(`/bell-schedules/${afternoon.id}`)).status).toBe(204);
});

test('overlapping periods are refused at the later one', async () => {
    const { admin } = await createSchool(backend);
    const periods = [
        { start: '08:00', end: '08:45' },
        { start: '08:40', end: '09:25' },
    ];
    const response = await admin.post('/bell-schedules', { name: 'Morning', periods });
    expect(response.body).toMatchObject({ code: 'bell_periods_overlap', field: 'periods.1.start' });
});
