import type { IsoDate, PersonName } from '../core';

export const ABSENCE_STATUSES = ['excused', 'unexcused', 'pending'] as const;
export type AbsenceStatus = (typeof ABSENCE_STATUSES)[number];

export type Absence = {
    id: string;
    studentId: string;
    date: IsoDate;
    lessonNo: number;
    subjectId: string;
    subjectName: string;
    status: AbsenceStatus;
    decidedBy: string | null;
};

export type AbsenceTotals = Record<AbsenceStatus, number>;

/** `id` is the student's. */
export type StudentAbsenceTotals = PersonName & AbsenceTotals & { id: string };

export type ClassPendingCount = { classId: string; className: string; pendingCount: number };

/** The record that a lesson's roll was taken. */
export type RollCall = {
    id: string;
    subjectId: string;
    /** Set for an individual lesson. */
    studentId: string | null;
    date: IsoDate;
    lessonNo: number;
    /** Null for a substitute who cannot read the class's absences. */
    absentCount: number | null;
};

export type RollStudent = PersonName & {
    id: string;
    isAbsent: boolean;
    /** True for an absence that the caller cannot withdraw from this roll. */
    isLocked: boolean;
    missedPreviousLesson: boolean;
};

/** A lesson's roster with what has been saved for it. */
export type RollSheet = {
    className: string;
    subjectName: string;
    isTaken: boolean;
    students: RollStudent[];
};

export type AbsentStudent = { id: string; fullName: string; classId: string; lessonCount: number };
