import { compareNames, getMonthStart, groupBy, sumBy } from '../core';
import type { Absence, AbsenceTotals, ClassPendingCount } from './types';

export type AbsenceGroup = { key: string; absences: Absence[] };

export function countAbsences(absences: readonly Pick<Absence, 'status'>[]): AbsenceTotals {
    const totals = { excused: 0, unexcused: 0, pending: 0 };
    for (const { status } of absences) totals[status] += 1;
    return totals;
}

export function sumAbsenceTotals({ excused, unexcused, pending }: AbsenceTotals): number {
    return excused + unexcused + pending;
}

export function sumPendingCounts(counts: ClassPendingCount[]): number {
    return sumBy(counts, ({ pendingCount }) => pendingCount);
}

function groupAbsences(absences: Absence[], getKey: (absence: Absence) => string): AbsenceGroup[] {
    return [...groupBy(absences, getKey)].map(([key, group]) => ({ key, absences: group }));
}

/** Keyed by date, latest first; each day is in lesson order. */
export function groupAbsencesByDate(absences: Absence[]): AbsenceGroup[] {
    const sorted = [...absences].sort(
        (first, second) =>
            second.date.localeCompare(first.date) || first.lessonNo - second.lessonNo,
    );
    return groupAbsences(sorted, (absence) => absence.date);
}

/** Keyed by the first day of the month, earliest first. */
export function groupAbsencesByMonth(absences: Absence[]): AbsenceGroup[] {
    return groupAbsences(absences, ({ date }) => getMonthStart(date)).sort((first, second) =>
        first.key.localeCompare(second.key),
    );
}

/** Keyed by name, so that a subject counts once after a change of class. Most missed first. */
export function groupAbsencesBySubject(absences: Absence[]): AbsenceGroup[] {
    return groupAbsences(absences, (absence) => absence.subjectName).sort(
        (first, second) =>
            second.absences.length - first.absences.length || compareNames(first.key, second.key),
    );
}
