import * as z from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema, MAX_NAME_LENGTH } from '../core';
import type { Student } from '../school/types';

const MAX_TITLE_LENGTH = 200;

export type ReadingItem = {
    id: string;
    subjectId: string;
    subjectName: string;
    title: string;
    author: string;
    mandatory: boolean;
};

/** An item of a list filtered by studentId, with that student's mark. */
export type StudentReadingItem = ReadingItem & { read: boolean };

export type ReadingMark = { id: string; itemId: string; studentId: string; read: boolean };

const editableFields = {
    title: createRequiredTextSchema(MAX_TITLE_LENGTH),
    author: createTextSchema(MAX_NAME_LENGTH).optional(),
    mandatory: z.boolean().optional(),
};

export const readingItemSchema = z.object({ subjectId: idSchema, ...editableFields });
export type ReadingItemInput = z.infer<typeof readingItemSchema>;

export const readingItemPatchSchema = z.object(editableFields).partial();

export const readingItemFilterSchema = z
    .object({ studentId: idSchema, classId: idSchema, subjectId: idSchema })
    .partial();
export type ReadingItemFilter = z.infer<typeof readingItemFilterSchema>;

export const readingMarkSchema = z.object({
    itemId: idSchema,
    studentId: idSchema.optional(),
    read: z.boolean(),
});
export type ReadingMarkInput = z.infer<typeof readingMarkSchema>;

export const readingMarkPatchSchema = readingMarkSchema.pick({ read: true });

export const readingMarkFilterSchema = z
    .object({ studentId: idSchema, classId: idSchema, itemId: idSchema, subjectId: idSchema })
    .partial();
export type ReadingMarkFilter = z.infer<typeof readingMarkFilterSchema>;

export type ReadingProgress = { readCount: number; totalCount: number };

export function getReadingProgress(items: StudentReadingItem[]): ReadingProgress {
    return { readCount: items.filter((item) => item.read).length, totalCount: items.length };
}

/** From 0 to 1. */
export function getReadShare({ readCount, totalCount }: ReadingProgress): number {
    return totalCount > 0 ? readCount / totalCount : 0;
}

/** Ignores the marks of students who are no longer on `roster`. */
export function listReaders(roster: Student[], marks: ReadingMark[], itemId: string): Student[] {
    const readerIds = new Set(
        marks.filter((mark) => mark.itemId === itemId && mark.read).map((mark) => mark.studentId),
    );
    return roster.filter(({ id }) => readerIds.has(id));
}
