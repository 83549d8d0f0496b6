import { addDays, getWeekday } from '@zvono/contract';
import type { Backend } from './database';
import type { TestSchool } from './school';

/** The maths teacher marks Ana absent, by default from today's lesson 3. */
export function postAbsence(school: TestSchool, overrides = {}, user = school.teacher) {
    const { studentId, subjectId, today } = school;
    return user.post('/absences', { studentId, subjectId, date: today, lessonNo: 3, ...overrides });
}

export async function createAbsence(school: TestSchool, overrides = {}): Promise<string> {
    const { status, body } = await postAbsence(school, overrides);
    if (status !== 201) throw new Error(`POST /absences responded with ${status}: ${body.code}`);
    return body.id;
}

export async function listAbsences({ admin, classId }: TestSchool) {
    return (await admin.get(`/absences?classId=${classId}`)).body.items;
}

/** Puts maths at 10:00–10:45 as lesson 3 of the latest day that is not a Sunday. */
export async function createMathsLesson(
    { database }: Backend,
    { classId, subjectId, today }: TestSchool,
    overrides = {},
) {
    const date = getWeekday(today) === 7 ? addDays(today, -1) : today;
    const slotId = await database.insertRow('timetable_slots', {
        classId,
        subjectId,
        weekday: getWeekday(date),
        lessonNo: 3,
        startTime: '10:00',
        endTime: '10:45',
        ...overrides,
    });
    return { slotId, date };
}
