import { addDays, getWeekday, getWeekStart, type IsoDate } from '../core';
import { findDayException, getLessonsOnDate } from '../timetable/lessons';
import type { Timetable } from '../timetable/types';

// The database enforces these in check_test_limits().
export const MAX_TESTS_PER_DAY = 2;
export const MAX_TESTS_PER_WEEK = 5;

const FRIDAY = 5;

type TestLoad = {
    dayCount: number;
    /** Monday to Sunday. */
    weekCount: number;
    /** True when one more test on this date would exceed a limit. */
    isFull: boolean;
};

/** `testDates` has one entry for each test of the class. */
export function getTestLoad(testDates: IsoDate[], date: IsoDate): TestLoad {
    const weekStart = getWeekStart(date);
    const weekEnd = addDays(weekStart, 6);
    const dayCount = testDates.filter((testDate) => testDate === date).length;
    const weekCount = testDates.filter(
        (testDate) => testDate >= weekStart && testDate <= weekEnd,
    ).length;
    return {
        dayCount,
        weekCount,
        isFull: dayCount >= MAX_TESTS_PER_DAY || weekCount >= MAX_TESTS_PER_WEEK,
    };
}

export function hasSubjectLesson(timetable: Timetable, subjectId: string, date: IsoDate): boolean {
    return getLessonsOnDate(timetable, date).some(
        (lesson) => lesson.subjectId === subjectId && !lesson.cancelled,
    );
}

function isSchoolDay(timetable: Timetable, date: IsoDate): boolean {
    const exception = findDayException(timetable, date);
    return exception ? exception.followsWeekday !== null : getWeekday(date) <= FRIDAY;
}

export type TestPlan = { timetable: Timetable; subjectId: string; testDates: IsoDate[] };

/**
 * The first date after `date` that is within both limits and has a lesson of the subject. If no
 * such lesson remains, the first school day within the limits.
 */
export function findNextFreeTestDate(
    { timetable, subjectId, testDates }: TestPlan,
    date: IsoDate,
): IsoDate | undefined {
    const endDate = timetable.year?.endDate ?? date;
    let firstSchoolDay: IsoDate | undefined;
    for (
        let candidate = addDays(date, 1);
        candidate <= endDate;
        candidate = addDays(candidate, 1)
    ) {
        if (getTestLoad(testDates, candidate).isFull) continue;
        if (hasSubjectLesson(timetable, subjectId, candidate)) return candidate;
        if (isSchoolDay(timetable, candidate)) firstSchoolDay ??= candidate;
    }
    return firstSchoolDay;
}
