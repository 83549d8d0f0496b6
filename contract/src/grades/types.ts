import type { IsoDate, PersonName, Timestamp } from '../core';
import type { Subject, Term } from '../school';

export const GRADE_VALUES = [1, 2, 3, 4, 5];
export const MIN_GRADE = 1;
export const MAX_GRADE = 5;

export const GRADE_KINDS = ['oral', 'written', 'test', 'other'] as const;
export type GradeKind = (typeof GRADE_KINDS)[number];

export const FINAL_PERIODS = ['term1', 'year'] as const;
export type FinalPeriod = (typeof FINAL_PERIODS)[number];

/** The fields of a grade that can be corrected. */
export type GradeDetails = { value: number; kind: GradeKind; date: IsoDate; note: string };

/** A grade of a known student in a known subject. */
export type SubjectGrade = GradeDetails & { id: string; createdBy: string };

/** A grade within the records of a known student. */
export type GradeEntry = SubjectGrade & { subjectId: string; createdAt: Timestamp };

export type Grade = GradeEntry & { studentId: string; term: Term };

export type FinalGradeDetails = { value: number; period: FinalPeriod };
export type FinalGrade = FinalGradeDetails & { id: string; studentId: string; subjectId: string };

export type GradeSnapshot = GradeDetails | FinalGradeDetails;

/** An edit or a deletion of a grade or a final grade. */
export type GradeChange = {
    id: string;
    gradeId: string;
    studentId: string;
    subjectId: string;
    changedBy: string;
    changedAt: Timestamp;
    before: GradeSnapshot;
    /** Null for a deletion. */
    after: GradeSnapshot | null;
};

/** Each list is oldest first. */
export type GradeRecords<Entry = GradeEntry> = {
    grades: Entry[];
    finalGrades: FinalGrade[];
    changes: GradeChange[];
};

/** Full names by Staff id. */
export type StaffNames = Record<string, string>;

export type GradedSubject = {
    id: string;
    name: string;
    /** Equal for subjects of the same name, which count as one. */
    key: string;
    teacherId: string | null;
    /** False for a subject of a class or group that the student is not in. */
    isTaken: boolean;
};

/** One student's school year. Its grades are unordered until `mergeSubjects` sorts them. */
export type StudentGrades = GradeRecords & {
    /** The year of each of the student's enrolments. */
    yearIds: string[];
    subjects: GradedSubject[];
    staffNames: StaffNames;
    /** By subject id: the time of the newest entry that the caller has seen. */
    seenUntil: Record<string, Timestamp>;
};

/** A subject's roster with its records, those from earlier subjects of the same name included. */
export type GradeBook = GradeRecords<SubjectGrade & { studentId: string }> & {
    subject: Subject;
    students: (PersonName & { id: string })[];
    staffNames: StaffNames;
};
