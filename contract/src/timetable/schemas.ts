import * as z from 'zod';
import { createTextSchema, dateSchema, idSchema, nameSchema, timeSchema } from '../core';

export const LESSON_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5, 6];

const MAX_ROOM_LENGTH = 60;
const MAX_NOTE_LENGTH = 200;

export const lessonNoSchema = z.literal(LESSON_NUMBERS, 'lesson_no_out_of_range');
const schoolWeekdaySchema = z.literal(SCHOOL_WEEKDAYS, 'weekday_out_of_range');
const roomSchema = createTextSchema(MAX_ROOM_LENGTH);

const END_BEFORE_START = { error: 'end_before_start', path: ['end'] };

function isStartBeforeEnd({ start, end }: { start?: string | null; end?: string | null }): boolean {
    return !start || !end || start < end;
}

const slotFieldsSchema = z.object({
    weekday: schoolWeekdaySchema,
    lessonNo: lessonNoSchema,
    subjectId: idSchema,
    studentId: idSchema.nullish(),
    start: timeSchema.nullish(),
    end: timeSchema.nullish(),
    room: roomSchema.optional(),
});

export const timetableSlotSchema = slotFieldsSchema
    .extend({ classId: idSchema })
    .refine(({ start, end }) => start || !end, { error: 'required', path: ['start'] })
    .refine(({ start, end }) => end || !start, { error: 'required', path: ['end'] })
    .refine(isStartBeforeEnd, END_BEFORE_START);
export type TimetableSlotInput = z.infer<typeof timetableSlotSchema>;

export const timetableSlotPatchSchema = slotFieldsSchema
    .partial()
    .refine(isStartBeforeEnd, END_BEFORE_START);

export const timetableSlotFilterSchema = z
    .object({ schoolId: idSchema, classId: idSchema, studentId: idSchema })
    .partial();

export const timetableFilterSchema = z
    .object({
        studentId: idSchema,
        teacherId: idSchema,
        classId: idSchema,
        yearId: idSchema,
        currentYearOf: idSchema,
    })
    .partial();
export type TimetableFilter = z.infer<typeof timetableFilterSchema>;

const bellPeriodsSchema = z
    .array(
        z.object({ start: timeSchema, end: timeSchema }).refine(isStartBeforeEnd, END_BEFORE_START),
    )
    .min(1, 'required')
    .max(LESSON_NUMBERS.length)
    .superRefine((periods, context) => {
        const index = periods.findIndex(
            (period, periodIndex) => periodIndex > 0 && period.start < periods[periodIndex - 1].end,
        );
        if (index < 0) return;
        context.addIssue({
            code: 'custom',
            message: 'bell_periods_overlap',
            path: [index, 'start'],
        });
    });

const bellScheduleFieldsSchema = z.object({ name: nameSchema, periods: bellPeriodsSchema });
export const bellScheduleSchema = bellScheduleFieldsSchema.extend({
    schoolId: idSchema.optional(),
});
export type BellScheduleInput = z.infer<typeof bellScheduleSchema>;
export const bellSchedulePatchSchema = bellScheduleFieldsSchema.partial();

export const classShiftSchema = z.object({ weekAScheduleId: idSchema, weekBScheduleId: idSchema });

const dayExceptionFieldsSchema = z.object({
    name: nameSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    followsWeekday: schoolWeekdaySchema.nullish(),
});
export const dayExceptionSchema = dayExceptionFieldsSchema
    .extend({ schoolId: idSchema.optional(), endDate: dateSchema.nullish() })
    .transform((input) => ({ ...input, endDate: input.endDate ?? input.startDate }));
export type DayExceptionInput = z.infer<typeof dayExceptionSchema>;
export const dayExceptionPatchSchema = dayExceptionFieldsSchema.partial();

export const lessonChangePatchSchema = z
    .object({
        cancelled: z.boolean(),
        room: roomSchema,
        substituteId: idSchema.nullable(),
        note: createTextSchema(MAX_NOTE_LENGTH),
    })
    .partial();
export const lessonChangeSchema = lessonChangePatchSchema.extend({
    slotId: idSchema,
    date: dateSchema,
});
export type LessonChangeInput = z.infer<typeof lessonChangeSchema>;
