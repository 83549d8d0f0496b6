import type { IsoDate } from '../core';
import type { SchoolYear } from './types';

export type Term = 1 | 2;
export type Period = Term | 'year';

export function getTerm(year: Pick<SchoolYear, 'termSplit'>, date: IsoDate): Term {
    return date < year.termSplit ? 1 : 2;
}

/** The earliest open year or, when all are over, the latest one. */
export function findCurrentYear(years: SchoolYear[]): SchoolYear | undefined {
    const oldestFirst = [...years].sort((first, second) =>
        first.startDate.localeCompare(second.startDate),
    );
    return oldestFirst.find((year) => year.isOpen) ?? oldestFirst.at(-1);
}
