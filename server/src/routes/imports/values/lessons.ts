import {
    formatWeekday,
    lessonNoSchema,
    parseInput,
    Refusal,
    SCHOOL_WEEKDAYS,
    timeSchema,
    type ClockTime,
} from '@zvono/contract';
import { buildTextKey } from './text';

const EKAVIAN_WEDNESDAY: [string, number] = ['sre', 3];
const WEEKDAY_BY_PREFIX = new Map([
    EKAVIAN_WEDNESDAY,
    ...SCHOOL_WEEKDAYS.flatMap((weekday) =>
        [
            String(weekday),
            formatWeekday(weekday, 'en', 'weekdayShort'),
            formatWeekday(weekday, 'sr-Latn', 'weekdayShort'),
        ].map((name): [string, number] => [buildTextKey(name), weekday]),
    ),
]);

/** Reads a day's name, its abbreviation, or its number with 1 for Monday. */
export function parseWeekday(text: string): number {
    const weekday = WEEKDAY_BY_PREFIX.get(buildTextKey(text).slice(0, 3));
    if (!weekday) throw new Refusal('weekday_out_of_range');
    return weekday;
}

/** Reads "3", "3.", "3.0" and "3. čas". */
export function parseLessonNo(text: string): number {
    const digits = /^(\d+)(?:[.,]0*)? ?\p{L}*$/u.exec(text)?.[1];
    return parseInput(lessonNoSchema, Number(digits));
}

/** Reads "8:00", "08.00", "08:00:00", "8:00h" and "1:30 PM". */
export function parseTime(text: string): ClockTime {
    const match = /^(\d{1,2})[:.,h](\d\d)(?::00)? ?(am|pm|h)?$/.exec(text.toLowerCase());
    if (!match) throw new Refusal('invalid_time');
    const [, hourText, minutes, suffix] = match;
    let hours = Number(hourText);
    if (suffix === 'am' && hours === 12) hours = 0;
    if (suffix === 'pm' && hours < 12) hours += 12;
    return parseInput(timeSchema, `${String(hours).padStart(2, '0')}:${minutes}`);
}
