import { addDays, getWeekStart, type IsoDate } from '../core';

// The database enforces these in check_test_limits().
export const MAX_TESTS_PER_DAY = 2;
export const MAX_TESTS_PER_WEEK = 5;

export type TestLoad = {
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
