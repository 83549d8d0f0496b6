import { convertToMinutes, type ClockTime } from '../core';
import type { LessonTimes } from './types';

const MINUTES_PER_DAY = 24 * 60;
const LESSON_MINUTES = 45;
const BREAK_MINUTES = 5;
const LONG_BREAK_MINUTES = 20;
const LESSON_NO_BEFORE_LONG_BREAK = 2;

/** Wraps around midnight. */
function addMinutes(time: ClockTime, minuteCount: number): ClockTime {
    const minutes = (convertToMinutes(time) + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return [Math.floor(minutes / 60), minutes % 60]
        .map((part) => String(part).padStart(2, '0'))
        .join(':');
}

export function countMinutesBetween(from: ClockTime, to: ClockTime): number {
    return convertToMinutes(to) - convertToMinutes(from);
}

export function movePeriod({ start, end }: LessonTimes, minuteCount: number): LessonTimes {
    return { start: addMinutes(start, minuteCount), end: addMinutes(end, minuteCount) };
}

/** A period as long as `previous`, after a break. */
export function suggestNextPeriod(
    previous: LessonTimes,
    breakMinutes = BREAK_MINUTES,
): LessonTimes {
    return movePeriod(previous, countMinutesBetween(previous.start, previous.end) + breakMinutes);
}

/** The customary day from `start`, as a starting point for a new bell schedule. */
export function suggestPeriods(start: ClockTime, periodCount: number): LessonTimes[] {
    const periods = [{ start, end: addMinutes(start, LESSON_MINUTES) }];
    while (periods.length < periodCount) {
        const breakMinutes =
            periods.length === LESSON_NO_BEFORE_LONG_BREAK ? LONG_BREAK_MINUTES : BREAK_MINUTES;
        periods.push(suggestNextPeriod(periods[periods.length - 1], breakMinutes));
    }
    return periods;
}
