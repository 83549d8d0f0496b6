import type { Language } from '../core';
import { MAX_GRADE, MIN_GRADE } from './types';

/** An average as an integer: 433 is 4.33. Floating point would round 4.225 down. */
export type Hundredths = number;

export type OverallSuccess = { average: Hundredths; grade: number };

/** `gradeCount` more top grades give `average`, which suggests `finalGrade`. */
type GradeTarget = { gradeCount: number; average: Hundredths; finalGrade: number };

/** The mean of integers, rounded half up to an integer. Null for an empty list. */
function calculateRoundedMean(integers: readonly number[]): number | null {
    if (integers.length === 0) return null;
    const sum = integers.reduce((total, integer) => total + integer, 0);
    return Math.floor((2 * sum + integers.length) / (2 * integers.length));
}

export function calculateAverage(gradeValues: readonly number[]): Hundredths | null {
    return calculateRoundedMean(gradeValues.map((value) => value * 100));
}

/** The mean of the subject averages as shown, without the subjects that have no grades. */
export function calculateOverallAverage(
    subjectAverages: readonly (Hundredths | null)[],
): Hundredths | null {
    return calculateRoundedMean(subjectAverages.filter((average) => average !== null));
}

/** The average after each of `gradeValues`. */
export function listRunningAverages(gradeValues: readonly number[]): Hundredths[] {
    return gradeValues.flatMap(
        (_value, index) => calculateAverage(gradeValues.slice(0, index + 1)) ?? [],
    );
}

/** The bands start at 1.50, 2.50, 3.50 and 4.50. */
export function suggestFinalGrade(average: Hundredths): number {
    return Math.floor((average + 50) / 100);
}

export function isFailingAverage(average: Hundredths | null): boolean {
    return average !== null && suggestFinalGrade(average) === MIN_GRADE;
}

/** Null without final grades. Any final 1 makes the success insufficient. */
export function calculateOverallSuccess(finalValues: readonly number[]): OverallSuccess | null {
    const average = calculateAverage(finalValues);
    if (average === null) return null;
    const grade = finalValues.includes(MIN_GRADE) ? MIN_GRADE : suggestFinalGrade(average);
    return { average, grade };
}

/** The overall success once every subject with grades has its final grade, and null until then. */
export function calculateCompletedSuccess(
    subjects: readonly { average: Hundredths | null; finalValue: number | null }[],
): OverallSuccess | null {
    if (subjects.some(({ average, finalValue }) => average !== null && finalValue === null))
        return null;
    return calculateOverallSuccess(subjects.flatMap(({ finalValue }) => finalValue ?? []));
}

/** The fewest grades that reach the next band. Null without grades and in the top band. */
export function findGradeTarget(gradeValues: readonly number[]): GradeTarget | null {
    const currentAverage = calculateAverage(gradeValues);
    if (currentAverage === null) return null;
    const finalGrade = suggestFinalGrade(currentAverage) + 1;
    if (finalGrade > MAX_GRADE) return null;

    const values = [...gradeValues];
    let average = currentAverage;
    while (suggestFinalGrade(average) < finalGrade) {
        values.push(MAX_GRADE);
        average = calculateAverage(values) ?? average;
    }
    return {
        gradeCount: values.length - gradeValues.length,
        average,
        finalGrade: suggestFinalGrade(average),
    };
}

/** "4.33" in English, "4,33" in Serbian, and "–" for null. */
export function formatAverage(average: Hundredths | null, language: Language): string {
    if (average === null) return '–';
    const fraction = String(average % 100).padStart(2, '0');
    return `${Math.floor(average / 100)}${language === 'en' ? '.' : ','}${fraction}`;
}
