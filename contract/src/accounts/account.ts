import * as z from 'zod';
import { LANGUAGES, nameSchema, type Language } from '../core';

export const ALERT_CATEGORIES = ['grades', 'absences', 'messages', 'tests', 'news'] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

export const SCHOOL_TYPES = ['secondary', 'art'] as const;
export type SchoolType = (typeof SCHOOL_TYPES)[number];

export const MAX_PASSWORD_LENGTH = 200;

type MembershipBase = {
    /** The id of the Guardianship, Student or Staff row that grants the role. */
    id: string;
    /** The student's or the staff member's name. */
    fullName: string;
    schoolId: string;
    schoolName: string;
    schoolType: SchoolType;
    timeZone: string;
};

export type FamilyMembership = MembershipBase & {
    role: 'parent' | 'student';
    studentId: string;
    /** The current class, or the last one of a student who has left. */
    classId: string;
    className: string;
    yearId: string;
};

export type StaffMembership = MembershipBase & { role: 'teacher' | 'admin'; staffId: string };

/** One role of a login at one school. */
export type Membership = FamilyMembership | StaffMembership;
export type Role = Membership['role'];

export type Account = {
    id: string;
    fullName: string;
    email: string;
    emailConfirmed: boolean;
    language: Language;
    pushEnabled: Record<AlertCategory, boolean>;
    memberships: Membership[];
};

export type SignInResult = { token: string; account: Account };
export type ServerInfo = { ministryName: string };

export function isFamilyMembership(membership: Membership): membership is FamilyMembership {
    return membership.role === 'parent' || membership.role === 'student';
}

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('invalid_email'));

export const signInSchema = z.object({
    email: emailSchema,
    password: z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH),
});
export type SignInInput = z.infer<typeof signInSchema>;

export const accountPatchSchema = z
    .object({
        fullName: nameSchema,
        language: z.enum(LANGUAGES),
        pushEnabled: z.partialRecord(z.enum(ALERT_CATEGORIES), z.boolean()),
    })
    .partial();
export type AccountPatch = z.infer<typeof accountPatchSchema>;
