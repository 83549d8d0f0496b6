import { addDays, type IsoDate } from '../core';
import type { SchoolYearInput } from './schemas';
import type { SchoolYear } from './types';

/** September to August: the year after the latest one, or else the one that `today` prepares or is in. */
export function suggestSchoolYear(years: SchoolYear[], today: IsoDate): SchoolYearInput {
    const latestEndDate = years
        .map(({ endDate }) => endDate)
        .sort()
        .at(-1);
    const currentStartYear = Number(today.slice(0, 4)) - (today.slice(5) < '07-01' ? 1 : 0);
    const startYear = Math.max(currentStartYear, Number(latestEndDate?.slice(0, 4) ?? 0));
    const september = `${startYear}-09-01`;
    return {
        label: `${startYear}/${String(startYear + 1).slice(2)}`,
        startDate:
            latestEndDate && latestEndDate >= september ? addDays(latestEndDate, 1) : september,
        termSplit: `${startYear + 1}-01-20`,
        endDate: `${startYear + 1}-08-31`,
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
    return highest.replace(/\d{1,9}$/, (digits) =>
        String(Number(digits) + 1).padStart(digits.length, '0'),
    );
}
