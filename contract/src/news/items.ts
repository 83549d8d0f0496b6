import * as z from 'zod';
import { createRequiredTextSchema, idSchema, type Timestamp } from '../core';

const MAX_TITLE_LENGTH = 160;
const MAX_BODY_LENGTH = 5000;
const MAX_READ_BATCH_SIZE = 500;

export type NewsItem = {
    id: string;
    /** Null for the whole school. */
    classId: string | null;
    className: string | null;
    title: string;
    body: string;
    createdBy: string;
    authorName: string;
    createdAt: Timestamp;
    edited: boolean;
    /** Published by someone else in the last 14 days, and not yet read by the caller. */
    isNew: boolean;
};

const editableFields = {
    title: createRequiredTextSchema(MAX_TITLE_LENGTH),
    body: createRequiredTextSchema(MAX_BODY_LENGTH),
};

export const newsSchema = z.object({
    schoolId: idSchema.optional(),
    classId: idSchema.nullish(),
    ...editableFields,
});
export type NewsInput = z.infer<typeof newsSchema>;

export const newsPatchSchema = z.object(editableFields).partial();

/** `classId` and `studentId` exclude the news of other classes. */
export const newsFilterSchema = z
    .object({ schoolId: idSchema, classId: idSchema, studentId: idSchema, cursor: idSchema })
    .partial();
export type NewsFilter = z.infer<typeof newsFilterSchema>;

export const newsReadSchema = z.object({ newsIds: z.array(idSchema).max(MAX_READ_BATCH_SIZE) });
