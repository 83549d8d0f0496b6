import * as z from 'zod';
import { dateSchema, idSchema, type IsoDate, type Timestamp } from '../core';
import { LESSON_NUMBERS, lessonNoSchema } from '../timetable/schemas';
import type { Attachment } from './attachments';
import { conversationSubjectSchema } from './conversations';
import { messageContentCheck, messageContentShape, type ExcusePeriod } from './messages';

export type Excuse = ExcusePeriod & {
    id: string;
    studentId: string;
    sentAt: Timestamp;
    /** Null unless the caller takes part in the excuse's conversation. */
    note: { conversationId: string; body: string; attachments: Attachment[] } | null;
};

export type ExcuseFilter = { studentId: string } | { classId: string };

export const excuseFilterSchema = z
    .object({ studentId: idSchema, classId: idSchema })
    .partial()
    .refine(({ studentId, classId }) => studentId ?? classId, {
        path: ['studentId'],
        error: 'required',
    });

export const excuseLessonNosSchema = z
    .array(lessonNoSchema)
    .min(1, 'required')
    .max(LESSON_NUMBERS.length)
    .nullable();

export const excusePeriodCheck = z.refine<ExcusePeriod>(
    ({ fromDate, toDate }) => fromDate <= toDate,
    { path: ['toDate'], error: 'end_before_start' },
);

export const excuseInputSchema = z
    .object({
        studentId: idSchema,
        conversationId: idSchema.optional(),
        subject: conversationSubjectSchema,
        fromDate: dateSchema,
        toDate: dateSchema,
        lessonNos: excuseLessonNosSchema.default(null),
        ...messageContentShape,
    })
    .check(excusePeriodCheck, messageContentCheck);
export type ExcuseInput = z.infer<typeof excuseInputSchema>;

/** The first of `excuses` that covers the absence. The API lists the newest first. */
export function findExcuse(
    excuses: readonly Excuse[],
    absence: { studentId: string; date: IsoDate; lessonNo: number },
): Excuse | undefined {
    return excuses.find(
        ({ studentId, fromDate, toDate, lessonNos }) =>
            studentId === absence.studentId &&
            fromDate <= absence.date &&
            absence.date <= toDate &&
            (lessonNos?.includes(absence.lessonNo) ?? true),
    );
}

/** Formats 1, 2, 3 and 6 as "1–3, 6". */
export function formatNumberRanges(numbers: readonly number[]): string {
    const ranges: { first: number; last: number }[] = [];
    for (const number of [...numbers].sort((first, second) => first - second)) {
        const range = ranges.at(-1);
        if (range && number <= range.last + 1) range.last = number;
        else ranges.push({ first: number, last: number });
    }
    return ranges
        .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
        .join(', ');
}
