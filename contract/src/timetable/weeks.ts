import { addDays, getWeekday, getWeekStart, type IsoDate } from '../core';
import { getLessonsOnDate } from './lessons';
import { SCHOOL_WEEKDAYS } from './schemas';
import type { Timetable } from './types';

export const SATURDAY = 6;

/** Monday to Friday of the week of `date`, and its Saturday if that has lessons. */
export function listWeekDates(timetable: Timetable, date: IsoDate): IsoDate[] {
    const monday = getWeekStart(date);
    return SCHOOL_WEEKDAYS.map((weekday) => addDays(monday, weekday - 1)).filter(
        (day) => getWeekday(day) < SATURDAY || getLessonsOnDate(timetable, day).length > 0,
    );
}

/** `date` itself or, on a weekend day without lessons, the following Monday. */
export function skipFreeWeekend(timetable: Timetable, date: IsoDate): IsoDate {
    return listWeekDates(timetable, date).includes(date) ? date : addDays(getWeekStart(date), 7);
}

/** The same weekday `weekCount` weeks later, or Friday when that is a Saturday without lessons. */
export function addSchoolWeeks(timetable: Timetable, date: IsoDate, weekCount: number): IsoDate {
    const targetDate = addDays(date, 7 * weekCount);
    const weekDates = listWeekDates(timetable, targetDate);
    return weekDates.includes(targetDate) ? targetDate : weekDates[weekDates.length - 1];
}
