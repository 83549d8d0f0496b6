import {
    dateSchema,
    excuseLessonNosSchema,
    excusePeriodCheck,
    isDateInSpan,
    messageBodySchema,
    type ExcusePeriod,
    type SchoolYear,
} from '@zvono/contract';
import * as z from 'zod';

export type ExcuseFormValues = ExcusePeriod & { body: string };

/** The year is checked here too, since a queued excuse that the server refuses cannot be edited. */
export function createExcuseFormSchema(
    year: SchoolYear | undefined,
): z.ZodType<ExcuseFormValues, ExcuseFormValues> {
    const dateInYearSchema = dateSchema.refine(
        (date) => !year || isDateInSpan(date, year),
        'date_outside_year',
    );
    return z
        .object({
            fromDate: dateInYearSchema,
            toDate: dateInYearSchema,
            lessonNos: excuseLessonNosSchema,
            body: messageBodySchema,
        })
        .check(excusePeriodCheck);
}
