import { findMeetingClashes, findNextMeeting, listMeetingsOnDate } from '@zvono/contract';
import { describe, expect, test } from 'vitest';

const TUESDAY = '2026-11-10';
const MEETING = { weekday: 2, start: '14:00', end: '15:00', room: 'Hall' };
const SLOT = {
    id: 'slot',
    classId: 'class',
    weekday: 2,
    lessonNo: 1,
    start: null,
    end: null,
    subjectName: 'Physics',
};

function buildActivity(membership = {}) {
    return {
        id: 'choir',
        name: 'Choir',
        meetings: [MEETING],
        memberships: [{ status: 'active', startDate: '2026-09-15', endDate: null, ...membership }],
    };
}

function buildTimetable(overrides = {}) {
    return {
        year: { id: 'year', startDate: '2026-09-01', endDate: '2027-08-31' },
        teacherId: null,
        slots: [SLOT],
        bellSchedules: [
            { id: 'afternoon', periods: [{ start: '13:30', end: '14:15' }] },
            { id: 'morning', periods: [{ start: '08:00', end: '08:45' }] },
        ],
        shifts: [{ classId: 'class', weekAScheduleId: 'afternoon', weekBScheduleId: 'afternoon' }],
        exceptions: [],
        changes: [],
        ...overrides,
    };
}

describe('listMeetingsOnDate', () => {
    test('lists a member’s meeting on its weekday', () => {
        expect(listMeetingsOnDate([buildActivity()], TUESDAY)).toMatchObject([
            { ...MEETING, name: 'Choir' },
        ]);
    });

    test.each([
        { status: 'requested', startDate: null },
        { startDate: '2026-11-11' },
        { status: 'finished', endDate: TUESDAY },
    ])('lists nothing for the membership %o', (membership) => {
        expect(listMeetingsOnDate([buildActivity(membership)], TUESDAY)).toEqual([]);
    });
});

describe('findNextMeeting', () => {
    test.each([
        ['14:59', TUESDAY],
        ['15:00', '2026-11-17'],
    ])('at %s on a meeting day is on %s', (time, expectedDate) => {
        expect(
            findNextMeeting([buildActivity()], buildTimetable(), { date: TUESDAY, time }).date,
        ).toBe(expectedDate);
    });

    test('skips days without school', () => {
        const timetable = buildTimetable({
            exceptions: [{ startDate: TUESDAY, endDate: '2026-11-20', followsWeekday: null }],
        });
        expect(
            findNextMeeting([buildActivity()], timetable, { date: TUESDAY, time: '08:00' }).date,
        ).toBe('2026-11-24');
    });

    test('finds nothing after the school year', () => {
        expect(
            findNextMeeting([buildActivity()], buildTimetable(), {
                date: '2027-09-01',
                time: '08:00',
            }),
        ).toBeUndefined();
    });
});

describe('findMeetingClashes', () => {
    test('names the overlapping lesson', () => {
        expect(findMeetingClashes([MEETING], buildTimetable())).toEqual([
            { meeting: MEETING, subjectNames: ['Physics'], isEveryWeek: true },
        ]);
    });

    test('ignores a lesson that ends as the meeting starts', () => {
        expect(findMeetingClashes([{ ...MEETING, start: '14:15' }], buildTimetable())).toEqual([]);
    });

    test('reports a clash in one of two alternating shifts', () => {
        const shifts = [
            { classId: 'class', weekAScheduleId: 'morning', weekBScheduleId: 'afternoon' },
        ];
        expect(findMeetingClashes([MEETING], buildTimetable({ shifts }))).toMatchObject([
            { isEveryWeek: false },
        ]);
    });

    test('reports a clash during a holiday', () => {
        const exceptions = [
            { startDate: '2026-09-01', endDate: '2027-01-31', followsWeekday: null },
        ];
        expect(findMeetingClashes([MEETING], buildTimetable({ exceptions }))).toHaveLength(1);
    });
});
