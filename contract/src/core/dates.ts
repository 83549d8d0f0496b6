import dayjs from 'dayjs';

/** A calendar date as `YYYY-MM-DD`. Such strings compare correctly with `<` and `>`. */
export type IsoDate = string;
/** A wall-clock time as `HH:mm`. */
export type ClockTime = string;
/** An instant in ISO 8601 with an offset. */
export type Timestamp = string;
/** Both dates are inclusive. */
export type DateSpan = { startDate: IsoDate; endDate: IsoDate };
export type SchoolClock = { date: IsoDate; time: ClockTime };

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
/** Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const clockFormatters = new Map<string, Intl.DateTimeFormat>();

function getClockFormatter(timeZone: string): Intl.DateTimeFormat {
    const formatter =
        clockFormatters.get(timeZone) ??
        new Intl.DateTimeFormat('en-GB', {
            timeZone,
            year: 'numeric',
            month: '2-digit',
            day: '2-digit',
            hour: '2-digit',
            minute: '2-digit',
            hourCycle: 'h23',
        });
    clockFormatters.set(timeZone, formatter);
    return formatter;
}

/** The date and time in `timeZone` at `instant`. Uses Intl because dayjs.tz() fails on Hermes. */
export function getSchoolClock(timeZone: string, instant: Date | Timestamp | number): SchoolClock {
    const formatted = getClockFormatter(timeZone).format(new Date(instant));
    const [day, month, year, hour, minute] = formatted.split(/\D+/);
    return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
    return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
    return dayjs(to).diff(from, 'day');
}

/** 1 for Monday to 7 for Sunday. */
export function getWeekday(date: IsoDate): number {
    return dayjs(date).day() || 7;
}

export function getWeekStart(date: IsoDate): IsoDate {
    return addDays(date, 1 - getWeekday(date));
}

export function getMonthStart(date: IsoDate): IsoDate {
    return `${date.slice(0, 7)}-01`;
}

export function isSameCalendarYear(first: IsoDate, second: IsoDate): boolean {
    return first.slice(0, 4) === second.slice(0, 4);
}

export function isDateInSpan(date: IsoDate, { startDate, endDate }: DateSpan): boolean {
    return startDate <= date && date <= endDate;
}

export function convertToMinutes(time: ClockTime): number {
    const [hours, minutes] = time.split(':').map(Number);
    return hours * 60 + minutes;
}
