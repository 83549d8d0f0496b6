import type { PersonName } from '../core';
import {
    calculateAverage,
    calculateCompletedSuccess,
    calculateOverallAverage,
    isFailingAverage,
    type Hundredths,
    type OverallSuccess,
} from './averages';
import { MIN_GRADE } from './types';

/** A class's grades for term 1 or for the year. Both records of a student are by subject key. */
export type ClassGrades = {
    className: string;
    subjects: { key: string; name: string }[];
    students: (PersonName & {
        id: string;
        gradeValues: Record<string, number[]>;
        finalValues: Record<string, number>;
    })[];
};

export type ClassOverviewCell = {
    subjectName: string;
    average: Hundredths | null;
    finalValue: number | null;
    /** By the final grade once it is set, and by the average until then. */
    isFailing: boolean;
};

export type ClassOverviewRow = PersonName & {
    id: string;
    /** In the order of `ClassGrades.subjects`. */
    cells: ClassOverviewCell[];
    overallAverage: Hundredths | null;
    success: OverallSuccess | null;
    failingSubjectNames: string[];
};

export function buildClassOverview({ subjects, students }: ClassGrades): ClassOverviewRow[] {
    return students.map(({ gradeValues, finalValues, ...student }) => {
        // Keys come from subject names, so they must not be looked up on an object's prototype.
        const gradeValuesByKey = new Map(Object.entries(gradeValues));
        const finalValueByKey = new Map(Object.entries(finalValues));
        const cells = subjects.map(({ key, name }) => {
            const average = calculateAverage(gradeValuesByKey.get(key) ?? []);
            const finalValue = finalValueByKey.get(key) ?? null;
            const isFailing = finalValue ? finalValue === MIN_GRADE : isFailingAverage(average);
            return { subjectName: name, average, finalValue, isFailing };
        });
        return {
            ...student,
            cells,
            overallAverage: calculateOverallAverage(cells.map(({ average }) => average)),
            success: calculateCompletedSuccess(cells),
            failingSubjectNames: cells
                .filter(({ isFailing }) => isFailing)
                .map(({ subjectName }) => subjectName),
        };
    });
}
