import {
    getSchoolClock,
    type ClockTime,
    type IsoDate,
    type SchoolClock,
    type Timestamp,
} from '../core';
import type { CalendarEvent } from './events';

/** An event on the school's clock. An all-day event has no times. */
export type EventSpan = {
    startDate: IsoDate;
    endDate: IsoDate;
    startTime: ClockTime | null;
    endTime: ClockTime | null;
};

type EventTimes = Pick<CalendarEvent, 'start' | 'end' | 'allDay'>;

function parseAsUtc({ date, time }: SchoolClock): number {
    return Date.parse(`${date}T${time}:00Z`);
}

/** The instant at which clocks in `timeZone` show `clock`; the inverse of getSchoolClock. */
export function convertClockToTimestamp(timeZone: string, clock: SchoolClock): Timestamp {
    const getOffset = (instant: number): number =>
        parseAsUtc(getSchoolClock(timeZone, instant)) - instant;
    const wallTime = parseAsUtc(clock);
    // Near a daylight saving change, the offset at the estimate differs from that at wallTime.
    const estimate = wallTime - getOffset(wallTime);
    return new Date(wallTime - getOffset(estimate)).toISOString();
}

export function getEventSpan(event: EventTimes, timeZone: string): EventSpan {
    const start = getSchoolClock(timeZone, event.start);
    const end = event.end ? getSchoolClock(timeZone, event.end) : null;
    return {
        startDate: start.date,
        endDate: end?.date ?? start.date,
        startTime: event.allDay ? null : start.time,
        endTime: event.allDay || !end ? null : end.time,
    };
}

/** The inverse of getEventSpan. */
export function convertSpanToEventTimes(span: EventSpan, timeZone: string): EventTimes {
    const allDay = span.startTime === null;
    const convertClock = (date: IsoDate, time: ClockTime | null): Timestamp =>
        convertClockToTimestamp(timeZone, { date, time: time ?? '00:00' });
    return {
        allDay,
        start: convertClock(span.startDate, span.startTime),
        end: allDay || span.endTime ? convertClock(span.endDate, span.endTime) : null,
    };
}
