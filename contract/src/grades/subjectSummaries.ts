import { compareNames, getMonthStart, groupBy, type IsoDate, type Timestamp } from '../core';
import { getTerm, type Period, type SchoolYear } from '../school';
import { calculateAverage, calculateOverallAverage, type Hundredths } from './averages';
import type {
    FinalPeriod,
    GradedSubject,
    GradeDetails,
    GradeEntry,
    GradeRecords,
    GradeSnapshot,
    StudentGrades,
} from './types';

type TermSplit = Pick<SchoolYear, 'termSplit'>;

/** A student's subjects of one name, under the id of the one taken now, with their records. */
export type MergedSubject = GradedSubject &
    GradeRecords & {
        subjectIds: string[];
        /** The grades that were entered or corrected since the caller last opened the subject. */
        newGradeIds: string[];
        /** The time of the newest entry or change; null without any. */
        lastEntryAt: Timestamp | null;
    };

export type PeriodSummary<Entry = GradeEntry> = {
    grades: Entry[];
    average: Hundredths | null;
    finalValue: number | null;
};

/** `month` is the first day of the month at whose end the overall average was `average`. */
export type MonthlyAverage = { month: IsoDate; average: Hundredths };

/** Term 2 has no final grade of its own: it ends with the year's. */
export function getFinalPeriod(period: Period): FinalPeriod {
    return period === 1 ? 'term1' : 'year';
}

/** The period that holds every grade so far, so that its average is the one Home shows. */
export function getDefaultGradePeriod(year: TermSplit | null | undefined, today: IsoDate): Period {
    return year && getTerm(year, today) === 2 ? 'year' : 1;
}

export function isGradeInPeriod(grade: GradeSnapshot, year: TermSplit, period: Period): boolean {
    if (period === 'year') return true;
    return 'date' in grade
        ? getTerm(year, grade.date) === period
        : grade.period === getFinalPeriod(period);
}

export function listGradeValues(grades: readonly { value: number }[]): number[] {
    return grades.map(({ value }) => value);
}

/** The server writes every timestamp in UTC, so they compare as text, microseconds included. */
function compareTimestamps(first: Timestamp, second: Timestamp): number {
    if (first === second) return 0;
    return first < second ? -1 : 1;
}

function compareGradesByAge(first: GradeEntry, second: GradeEntry): number {
    if (first.date === second.date) return compareTimestamps(first.createdAt, second.createdAt);
    return first.date < second.date ? -1 : 1;
}

function mergeSubjectGroup(subjects: GradedSubject[], records: StudentGrades): MergedSubject {
    const subjectIds = subjects.map(({ id }) => id);
    const isInGroup = ({ subjectId }: { subjectId: string }): boolean =>
        subjectIds.includes(subjectId);
    const grades = records.grades.filter(isInGroup).sort(compareGradesByAge);
    const changes = records.changes.filter(isInGroup);

    const entries = [
        ...grades.map(({ id, createdAt }) => ({ gradeId: id, time: createdAt })),
        ...changes.map(({ gradeId, changedAt }) => ({ gradeId, time: changedAt })),
    ];
    const unseenEntries = entries.filter(({ time }) =>
        subjectIds.every((id) => compareTimestamps(time, records.seenUntil[id] ?? '') > 0),
    );
    const entryTimes = entries.map(({ time }) => time).sort(compareTimestamps);
    return {
        ...(subjects.find(({ isTaken }) => isTaken) ?? subjects[0]),
        subjectIds,
        grades,
        changes,
        finalGrades: records.finalGrades.filter(isInGroup),
        newGradeIds: [...new Set(unseenEntries.map(({ gradeId }) => gradeId))],
        lastEntryAt: entryTimes.at(-1) ?? null,
    };
}

/** The subjects that the student takes or has records in, sorted by name. */
export function mergeSubjects(records: StudentGrades): MergedSubject[] {
    return [...groupBy(records.subjects, ({ key }) => key).values()]
        .map((subjects) => mergeSubjectGroup(subjects, records))
        .filter(
            ({ isTaken, lastEntryAt, finalGrades }) =>
                isTaken || lastEntryAt !== null || finalGrades.length > 0,
        )
        .sort((first, second) => compareNames(first.name, second.name));
}

/** `records` are those of one student in one subject. The year's average pools both terms. */
export function summarizePeriod<Entry extends GradeDetails>(
    records: GradeRecords<Entry>,
    year: TermSplit,
    period: Period,
): PeriodSummary<Entry> {
    const grades = records.grades.filter((grade) => isGradeInPeriod(grade, year, period));
    const finalGrades = records.finalGrades.filter(
        (finalGrade) => finalGrade.period === getFinalPeriod(period),
    );
    return {
        grades,
        average: calculateAverage(listGradeValues(grades)),
        finalValue: finalGrades.at(-1)?.value ?? null,
    };
}

/** The overall average at the end of each month that has a grade, oldest first. */
export function listMonthlyAverages(subjects: readonly PeriodSummary[]): MonthlyAverage[] {
    const getMonth = ({ date }: GradeEntry): IsoDate => getMonthStart(date);
    const months = new Set(subjects.flatMap(({ grades }) => grades.map(getMonth)));
    return [...months].sort().flatMap((month) => {
        const average = calculateOverallAverage(
            subjects.map(({ grades }) =>
                calculateAverage(
                    listGradeValues(grades.filter((grade) => getMonth(grade) <= month)),
                ),
            ),
        );
        return average === null ? [] : { month, average };
    });
}

/** The `maxCount` most recently entered grades, newest first. */
export function listRecentGrades(
    subjects: readonly MergedSubject[],
    maxCount: number,
): { grade: GradeEntry; subject: MergedSubject }[] {
    return subjects
        .flatMap((subject) => subject.grades.map((grade) => ({ grade, subject })))
        .sort((first, second) => compareTimestamps(second.grade.createdAt, first.grade.createdAt))
        .slice(0, maxCount);
}
