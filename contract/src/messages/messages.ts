import * as z from 'zod';
import {
    createRequiredTextSchema,
    createTextSchema,
    idSchema,
    type IsoDate,
    type Timestamp,
} from '../core';
import { MAX_ATTACHMENT_COUNT, type Attachment } from './attachments';
import { conversationSubjectSchema } from './conversations';

export const MAX_MESSAGE_LENGTH = 5000;
export const MESSAGE_PAGE_SIZE = 30;
const MAX_CLIENT_ID_LENGTH = 100;

/** What an excuse covers. Null `lessonNos` means every lesson of those days. */
export type ExcusePeriod = { fromDate: IsoDate; toDate: IsoDate; lessonNos: number[] | null };

export type Message = {
    id: string;
    conversationId: string;
    /** 1, 2, 3… within the conversation, without gaps. */
    sequenceNo: number;
    /** Null when the sender's account was deleted. */
    senderId: string | null;
    clientId: string;
    body: string;
    attachments: Attachment[];
    excuse: ExcusePeriod | null;
    sentAt: Timestamp;
    /** The Profile ids of the recipients who have read it. */
    readBy: string[];
};

/** The `message.read` event: `profileId` has read everything up to `sequenceNo`. */
export type ReadReceipt = { conversationId: string; profileId: string; sequenceNo: number };

const sequenceNoSchema = z.int32().min(1);
export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);

export const messageContentShape = {
    clientId: createRequiredTextSchema(MAX_CLIENT_ID_LENGTH).optional(),
    body: messageBodySchema.default(''),
    attachments: z
        .array(z.object({ fileId: idSchema }))
        .max(MAX_ATTACHMENT_COUNT, 'too_many_attachments')
        .default([]),
};

export const messageContentCheck = z.refine<{ body: string; attachments: unknown[] }>(
    ({ body, attachments }) => body !== '' || attachments.length > 0,
    { path: ['body'], error: 'message_empty' },
);

export const messageInputSchema = z
    .object({ conversationId: idSchema, ...messageContentShape })
    .check(messageContentCheck);
export type MessageInput = z.infer<typeof messageInputSchema>;

export const classMessageInputSchema = z
    .object({
        classId: idSchema,
        subject: conversationSubjectSchema,
        ...messageContentShape,
        clientId: idSchema.optional(),
    })
    .check(messageContentCheck);
export type ClassMessageInput = z.infer<typeof classMessageInputSchema>;

export const messageFilterSchema = z.object({
    conversationId: idSchema,
    cursor: z.string().transform(Number).pipe(sequenceNoSchema).optional(),
});
export type MessageFilter = z.input<typeof messageFilterSchema>;

export const readReceiptInputSchema = z.object({
    conversationId: idSchema,
    sequenceNo: sequenceNoSchema.optional(),
});
