import type { IsoDate } from '@zvono/contract';
import type { Transaction } from '../../server/src/db/transaction';
import type { SampleLoginName } from './logins';

export type SampleYear = {
    id: string;
    startDate: IsoDate;
    endDate: IsoDate;
    termSplit: IsoDate;
    isCurrent: boolean;
};
export type SampleSubject = {
    id: string;
    name: string;
    teacherId: string;
    wholeClass: boolean;
    studentIds: string[];
};
export type SampleClass = {
    id: string;
    name: string;
    year: SampleYear;
    classTeacherId: string;
    studentIds: string[];
    subjects: SampleSubject[];
};

export type SampleSchool = {
    id: string;
    adminId: string;
    /** The sample parent's child at this school. */
    childId: string;
    /** This year's classes; the child is in the first. */
    classes: SampleClass[];
    /** The child's class of last year. */
    previousClass: SampleClass;
};

export type SeedContext = {
    /** Runs as the database owner, without a caller. */
    transaction: Transaction;
    today: IsoDate;
    profileIds: Record<SampleLoginName, string>;
};

export type SampleContext = SeedContext & {
    grammarSchool: SampleSchool;
    musicSchool: SampleSchool;
};
