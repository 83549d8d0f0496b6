import * as z from 'zod';
import {
    createRequiredTextSchema,
    idSchema,
    timestampSchema,
    type List,
    type Timestamp,
} from '../core';

const MAX_CONVERSATION_SUBJECT_LENGTH = 160;
const MAX_PARTICIPANT_COUNT = 10;

const PARTICIPANT_ROLES = ['parent', 'student', 'teacher'] as const;
export type ParticipantRole = (typeof PARTICIPANT_ROLES)[number];

export type Participant = {
    /** Null for a deleted account, and for a teacher who has no login. */
    profileId: string | null;
    /** Null for a parent's or student's deleted account. */
    fullName: string | null;
    role: ParticipantRole;
    isClassTeacher: boolean;
    /** False once the participant is retired, unlinked or deleted. */
    isActive: boolean;
    /** The `sequenceNo` up to which the participant has read. */
    lastReadNo: number;
};

/** Someone the caller may start a conversation with, about one student. */
export type Contact = {
    /** For `participantIds`: a teacher's Staff id, or a family member's Profile id. */
    participantId: string;
    profileId: string | null;
    fullName: string;
    role: ParticipantRole;
    isClassTeacher: boolean;
    /** The student's subjects and activities that a teacher leads. */
    topics: string[];
    studentId: string;
    studentName: string;
    classId: string | null;
    className: string | null;
};

export type LastMessage = {
    sequenceNo: number;
    senderId: string | null;
    preview: string;
    attachmentCount: number;
};

export type Conversation = {
    id: string;
    schoolId: string;
    studentId: string;
    studentName: string;
    classId: string | null;
    className: string | null;
    subject: string;
    /** The caller's role in this conversation. */
    role: ParticipantRole;
    participantIds: string[];
    participants: Participant[];
    classMessageId: string | null;
    isExcuse: boolean;
    /** True once no family member, or none of the student's current teachers, takes part. */
    isClosed: boolean;
    unreadCount: number;
    lastMessageAt: Timestamp;
    lastMessage: LastMessage | null;
};

/** `unreadCount` covers every conversation that matches the filter, on any page. */
export type ConversationPage = List<Conversation> & { unreadCount: number };

export const conversationSubjectSchema = createRequiredTextSchema(MAX_CONVERSATION_SUBJECT_LENGTH);

/** `role` is the caller's own role, for a login that is both a teacher and a parent. */
export const mailboxFilterSchema = z
    .object({ schoolId: idSchema, studentId: idSchema, role: z.enum(PARTICIPANT_ROLES) })
    .partial();
export type MailboxFilter = z.infer<typeof mailboxFilterSchema>;

export const conversationFilterSchema = mailboxFilterSchema.extend({
    cursor: timestampSchema.optional(),
});
export type ConversationFilter = z.infer<typeof conversationFilterSchema>;

export const conversationInputSchema = z.object({
    id: idSchema.optional(),
    studentId: idSchema,
    participantIds: z.array(idSchema).min(1, 'required').max(MAX_PARTICIPANT_COUNT),
    subject: conversationSubjectSchema,
});
export type ConversationInput = z.infer<typeof conversationInputSchema>;
