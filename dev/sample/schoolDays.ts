import { addDays, getWeekday, type IsoDate } from '@zvono/contract';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** The latest date, up to `date`, that falls on one of `weekdays`. */
export function getLatestSchoolDay(date: IsoDate, weekdays = MONDAY_TO_FRIDAY): IsoDate {
    const dayOffsets = weekdays.map((weekday) => (getWeekday(date) - weekday + 7) % 7);
    return addDays(date, -Math.min(...dayOffsets));
}
