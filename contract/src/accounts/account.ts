import * as z from 'zod';
import { LANGUAGES, nameSchema, type Language } from '../core';

export const ALERT_CATEGORIES = ['grades', 'absences', 'messages', 'tests', 'news'] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

export const SCHOOL_TYPES = ['secondary', 'art'] as const;
export type SchoolType = (typeof SCHOOL_TYPES)[number];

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
    /** Null after the owner of the mailbox claimed an address that this login never confirmed. */
    email: string | null;
    emailConfirmed: boolean;
    language: Language;
    pushEnabled: Record<AlertCategory, boolean>;
    /** A base64 AES-256 key. A browser encrypts the unsent messages of an ended session with it. */
    outboxKey: string;
    memberships: Membership[];
};

export type SignInResult = { token: string; account: Account };
/** The account after a code was redeemed, and the membership that the code added. */
export type LinkResult = { account: Account; membershipId: string };
export type ServerInfo = { ministryName: string };

export function isFamilyMembership(membership: Membership): membership is FamilyMembership {
    return membership.role === 'parent' || membership.role === 'student';
}

export const accountPatchSchema = z
    .object({
        fullName: nameSchema,
        language: z.enum(LANGUAGES),
        pushEnabled: z.partialRecord(z.enum(ALERT_CATEGORIES), z.boolean()),
    })
    .partial();
export type AccountPatch = z.infer<typeof accountPatchSchema>;
