import * as z from 'zod';
import { emailSchema, type Role } from '../accounts';
import { idSchema, nameSchema, schoolQuerySchema, type Timestamp } from '../core';

const MAX_INVITES_PER_BATCH = 500;

export type InviteCode = {
    id: string;
    schoolId: string;
    role: Role;
    studentId: string | null;
    staffId: string | null;
    /** The address the code was mailed to. */
    email: string | null;
    expiresAt: Timestamp;
    usedAt: Timestamp | null;
};

/** The only response that holds the code. */
export type IssuedInvite = InviteCode & { code: string };

export const inviteSchema = z
    .object({
        role: z.enum(['parent', 'student', 'teacher', 'admin']),
        studentId: idSchema.nullish(),
        staffId: idSchema.nullish(),
        contactId: idSchema.nullish(),
        /** An unused code that the new one revokes. */
        replacesId: idSchema.nullish(),
    })
    .superRefine((invite, context) => {
        const field = ['parent', 'student'].includes(invite.role) ? 'studentId' : 'staffId';
        if (!invite[field])
            context.addIssue({ code: 'custom', message: 'required', path: [field] });
    });
export type InviteInput = z.infer<typeof inviteSchema>;

export const inviteSlipsSchema = z.object({
    invites: z.array(inviteSchema).min(1).max(MAX_INVITES_PER_BATCH),
});

export const inviteEmailSchema = z.object({ email: emailSchema });

const mailedInviteSchema = inviteSchema.safeExtend(inviteEmailSchema.shape);
export type MailedInviteInput = z.infer<typeof mailedInviteSchema>;

export const inviteMailingSchema = z.object({
    invites: z.array(mailedInviteSchema).min(1).max(MAX_INVITES_PER_BATCH),
});

export const inviteFilterSchema = schoolQuerySchema.extend({
    studentId: idSchema.optional(),
    staffId: idSchema.optional(),
});

export const guardianshipSchema = z.object({ parentProfileId: idSchema, studentId: idSchema });

export const guardianshipFilterSchema = schoolQuerySchema.extend({
    studentId: idSchema.optional(),
});

const contactEmailSchema = z
    .string()
    .trim()
    .transform((email) => email || null)
    .pipe(emailSchema.nullable());

export const guardianContactSchema = z.object({
    studentId: idSchema,
    fullName: nameSchema,
    email: contactEmailSchema.nullish(),
});
export type GuardianContactInput = z.infer<typeof guardianContactSchema>;
export type GuardianContact = Required<GuardianContactInput> & { id: string };

export const guardianContactPatchSchema = guardianContactSchema.omit({ studentId: true }).partial();

export const staffContactSchema = z.object({ email: contactEmailSchema.nullable() });
export type StaffContact = z.infer<typeof staffContactSchema> & { staffId: string };
