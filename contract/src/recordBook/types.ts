import type { AbsenceTotals } from '../absences';
import type { Activity, ActivityMembership } from '../activities';
import type { BehaviourGrade, ConductNote } from '../conduct';
import type { IsoDate, PersonName } from '../core';
import type { Term } from '../school';

export type RecordSubject = {
    name: string;
    term1Values: number[];
    term2Values: number[];
    term1FinalValue: number | null;
    /** The final grade of the year. */
    finalValue: number | null;
};

export type YearRecords = {
    /** The student's last class of the year. */
    className: string;
    classTeacherName: string | null;
    subjects: RecordSubject[];
    absences: AbsenceTotals;
    behaviourByTerm: Partial<Record<Term, BehaviourGrade>>;
    commendations: Pick<ConductNote, 'id' | 'value' | 'reason' | 'date'>[];
    activities: (ActivityMembership & Pick<Activity, 'name' | 'category'>)[];
};

export type RecordYear = {
    yearId: string;
    label: string;
    isInProgress: boolean;
    /** Null when the reader may not see all of this year's records. */
    records: YearRecords | null;
};

export type RecordBook = PersonName & {
    studentId: string;
    birthDate: IsoDate;
    studentNo: string;
    programme: string;
    schoolName: string;
    timeZone: string;
    /** The present class teacher; null without one and for a student who has left. */
    classTeacherId: string | null;
    guardianNames: string[];
    /** Newest first. */
    years: RecordYear[];
};
