import * as z from 'zod';
import {
    areDistinct,
    createTextSchema,
    dateSchema,
    idSchema,
    isDateInSpan,
    timestampSchema,
    type IsoDate,
} from '../core';
import type { SchoolYear } from '../school';
import { FINAL_PERIODS, GRADE_KINDS, GRADE_VALUES } from './types';

export const MAX_GRADE_NOTE_LENGTH = 300;
const MAX_GRADES_PER_SAVE = 200;

const valueSchema = z.literal(GRADE_VALUES, 'grade_out_of_range');
const noteSchema = createTextSchema(MAX_GRADE_NOTE_LENGTH);
const detailsShape = { kind: z.enum(GRADE_KINDS), date: dateSchema, note: noteSchema.optional() };

function hasDistinctStudents(entries: { studentId: string }[]): boolean {
    return areDistinct(entries.map(({ studentId }) => studentId.toLowerCase()));
}

export const gradeInputSchema = z.object({
    studentId: idSchema,
    subjectId: idSchema,
    value: valueSchema,
    ...detailsShape,
});
export type GradeInput = z.infer<typeof gradeInputSchema>;

export const gradePatchSchema = z.object({ value: valueSchema, ...detailsShape }).partial();
export type GradePatch = z.infer<typeof gradePatchSchema>;

export const gradeBatchSchema = z.object({
    subjectId: idSchema,
    ...detailsShape,
    entries: z
        .array(z.object({ studentId: idSchema, value: valueSchema }))
        .min(1, 'required')
        .max(MAX_GRADES_PER_SAVE)
        .refine(hasDistinctStudents, 'grade_student_repeated'),
});
export type GradeBatch = z.infer<typeof gradeBatchSchema>;

export const finalGradeBatchSchema = z.object({
    subjectId: idSchema,
    period: z.enum(FINAL_PERIODS),
    /** A null value deletes that student's final grade. */
    entries: z
        .array(z.object({ studentId: idSchema, value: valueSchema.nullable() }))
        .min(1, 'required')
        .max(MAX_GRADES_PER_SAVE)
        .refine(hasDistinctStudents, 'grade_student_repeated'),
});
export type FinalGradeBatch = z.infer<typeof finalGradeBatchSchema>;

export const gradeViewSchema = z.object({
    studentId: idSchema,
    subjectId: idSchema,
    seenUntil: timestampSchema,
});
export type GradeView = z.infer<typeof gradeViewSchema>;

export const gradeFilterSchema = z
    .object({
        studentId: idSchema,
        subjectId: idSchema,
        classId: idSchema,
        yearId: idSchema,
        cursor: idSchema,
    })
    .partial();
export type GradeFilter = z.infer<typeof gradeFilterSchema>;

export const studentGradesQuerySchema = z.object({ studentId: idSchema, yearId: idSchema });
export type StudentGradesQuery = z.infer<typeof studentGradesQuerySchema>;

export const gradeBookQuerySchema = z.object({ subjectId: idSchema });
export type GradeBookQuery = z.infer<typeof gradeBookQuerySchema>;

export const classGradesQuerySchema = z.object({
    classId: idSchema,
    period: z.enum(FINAL_PERIODS),
});
export type ClassGradesQuery = z.infer<typeof classGradesQuerySchema>;

/** A grade's value as typed into a form. */
export const typedGradeSchema = z
    .string()
    .trim()
    .min(1, 'required')
    .regex(/^\d+$/, 'grade_out_of_range')
    .transform(Number)
    .pipe(valueSchema);

/** Lets a form refuse a date before sending it. The database checks the same two rules. */
export function createGradeDateSchema(year: SchoolYear, today: IsoDate): typeof dateSchema {
    return dateSchema
        .refine((date) => date <= today, 'date_in_future')
        .refine((date) => isDateInSpan(date, year), 'date_outside_year');
}

export const gradeFormSchema = z.object({ value: typedGradeSchema, ...detailsShape });
