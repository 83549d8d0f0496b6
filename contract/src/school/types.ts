import type { IsoDate } from '../core';

export type SchoolYear = {
    id: string;
    schoolId: string;
    label: string;
    startDate: IsoDate;
    endDate: IsoDate;
    /** The first day of term 2. */
    termSplit: IsoDate;
    /** False once the year has ended or was closed; its records are then read-only. */
    isOpen: boolean;
};

export type SchoolClass = {
    id: string;
    schoolId: string;
    yearId: string;
    name: string;
    classTeacherId: string | null;
    classTeacherName: string | null;
};

export type Subject = {
    id: string;
    schoolId: string;
    yearId: string;
    classId: string;
    className: string;
    name: string;
    teacherId: string | null;
    teacherName: string | null;
    /** False for a subject with its own roster, such as a language group. */
    wholeClass: boolean;
    /** The roster when `wholeClass` is false; otherwise empty. */
    studentIds: string[];
};

export const STAFF_ROLES = ['teacher', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export type Staff = {
    id: string;
    schoolId: string;
    fullName: string;
    role: StaffRole;
    profileId: string | null;
    retired: boolean;
};

export type Student = {
    id: string;
    schoolId: string;
    /** Null for a student who has left or graduated. */
    classId: string | null;
    className: string | null;
    fullName: string;
    surname: string;
    birthDate: IsoDate;
    studentNo: string;
    programme: string;
    profileId: string | null;
};

/** A student's time in one class. */
export type StudentEnrolment = {
    id: string;
    classId: string;
    className: string;
    yearId: string;
    yearLabel: string;
    startDate: IsoDate;
    endDate: IsoDate | null;
    endReason: 'moved' | 'left' | 'promoted' | 'repeated' | 'graduated' | 'left_after_year' | null;
};

/** `enrolments` is newest first. */
export type StudentDetails = Student & { enrolments: StudentEnrolment[] };

export type ClassSummary = SchoolClass & {
    studentCount: number;
    subjectCount: number;
    /** Lessons a week. */
    lessonCount: number;
    /** The subjects without a teacher. */
    unassignedSubjectNames: string[];
    /** Students with at least one linked guardian. */
    joinedFamilyCount: number;
    /** Those, and students whose guardians were issued a code. */
    invitedFamilyCount: number;
};
