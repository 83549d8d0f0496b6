import {
    calendarEventFormSchema,
    convertClockToTimestamp,
    convertSpanToEventTimes,
    filterEntriesByDate,
    getSchoolClock,
    listCalendarEntries,
    parseInput,
} from '@zvono/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const TIME_ZONE = 'Europe/Sarajevo';
const FORM_VALUES = {
    title: 'Trip',
    allDay: false,
    multiDay: false,
    startDate: '2027-03-27',
    endDate: '2027-03-29',
    startTime: '08:00',
    endTime: '09:00',
};

test.each([
    ['2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
    ['2027-03-28', '03:30', '2027-03-28T01:30:00.000Z'],
    ['2026-10-25', '00:00', '2026-10-24T22:00:00.000Z'],
    ['2026-10-25', '08:00', '2026-10-25T07:00:00.000Z'],
])('%s %s at school is %s', (date, time, expectedTimestamp) => {
    expect(convertClockToTimestamp(TIME_ZONE, { date, time })).toBe(expectedTimestamp);
});

test('every school time survives conversion to a timestamp and back', () => {
    const instants = fc.date({
        min: new Date('2020-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
    });
    const timeZones = fc.constantFrom(TIME_ZONE, 'America/New_York', 'Pacific/Auckland');
    fc.assert(
        fc.property(timeZones, instants, (timeZone, instant) => {
            const clock = getSchoolClock(timeZone, instant);
            expect(getSchoolClock(timeZone, convertClockToTimestamp(timeZone, clock))).toEqual(
                clock,
            );
        }),
        { seed: 7 },
    );
});

test('an all-day event of several days covers its first and last day and no other', () => {
    const { span } = parseInput(calendarEventFormSchema, {
        ...FORM_VALUES,
        allDay: true,
        multiDay: true,
    });
    const events = [{ id: 'trip', ...convertSpanToEventTimes(span, TIME_ZONE) }];
    const entries = listCalendarEntries({ events, tests: [], exceptions: [] }, TIME_ZONE, 'en');
    const entryCounts = [26, 27, 28, 29, 30].map(
        (day) => filterEntriesByDate(entries, `2027-03-${day}`).length,
    );
    expect(entryCounts).toEqual([0, 1, 1, 1, 0]);
});

test('the form ignores the last day of a one-day event', () => {
    expect(parseInput(calendarEventFormSchema, FORM_VALUES).span.endDate).toBe(
        FORM_VALUES.startDate,
    );
});

test.each([
    [{ startTime: null }, 'startTime', 'required'],
    [{ endTime: '07:00' }, 'endTime', 'end_before_start'],
    [{ multiDay: true, endTime: null }, 'endTime', 'required'],
    [{ multiDay: true, endDate: '2027-03-26' }, 'endDate', 'end_before_start'],
])('the form refuses %j at %s with %s', (overrides, field, code) => {
    expect(() => parseInput(calendarEventFormSchema, { ...FORM_VALUES, ...overrides })).toThrow(
        expect.objectContaining({ field, code }),
    );
});
