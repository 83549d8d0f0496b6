import {
    addDays,
    decodeTimetableReply,
    getLessonsOnDate,
    getWeekStart,
    suggestPeriods,
} from '@zvono/contract';
import type { Backend } from './database';
import { getToday, type TestSchool, type TestUser } from './school';

/** A date in next week, which is always in the future and within the test school's year. */
export function getNextWeekDate(weekday: number) {
    return addDays(getWeekStart(getToday()), 6 + weekday);
}

/** Mathematics as Monday's lesson 1, with only the fields of the API's base model. */
export function buildSlotInput({ classId, subjectId }: TestSchool, overrides = {}) {
    return {
        classId,
        subjectId,
        weekday: 1,
        lessonNo: 1,
        start: '08:00',
        end: '08:45',
        room: '12',
        ...overrides,
    };
}

export async function createAsAdmin(school: TestSchool, path: string, body: unknown) {
    const response = await school.admin.post(path, body);
    if (response.status !== 201)
        throw new Error(`POST ${path} returned ${JSON.stringify(response.body)}`);
    return response.body;
}

export function createSlot(school: TestSchool, overrides = {}) {
    return createAsAdmin(school, '/timetable-slots', buildSlotInput(school, overrides));
}

export function createBellSchedule(
    school: TestSchool,
    name: string,
    start: string,
    periodCount = 6,
) {
    return createAsAdmin(school, '/bell-schedules', {
        name,
        periods: suggestPeriods(start, periodCount),
    });
}

export async function createGroupSubject(
    { database }: Backend,
    { classId }: TestSchool,
    name: string,
    studentIds: string[],
    teacherId?: string,
) {
    const subjectId = await database.insertRow('subjects', {
        classId,
        name,
        teacherId,
        wholeClass: false,
    });
    await database.queryRows(
        'insert into subject_students (subject_id, student_id) select $1, unnest($2::uuid[])',
        [subjectId, studentIds],
    );
    return subjectId;
}

/** `filter` is a query string such as `studentId=…`. */
export async function fetchLessons(user: TestUser, filter: string, date = getNextWeekDate(1)) {
    const { body } = await user.get(`/timetable?${filter}`);
    return getLessonsOnDate(decodeTimetableReply(body), date);
}
