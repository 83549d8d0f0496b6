import * as z from 'zod';
import {
    createRequiredTextSchema,
    createTextSchema,
    dateSchema,
    idSchema,
    MAX_NAME_LENGTH,
    nameSchema,
} from '../core';
import { STAFF_ROLES } from './types';

const MAX_LABEL_LENGTH = 40;
const MAX_ROSTER_SIZE = 500;

const labelSchema = createRequiredTextSchema(MAX_LABEL_LENGTH);

const yearFields = z.object({
    label: labelSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    termSplit: dateSchema,
});
export const schoolYearSchema = yearFields.extend({ schoolId: idSchema.optional() });
export const schoolYearPatchSchema = yearFields.partial();
export type SchoolYearInput = z.infer<typeof schoolYearSchema>;

const staffFields = z.object({ fullName: nameSchema, role: z.enum(STAFF_ROLES) });
export const staffSchema = staffFields.extend({ schoolId: idSchema.optional() });
export const staffPatchSchema = staffFields.extend({ retired: z.boolean() }).partial();
export type StaffInput = z.infer<typeof staffSchema>;
export type StaffPatch = z.infer<typeof staffPatchSchema>;

const classFields = z.object({ name: labelSchema, classTeacherId: idSchema.nullish() });
export const classSchema = classFields.extend({ yearId: idSchema });
export const classPatchSchema = classFields.partial();
export type ClassInput = z.infer<typeof classSchema>;

const subjectFields = z.object({
    name: nameSchema,
    teacherId: idSchema.nullish(),
    /** When omitted, a non-empty `studentIds` makes it false. */
    wholeClass: z.boolean().optional(),
    studentIds: z.array(idSchema).max(MAX_ROSTER_SIZE).optional(),
});
export const subjectSchema = subjectFields.extend({ classId: idSchema });
export const subjectPatchSchema = subjectFields.partial();
export type SubjectInput = z.infer<typeof subjectSchema>;

export const subjectCopySchema = z.object({ classId: idSchema, sourceClassId: idSchema });
export type SubjectCopyInput = z.infer<typeof subjectCopySchema>;

export const studentSchema = z.object({
    classId: idSchema,
    fullName: nameSchema,
    /** When empty, the last word of `fullName`. */
    surname: createTextSchema(MAX_NAME_LENGTH).optional(),
    birthDate: dateSchema,
    studentNo: labelSchema,
    programme: createTextSchema(MAX_NAME_LENGTH).optional(),
});
export const studentPatchSchema = studentSchema.partial();
export type StudentInput = z.infer<typeof studentSchema>;

/** `date` is the last day at the school; today by default. */
export const studentLeavingSchema = z.object({ date: dateSchema.optional() });
export type StudentLeavingInput = z.infer<typeof studentLeavingSchema>;
