import {
    addSchoolWeeks,
    findDayException,
    findLessonClashes,
    findNextLesson,
    findNextSchoolDay,
    findSlotClashes,
    getLessonsOnDate,
    getSchoolClock,
    getWeekRotation,
    isLessonRunning,
    listWeekDates,
    skipFreeWeekend,
    suggestPeriods,
} from '@zvono/contract';
import { describe, expect, test } from 'vitest';
import { buildEmptyTimetable, buildLessonChange, buildSlot } from '../support/timetableRows';

const MONDAY = '2026-11-09';
const SATURDAY = '2026-11-14';
const HOLIDAY = {
    id: 'holiday',
    name: 'Autumn break',
    startDate: '2026-11-02',
    endDate: '2026-11-13',
    followsWeekday: null,
};
const MAKE_UP_DAY = {
    id: 'make-up',
    name: 'Make-up',
    startDate: SATURDAY,
    endDate: SATURDAY,
    followsWeekday: 1,
};

/** One 08:00 lesson on Mondays in the school year 2026/27. */
function buildMondayTimetable(overrides = {}) {
    const year = { id: 'year', startDate: '2026-09-01', endDate: '2027-06-15' };
    return { ...buildEmptyTimetable(year), slots: [buildSlot()], ...overrides };
}

describe('lessons on a date', () => {
    test.each([
        ['2027-03-26', '2027-03-26T07:00:00Z'],
        ['2027-03-29', '2027-03-29T06:00:00Z'],
    ])(
        'an 08:00 lesson starts at 08:00 on %s, around the change to summer time',
        (date, startInstant) => {
            const timetable = buildMondayTimetable({
                slots: [buildSlot(), buildSlot({ weekday: 5 })],
            });
            const [lesson] = getLessonsOnDate(timetable, date);
            expect(lesson.start).toBe('08:00');
            expect(isLessonRunning(lesson, getSchoolClock('Europe/Sarajevo', startInstant))).toBe(
                true,
            );
        },
    );

    test.each(['2026-08-31', '2027-06-21'])('Monday %s, outside the year, has none', (date) => {
        expect(getLessonsOnDate(buildMondayTimetable(), date)).toEqual([]);
    });

    test('a holiday has none', () => {
        expect(getLessonsOnDate(buildMondayTimetable({ exceptions: [HOLIDAY] }), MONDAY)).toEqual(
            [],
        );
    });

    test('a feast inside a break gives the day its name', () => {
        const feast = { ...HOLIDAY, name: 'Feast', startDate: MONDAY, endDate: MONDAY };
        expect(
            findDayException(buildMondayTimetable({ exceptions: [HOLIDAY, feast] }), MONDAY).name,
        ).toBe('Feast');
    });

    test('a cancelled lesson is never running', () => {
        const timetable = buildMondayTimetable({
            changes: [buildLessonChange({ date: MONDAY, cancelled: true })],
        });
        const [lesson] = getLessonsOnDate(timetable, MONDAY);
        expect(isLessonRunning(lesson, { date: MONDAY, time: '08:10' })).toBe(false);
    });

    test('a lesson is no longer running at its end time', () => {
        const [lesson] = getLessonsOnDate(buildMondayTimetable(), MONDAY);
        expect(isLessonRunning(lesson, { date: MONDAY, time: '08:45' })).toBe(false);
    });

    test('a substitute has the lesson on the date of the change only', () => {
        const timetable = buildMondayTimetable({
            teacherId: 'substitute',
            changes: [buildLessonChange({ date: MONDAY, substituteId: 'substitute' })],
        });
        expect(getLessonsOnDate(timetable, MONDAY)).toHaveLength(1);
        expect(getLessonsOnDate(timetable, '2026-11-16')).toEqual([]);
    });
});

describe('weeks', () => {
    const timetable = buildMondayTimetable({ exceptions: [MAKE_UP_DAY] });

    test('a Saturday that follows Monday has Monday’s lessons', () => {
        expect(getLessonsOnDate(timetable, SATURDAY)).toMatchObject([
            { subjectName: 'Mathematics', date: SATURDAY },
        ]);
    });

    test('only the week of a make-up Saturday has six days', () => {
        const dayCounts = ['2026-11-02', MONDAY, '2026-11-16'].map(
            (date) => listWeekDates(timetable, date).length,
        );
        expect(dayCounts).toEqual([5, 6, 5]);
    });

    test.each([
        ['2026-11-07', MONDAY],
        ['2026-11-08', MONDAY],
        [SATURDAY, SATURDAY],
    ])('on %s the timetable opens at %s', (date, expectedDate) => {
        expect(skipFreeWeekend(timetable, date)).toBe(expectedDate);
    });

    test('the week before a make-up Saturday opens at its Friday', () => {
        expect(addSchoolWeeks(timetable, SATURDAY, -1)).toBe('2026-11-06');
    });

    test('shifts keep alternating from ISO week 53 to week 1', () => {
        expect(['2026-12-21', '2026-12-28', '2027-01-04'].map(getWeekRotation)).toEqual([
            'B',
            'A',
            'B',
        ]);
    });

    test('shifts keep alternating across the change to summer time', () => {
        expect(['2027-03-22', '2027-03-29', '2027-04-05'].map(getWeekRotation)).toEqual([
            'A',
            'B',
            'A',
        ]);
    });
});

describe('the next school day', () => {
    test('is after a holiday', () => {
        expect(
            findNextSchoolDay(buildMondayTimetable({ exceptions: [HOLIDAY] }), '2026-10-26'),
        ).toBe('2026-11-16');
    });

    test('is not a day whose lessons are all cancelled', () => {
        const timetable = buildMondayTimetable({
            changes: [buildLessonChange({ date: MONDAY, cancelled: true })],
        });
        expect(findNextSchoolDay(timetable, '2026-11-08')).toBe('2026-11-16');
    });

    test('before the year is its first day with lessons', () => {
        expect(findNextSchoolDay(buildMondayTimetable(), '2026-07-01')).toBe('2026-09-07');
    });

    test('does not exist after the year’s last lesson', () => {
        expect(findNextSchoolDay(buildMondayTimetable(), '2027-06-14')).toBeUndefined();
    });
});

test.each([
    ['08:30', MONDAY],
    ['09:00', '2026-11-16'],
])('at %s on Monday the next 08:00 Monday lesson is on %s', (time, expectedDate) => {
    const timetable = buildMondayTimetable({
        slots: [buildSlot(), buildSlot({ weekday: 2, subjectId: 'other-subject' })],
    });
    expect(findNextLesson(timetable, 'subject', { date: MONDAY, time })?.date).toBe(expectedDate);
});

describe('clashes', () => {
    const UNRELATED = {
        id: undefined,
        teacherId: 'other-teacher',
        room: '7',
        subjectId: 'other-subject',
    };
    const IN_OTHER_CLASS = { ...UNRELATED, classId: 'other-class' };

    test('a teacher in two classes at overlapping times is named', () => {
        const draft = buildSlot({
            ...IN_OTHER_CLASS,
            teacherId: 'teacher',
            lessonNo: 2,
            start: '08:30',
            end: '09:15',
        });
        expect(findSlotClashes(buildMondayTimetable(), draft)).toMatchObject([
            { kind: 'teacher', name: 'Marko Savić' },
        ]);
    });

    test('a room matches across scripts and letter case', () => {
        const timetable = buildMondayTimetable({ slots: [buildSlot({ room: 'Sala' })] });
        expect(
            findSlotClashes(timetable, buildSlot({ ...IN_OTHER_CLASS, room: 'сала ' })),
        ).toMatchObject([{ kind: 'room', name: 'Sala' }]);
    });

    test('slots without a teacher or a room do not clash', () => {
        const unassigned = { teacherId: null, teacherName: null, room: '' };
        const timetable = buildMondayTimetable({ slots: [buildSlot(unassigned)] });
        expect(findSlotClashes(timetable, buildSlot({ ...IN_OTHER_CLASS, ...unassigned }))).toEqual(
            [],
        );
    });

    test('a slot does not clash with its saved version', () => {
        expect(findSlotClashes(buildMondayTimetable(), buildSlot())).toEqual([]);
    });

    test('a lesson may start when another ends', () => {
        expect(
            findSlotClashes(
                buildMondayTimetable(),
                buildSlot({ id: undefined, lessonNo: 2, start: '08:45', end: '09:30' }),
            ),
        ).toEqual([]);
    });

    test('of two parallel groups, only the students in both are named', () => {
        const timetable = buildMondayTimetable({
            slots: [buildSlot({ wholeClass: false })],
            groupMembers: [
                { subjectId: 'subject', studentId: 'ana', studentName: 'Ana' },
                { subjectId: 'subject', studentId: 'luka', studentName: 'Luka' },
                { subjectId: 'other-subject', studentId: 'ana', studentName: 'Ana' },
            ],
        });
        expect(
            findSlotClashes(timetable, buildSlot({ ...UNRELATED, wholeClass: false })),
        ).toMatchObject([{ kind: 'student', name: 'Ana' }]);
    });

    test('individual lessons of different students do not clash', () => {
        const timetable = buildMondayTimetable({
            slots: [buildSlot({ studentId: 'ana', studentName: 'Ana' })],
        });
        expect(findSlotClashes(timetable, buildSlot({ ...UNRELATED, studentId: 'luka' }))).toEqual(
            [],
        );
    });

    test('an individual lesson clashes with the class’s afternoon week', () => {
        const timetable = buildMondayTimetable({
            slots: [buildSlot({ start: null, end: null })],
            bellSchedules: [
                { id: 'morning', periods: suggestPeriods('08:00', 1) },
                { id: 'afternoon', periods: suggestPeriods('13:30', 1) },
            ],
            shifts: [
                { classId: 'class', weekAScheduleId: 'morning', weekBScheduleId: 'afternoon' },
            ],
        });
        const draft = buildSlot({
            ...UNRELATED,
            studentId: 'ana',
            lessonNo: 7,
            start: '14:00',
            end: '14:45',
        });
        expect(findSlotClashes(timetable, draft)).toMatchObject([{ kind: 'student' }]);
    });

    test('a substitute whose own lesson is cancelled is free', () => {
        const timetable = buildMondayTimetable({
            slots: [buildSlot({ ...IN_OTHER_CLASS, id: 'covered' }), buildSlot()],
            changes: [buildLessonChange({ date: MONDAY, cancelled: true })],
        });
        const [coveredLesson] = getLessonsOnDate(timetable, MONDAY);
        expect(
            findLessonClashes(timetable, coveredLesson, { teacherId: 'teacher', room: '' }),
        ).toEqual([]);
    });
});
