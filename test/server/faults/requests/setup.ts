import { randomUUID } from 'node:crypto';
import { addDays, getWeekday } from '@zvono/contract';
import { readRoster } from '../../imports/support';
import type { RequestTable } from './types';

const PERIOD = { start: '08:00', end: '08:45' };

function buildNextYear(today: string) {
    return {
        label: '2027/28',
        startDate: addDays(today, 265),
        termSplit: addDays(today, 415),
        endDate: addDays(today, 565),
    };
}

export const SETUP_REQUESTS: RequestTable = {
    'POST /school-years': ({ today }) => ({ input: buildNextYear(today) }),
    'POST /staff': () => ({ input: { fullName: 'Vesna Radić', role: 'teacher' } }),
    'POST /classes': ({ yearId }) => ({ input: { yearId, name: 'I-1' } }),
    'POST /subjects': ({ classId, studentId }) => ({
        input: { classId, name: 'Latin', wholeClass: false, studentIds: [studentId] },
    }),
    'POST /subjects/copy': ({ classId, otherClassId }) => ({
        input: { classId: otherClassId, sourceClassId: classId },
    }),
    'POST /students': ({ classId }) => ({
        input: { classId, fullName: 'Vuk Perić', birthDate: '2010-05-06', studentNo: randomUUID() },
    }),
    'POST /students/:id/leave': ({ studentId }) => ({ param: studentId }),
    'GET /imports/:kind/template': () => ({ param: 'students' }),
    'POST /imports/:kind': ({ yearId }) => ({
        param: 'students',
        input: { yearId, commit: true },
        file: readRoster('clean'),
    }),
    'POST /rollovers': ({ yearId, classId, studentId, today }) => ({
        input: {
            sourceYearId: yearId,
            year: buildNextYear(today),
            classes: [{ sourceClassId: classId, name: 'III-3' }],
            decisions: [{ studentId, outcome: 'promoted', className: 'III-3' }],
        },
    }),
    'GET /timetable': ({ classId }) => ({ input: { classId } }),
    'POST /timetable-slots': ({ classId, subjectId }) => ({
        input: { classId, subjectId, weekday: 1, lessonNo: 1, ...PERIOD },
    }),
    'POST /bell-schedules': () => ({ input: { name: 'Morning', periods: [PERIOD] } }),
    'PUT /class-shifts/:id': async ({ classId }, createRecord) => {
        const id = await createRecord('/bell-schedules');
        return { param: classId, input: { weekAScheduleId: id, weekBScheduleId: id } };
    },
    'POST /day-exceptions': ({ today }) => ({
        input: { name: 'Holiday', startDate: addDays(today, 30) },
    }),
    'POST /lesson-changes': async ({ today }, createRecord) => ({
        input: {
            slotId: await createRecord('/timetable-slots'),
            date: addDays(today, 8 - getWeekday(today)),
            room: '12',
        },
    }),
};
