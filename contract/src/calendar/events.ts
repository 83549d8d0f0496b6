import * as z from 'zod';
import {
    createTextSchema,
    dateSchema,
    idSchema,
    nameSchema,
    timestampSchema,
    type Timestamp,
} from '../core';

const MAX_DESCRIPTION_LENGTH = 500;

export type CalendarEvent = {
    id: string;
    schoolId: string;
    /** Null for an event of the whole school and for a reminder. */
    classId: string | null;
    /** Set for a private reminder. */
    ownerProfileId: string | null;
    title: string;
    description: string;
    start: Timestamp;
    end: Timestamp | null;
    /** When true, only the school's dates of `start` and `end` count, and both are inclusive. */
    allDay: boolean;
};

const eventTimestampSchema = timestampSchema.refine(
    (timestamp) => dateSchema.safeParse(timestamp.split('T')[0]).success,
    'invalid_date',
);

const eventFieldsSchema = z.object({
    title: nameSchema,
    description: createTextSchema(MAX_DESCRIPTION_LENGTH).optional(),
    classId: idSchema.nullish(),
    start: eventTimestampSchema,
    end: eventTimestampSchema.nullish(),
    allDay: z.boolean().optional(),
});

export const calendarEventSchema = eventFieldsSchema.extend({
    schoolId: idSchema.optional(),
    ownerProfileId: idSchema.nullish(),
});
export type CalendarEventInput = z.infer<typeof calendarEventSchema>;

export const calendarEventPatchSchema = eventFieldsSchema.partial();

export const calendarFilterSchema = z
    .object({ studentId: idSchema, schoolId: idSchema, classId: idSchema })
    .partial();
export type CalendarFilter = z.infer<typeof calendarFilterSchema>;
