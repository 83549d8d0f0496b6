import * as z from 'zod';
import type { Role } from '../accounts';
import { classQuerySchema, idSchema, studentQuerySchema, type Timestamp } from '../core';
import type { InviteInput } from './inviteCodes';

/** In descending order of precedence within a family. */
export const INVITEE_STATUSES = [
    'joined',
    'undelivered',
    'pending',
    'expired',
    'uninvited',
] as const;
export type InviteeStatus = (typeof INVITEE_STATUSES)[number];

/** Someone who has, or could be invited to have, a login for a Student or a Staff record. */
export type Invitee = {
    /** For a joined invitee, the id of the Guardianship, Student or Staff row that holds the link. */
    id: string;
    role: Role;
    status: InviteeStatus;
    fullName: string | null;
    /** Only admins receive it. */
    email: string | null;
    contactId: string | null;
    /** The unused code, if there is one. */
    inviteId: string | null;
    expiresAt: Timestamp | null;
};

/** A Student or a Staff record with its invitees. */
export type PersonInvitees = {
    id: string;
    kind: 'student' | 'staff';
    fullName: string;
    /** Null for staff. */
    surname: string | null;
    invitees: Invitee[];
};

/** `schoolId` selects the school's current staff. */
export const inviteeFilterSchema = z.union([
    studentQuerySchema,
    classQuerySchema,
    z.object({ classTeacherId: idSchema }),
    z.object({ staffId: idSchema }),
    z.object({ schoolId: idSchema }),
]);
export type InviteeFilter = z.infer<typeof inviteeFilterSchema>;

/** Adds an unnamed guardian to a student with none, so that every family can be invited. */
export function addMissingGuardian(person: PersonInvitees): PersonInvitees {
    const hasGuardian = person.invitees.some(({ role }) => role === 'parent');
    if (person.kind === 'staff' || hasGuardian) return person;
    const guardian: Invitee = {
        id: `${person.id}:parent`,
        role: 'parent',
        status: 'uninvited',
        fullName: null,
        email: null,
        contactId: null,
        inviteId: null,
        expiresAt: null,
    };
    return { ...person, invitees: [guardian, ...person.invitees] };
}

/** A family counts as joined once any of its guardians has. */
export function getCombinedStatus(invitees: Invitee[]): InviteeStatus {
    const statuses = invitees.map(({ status }) => status);
    return INVITEE_STATUSES.find((status) => statuses.includes(status)) ?? 'uninvited';
}

/** The request for a code that replaces the invitee's current one. */
export function buildInviteInput(person: PersonInvitees, invitee: Invitee): InviteInput {
    return {
        ...(person.kind === 'student' ? { studentId: person.id } : { staffId: person.id }),
        role: invitee.role,
        contactId: invitee.contactId,
        replacesId: invitee.inviteId,
    };
}

/** One request for each invitee in one of `statuses`, with the address where it is known. */
export function buildInviteBatch(
    people: PersonInvitees[],
    statuses: InviteeStatus[],
): (InviteInput & Pick<Invitee, 'email'>)[] {
    return people.flatMap((person) =>
        person.invitees
            .filter(({ status }) => statuses.includes(status))
            .map((invitee) => ({ ...buildInviteInput(person, invitee), email: invitee.email })),
    );
}
