import { findNextFreeTestDate, getTestLoad, splitTestsByDate } from '@zvono/contract';
import { expect, test } from 'vitest';

const MONDAY = '2026-11-16';
const THURSDAY_SLOT = {
    id: 'slot',
    subjectId: 'maths',
    weekday: 4,
    lessonNo: 1,
    start: '08:00',
    end: '08:45',
};

function buildPlan(timetableFields, testDates = []) {
    const year = { id: 'year', startDate: '2026-09-01', endDate: '2027-06-15' };
    const timetable = {
        year,
        slots: [],
        bellSchedules: [],
        shifts: [],
        exceptions: [],
        changes: [],
        ...timetableFields,
    };
    return { timetable, subjectId: 'maths', testDates };
}

test("today's test is upcoming, and past tests are newest first", () => {
    const tests = ['2026-11-20', '2026-11-02', MONDAY, '2026-11-13'].map((date) => ({ date }));
    expect(splitTestsByDate(tests, MONDAY)).toEqual({
        upcoming: [{ date: MONDAY }, { date: '2026-11-20' }],
        past: [{ date: '2026-11-13' }, { date: '2026-11-02' }],
    });
});

test('a week counts from Monday to Sunday', () => {
    const testDates = ['2026-11-15', MONDAY, '2026-11-22', '2026-11-23'];
    expect(getTestLoad(testDates, MONDAY)).toEqual({ dayCount: 1, weekCount: 2, isFull: false });
});

test("the next free date is the subject's next lesson day", () => {
    expect(findNextFreeTestDate(buildPlan({ slots: [THURSDAY_SLOT] }), MONDAY)).toBe('2026-11-19');
});

test('the next free date skips a full lesson day', () => {
    const plan = buildPlan({ slots: [THURSDAY_SLOT] }, ['2026-11-19', '2026-11-19']);
    expect(findNextFreeTestDate(plan, MONDAY)).toBe('2026-11-26');
});

test('the next free date skips a cancelled lesson', () => {
    const changes = [{ slotId: 'slot', date: '2026-11-19', cancelled: true }];
    expect(findNextFreeTestDate(buildPlan({ slots: [THURSDAY_SLOT], changes }), MONDAY)).toBe(
        '2026-11-26',
    );
});

test('without lessons, the next free date skips the weekend', () => {
    expect(findNextFreeTestDate(buildPlan({}), '2026-11-13')).toBe(MONDAY);
});

test('a Saturday that follows a weekday is a school day', () => {
    const exceptions = [{ startDate: '2026-11-14', endDate: '2026-11-14', followsWeekday: 1 }];
    expect(findNextFreeTestDate(buildPlan({ exceptions }), '2026-11-13')).toBe('2026-11-14');
});
