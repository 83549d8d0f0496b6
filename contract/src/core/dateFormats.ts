import dayjs from 'dayjs';
import type { DateSpan, IsoDate } from './dates';
import type { Language } from './language';
import { capitalizeText, convertToLatin } from './script';

// The Serbian locales bundled with dayjs are ekavian, so the ijekavian one is defined here.
const SERBIAN_LOCALE = 'sr-ijekavian';
dayjs.locale(
    {
        name: SERBIAN_LOCALE,
        weekStart: 1,
        weekdays: 'недјеља понедјељак уторак сриједа четвртак петак субота'.split(' '),
        weekdaysShort: 'нед пон уто сри чет пет суб'.split(' '),
        months: 'јануар фебруар март април мај јун јул август септембар октобар новембар децембар'.split(
            ' ',
        ),
        monthsShort: 'јан феб мар апр мај јун јул авг сеп окт нов дец'.split(' '),
        formats: {},
        relativeTime: {},
    },
    undefined,
    true,
);

const DATE_PATTERNS = {
    short: { en: 'D MMM', sr: 'D. MMM' },
    shortWithWeekday: { en: 'ddd D MMM', sr: 'ddd D. MMM' },
    long: { en: 'D MMMM YYYY', sr: 'D. MMMM YYYY.' },
    longWithWeekday: { en: 'dddd, D MMMM', sr: 'dddd, D. MMMM' },
    numeric: { en: 'DD.MM.YYYY', sr: 'DD.MM.YYYY.' },
    month: { en: 'MMMM', sr: 'MMMM' },
    monthShort: { en: 'MMM', sr: 'MMM' },
    monthWithYear: { en: 'MMMM YYYY', sr: 'MMMM YYYY.' },
    weekday: { en: 'dddd', sr: 'dddd' },
    weekdayShort: { en: 'ddd', sr: 'ddd' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Serbian day and month names are lower case; apply `capitalizeText` at the start of a line. */
export function formatDate(
    date: IsoDate | Date,
    language: Language,
    style: DateStyle = 'short',
): string {
    if (language === 'en') return dayjs(date).format(DATE_PATTERNS[style].en);
    const cyrillic = dayjs(date).locale(SERBIAN_LOCALE).format(DATE_PATTERNS[style].sr);
    return language === 'sr-Latn' ? convertToLatin(cyrillic) : cyrillic;
}

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(
    weekday: number,
    language: Language,
    style: 'weekday' | 'weekdayShort' = 'weekday',
): string {
    // 1 January 2024 was a Monday.
    return capitalizeText(formatDate(new Date(2024, 0, weekday), language, style));
}

/** "Mon 4 Jan – Fri 8 Jan", or one date when the two are equal. */
export function formatDateSpan(
    { startDate, endDate }: DateSpan,
    language: Language,
    style: DateStyle = 'shortWithWeekday',
): string {
    const dates = startDate === endDate ? [startDate] : [startDate, endDate];
    return dates.map((date) => formatDate(date, language, style)).join(' – ');
}
