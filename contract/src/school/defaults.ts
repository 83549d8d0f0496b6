import dayjs from 'dayjs';
import { addDays, ISO_DATE_FORMAT, type IsoDate } from '../core';
import type { SchoolYearInput } from './schemas';

/** September to August. From July on it is the coming year. */
export function suggestFirstYear(today: IsoDate): SchoolYearInput {
    const startYear = Number(today.slice(0, 4)) - (today.slice(5) < '07-01' ? 1 : 0);
    return {
        label: `${startYear}/${String(startYear + 1).slice(2)}`,
        startDate: `${startYear}-09-01`,
        termSplit: `${startYear + 1}-01-20`,
        endDate: `${startYear + 1}-08-31`,
    };
}

/** "0142" gives "0143". */
function incrementDigits(digits: string): string {
    return String(Number(digits) + 1).padStart(digits.length, '0');
}

function addYear(date: IsoDate): IsoDate {
    return dayjs(date).add(1, 'year').format(ISO_DATE_FORMAT);
}

export function suggestNextYear(year: SchoolYearInput): SchoolYearInput {
    const anniversary = addYear(year.startDate);
    return {
        label: year.label.replace(/\d+/g, incrementDigits),
        startDate: anniversary > year.endDate ? anniversary : addDays(year.endDate, 1),
        termSplit: addYear(year.termSplit),
        endDate: addYear(year.endDate),
    };
}

/** The highest number plus one, with its prefix and leading zeros: "2025-0142" gives "2025-0143". */
export function suggestStudentNo(studentNumbers: string[]): string {
    const highest = studentNumbers
        .filter((studentNo) => /\d$/.test(studentNo))
        .reduce(
            (best, next) =>
                next.length > best.length || (next.length === best.length && next > best)
                    ? next
                    : best,
            '0',
        );
    return highest.replace(/\d{1,9}$/, incrementDigits);
}
