import * as z from 'zod';
import { areDistinct, idSchema } from '../core';
import { classSchema, schoolYearSchema } from '../school';

const MAX_CLASS_COUNT = 400;
const MAX_DECISION_COUNT = 4000;

export type RolloverStudent = {
    id: string;
    fullName: string;
    surname: string;
    classId: string;
    /** True when one of the year's final grades is 1. */
    hasFailingGrade: boolean;
};

/** The year to carry forward, with the students who are still enrolled in it. */
export type RolloverSource = {
    yearId: string;
    /** True after a first run, which left these students undecided. */
    isClosed: boolean;
    students: RolloverStudent[];
};

export type RolloverResult = { yearId: string; settledCount: number };

export const rolloverSourceQuerySchema = z.object({ schoolId: idSchema });

const nextYearSchema = schoolYearSchema.omit({ schoolId: true });
export type NextYear = z.infer<typeof nextYearSchema>;

export const nextClassSchema = classSchema.pick({ name: true });

/** `outcome` becomes the end reason of the student's enrolment. */
const decisionSchema = z.discriminatedUnion('outcome', [
    z.object({
        studentId: idSchema,
        outcome: z.enum(['promoted', 'repeated']),
        className: nextClassSchema.shape.name,
    }),
    z.object({ studentId: idSchema, outcome: z.enum(['graduated', 'left_after_year']) }),
]);

export const rolloverSchema = z.object({
    sourceYearId: idSchema,
    year: nextYearSchema,
    classes: z.array(nextClassSchema.extend({ sourceClassId: idSchema })).max(MAX_CLASS_COUNT),
    decisions: z
        .array(decisionSchema)
        .max(MAX_DECISION_COUNT)
        .refine(
            (decisions) => areDistinct(decisions.map(({ studentId }) => studentId)),
            'duplicate',
        ),
});
export type RolloverInput = z.infer<typeof rolloverSchema>;
