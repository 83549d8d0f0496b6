import * as z from 'zod';
import { dateSchema, timeSchema } from '../core';
import { calendarEventSchema } from './events';
import type { EventSpan } from './eventTimes';

/** An event as it is typed, on the school's clock. Values of hidden fields are left out of `span`. */
export const calendarEventFormSchema = calendarEventSchema
    .pick({ title: true, description: true, classId: true })
    .extend({
        allDay: z.boolean(),
        multiDay: z.boolean(),
        startDate: dateSchema,
        endDate: dateSchema.nullable(),
        startTime: timeSchema.nullable(),
        endTime: timeSchema.nullable(),
    })
    .superRefine(({ allDay, multiDay, startDate, endDate, startTime, endTime }, context) => {
        const refuseField = (field: keyof EventSpan, message: string): void =>
            context.addIssue({ code: 'custom', message, path: [field] });

        if (multiDay && !endDate) refuseField('endDate', 'required');
        if (multiDay && endDate && endDate < startDate) refuseField('endDate', 'end_before_start');
        if (allDay) return;

        const isSameDay = !multiDay || endDate === startDate;
        if (!startTime) refuseField('startTime', 'required');
        if (multiDay && !endTime) refuseField('endTime', 'required');
        if (isSameDay && startTime && endTime && endTime <= startTime)
            refuseField('endTime', 'end_before_start');
    })
    .transform(({ allDay, multiDay, startDate, endDate, startTime, endTime, ...details }) => {
        const span: EventSpan = {
            startDate,
            endDate: multiDay && endDate ? endDate : startDate,
            startTime: allDay ? null : startTime,
            endTime: allDay ? null : endTime,
        };
        return { ...details, span };
    });
export type CalendarEventFormOutput = z.output<typeof calendarEventFormSchema>;
