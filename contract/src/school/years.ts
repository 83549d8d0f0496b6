import type { IsoDate } from '../core';
import type { SchoolYear } from './types';

export const TERMS = [1, 2] as const;
export type Term = (typeof TERMS)[number];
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
