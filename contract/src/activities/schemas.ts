import * as z from 'zod';
import { createTextSchema, idSchema, nameSchema, timeSchema, WEEKDAYS } from '../core';
import { ACTIVITY_CATEGORIES, ACTIVITY_NOTE_KINDS } from './types';

export const MAX_ACTIVITY_MEETINGS = 7;
const MAX_MEMBERS_PER_BATCH = 200;

const meetingSchema = z
    .object({
        weekday: z.literal(WEEKDAYS),
        start: timeSchema,
        end: timeSchema,
        room: createTextSchema(40).default(''),
    })
    .refine(({ start, end }) => start < end, { error: 'end_before_start', path: ['end'] });

const activityFields = z
    .object({
        name: nameSchema,
        leaderId: idSchema.nullable(),
        category: z.enum(ACTIVITY_CATEGORIES),
        description: createTextSchema(2000),
        schedule: createTextSchema(500),
        meetings: z.array(meetingSchema).max(MAX_ACTIVITY_MEETINGS),
        acceptsRequests: z.boolean(),
    })
    .partial();

export const activitySchema = activityFields.extend({
    name: nameSchema,
    schoolId: idSchema.optional(),
});
export type ActivityInput = z.infer<typeof activitySchema>;
export type ActivityFormValues = z.input<typeof activitySchema>;

export const activityPatchSchema = activityFields.extend({ archived: z.boolean().optional() });
export type ActivityPatch = z.infer<typeof activityPatchSchema>;

export const activityFilterSchema = z.object({ schoolId: idSchema, studentId: idSchema }).partial();

export const activityQuerySchema = z.object({ activityId: idSchema });

export const activityMemberSchema = z.object({
    activityId: idSchema,
    studentId: idSchema,
    status: z.enum(['requested', 'active', 'finished']).optional(),
});
export type ActivityMemberInput = z.infer<typeof activityMemberSchema>;

export const activityMemberBatchSchema = z.object({
    activityId: idSchema,
    studentIds: z.array(idSchema).min(1, 'activity_students_required').max(MAX_MEMBERS_PER_BATCH),
});
export type ActivityMemberBatch = z.infer<typeof activityMemberBatchSchema>;

export const activityMemberPatchSchema = z.object({
    status: z.enum(['active', 'declined', 'finished']),
});
export type ActivityMemberPatch = z.infer<typeof activityMemberPatchSchema>;

export const activityMemberFilterSchema = z
    .object({ activityId: idSchema, studentId: idSchema, classId: idSchema })
    .partial();
export type ActivityMemberFilter = z.infer<typeof activityMemberFilterSchema>;

export const activityNotePatchSchema = z
    .object({ kind: z.enum(ACTIVITY_NOTE_KINDS), title: nameSchema, body: createTextSchema(2000) })
    .partial();

export const activityNoteSchema = activityNotePatchSchema.extend({
    activityId: idSchema,
    title: nameSchema,
});
export type ActivityNoteInput = z.infer<typeof activityNoteSchema>;
