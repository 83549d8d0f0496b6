import * as z from 'zod';
import { idSchema, schoolQuerySchema } from '../core';

export const classFilterSchema = schoolQuerySchema.extend({ yearId: idSchema.optional() });
export type ClassFilter = z.infer<typeof classFilterSchema>;

export const subjectFilterSchema = classFilterSchema.extend({
    classId: idSchema.optional(),
    teacherId: idSchema.optional(),
    classTeacherId: idSchema.optional(),
    /** A school's id, which selects the year that `findCurrentYear` picks. */
    currentYearOf: idSchema.optional(),
    studentId: idSchema.optional(),
});
export type SubjectFilter = z.infer<typeof subjectFilterSchema>;

export const studentFilterSchema = schoolQuerySchema.extend({
    classId: idSchema.optional(),
    subjectId: idSchema.optional(),
});
export type StudentFilter = z.infer<typeof studentFilterSchema>;
