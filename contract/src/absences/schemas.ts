import * as z from 'zod';
import { classQuerySchema, dateSchema, idSchema } from '../core';
import { TERMS } from '../school/years';
import { lessonNoSchema } from '../timetable/schemas';
import { ABSENCE_STATUSES } from './types';

const MAX_ROLL_SIZE = 300;
const MAX_DECISION_SIZE = 2000;

const statusSchema = z.enum(ABSENCE_STATUSES);

const lessonShape = { subjectId: idSchema, date: dateSchema, lessonNo: lessonNoSchema };

export const absenceSchema = z.object({ ...lessonShape, studentId: idSchema });
export const absencePatchSchema = z.object({ status: statusSchema });

export const absenceDecisionSchema = absencePatchSchema.extend({
    ids: z.array(idSchema).min(1, 'required').max(MAX_DECISION_SIZE),
});
export type AbsenceDecision = z.infer<typeof absenceDecisionSchema>;

export const absenceFilterSchema = z
    .object({
        studentId: idSchema,
        classId: idSchema,
        subjectId: idSchema,
        yearId: idSchema,
        date: dateSchema,
        status: statusSchema,
        cursor: idSchema,
    })
    .partial();
export type AbsenceFilter = z.infer<typeof absenceFilterSchema>;

export const absenceTotalsFilterSchema = classQuerySchema.extend({
    term: z.coerce.number().pipe(z.literal(TERMS)).optional(),
});
export type AbsenceTotalsFilter = z.infer<typeof absenceTotalsFilterSchema>;

export const pendingCountFilterSchema = z.object({ classTeacherId: idSchema });
export type PendingCountFilter = z.infer<typeof pendingCountFilterSchema>;

export const attendanceFilterSchema = z.object({ schoolId: idSchema, date: dateSchema });
export type AttendanceFilter = z.infer<typeof attendanceFilterSchema>;

/** The query string that identifies one lesson. `studentId` is set for an individual lesson. */
export const rollLessonSchema = z.object({
    ...lessonShape,
    lessonNo: z.coerce.number().pipe(lessonNoSchema),
    studentId: idSchema.optional(),
});
export type RollLesson = z.infer<typeof rollLessonSchema>;

export const rollCallSchema = z.object({
    ...lessonShape,
    studentId: idSchema.optional(),
    absentStudentIds: z.array(idSchema).max(MAX_ROLL_SIZE),
});
export type RollCallInput = z.infer<typeof rollCallSchema>;
