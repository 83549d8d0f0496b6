import { BEHAVIOUR_GRADE_LABELS, type BehaviourGrade } from '../conduct';
import { compareNames, localizeText, type Language } from '../core';
import {
    calculateAverage,
    calculateCompletedSuccess,
    calculateOverallAverage,
    formatAverage,
    GRADE_LABELS,
    type Hundredths,
    type OverallSuccess,
} from '../grades';
import type { RecordSubject, YearRecords } from './types';

export type YearRecordSummary = {
    /** Sorted by name. */
    subjects: (RecordSubject & { average: Hundredths | null })[];
    overallAverage: Hundredths | null;
    /** A success is null until every graded subject has its final grade for that period. */
    term1Success: OverallSuccess | null;
    yearSuccess: OverallSuccess | null;
};

export function summarizeYearRecords(records: YearRecords): YearRecordSummary {
    const subjects = records.subjects
        .map((subject) => ({
            ...subject,
            average: calculateAverage([...subject.term1Values, ...subject.term2Values]),
        }))
        .sort((first, second) => compareNames(first.name, second.name));
    const term1Subjects = subjects.map(({ term1Values, term1FinalValue }) => ({
        average: calculateAverage(term1Values),
        finalValue: term1FinalValue,
    }));
    return {
        subjects,
        overallAverage: calculateOverallAverage(subjects.map(({ average }) => average)),
        term1Success: calculateCompletedSuccess(term1Subjects),
        yearSuccess: calculateCompletedSuccess(subjects),
    };
}

/** "Excellent (4.54)", and "–" for null. */
export function formatRecordSuccess(success: OverallSuccess | null, language: Language): string {
    if (!success) return '–';
    return `${localizeText(GRADE_LABELS[success.grade], language)} (${formatAverage(success.average, language)})`;
}

export function formatRecordBehaviour(
    grade: BehaviourGrade | undefined,
    language: Language,
): string {
    return grade ? localizeText(BEHAVIOUR_GRADE_LABELS[grade], language) : '–';
}
