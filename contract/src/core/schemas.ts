import * as z from 'zod';

export const MAX_NAME_LENGTH = 120;

export type List<Item> = { items: Item[]; next?: string | null };

export const idSchema = z.guid();
export const timeSchema = z.iso.time({ precision: -1, error: 'invalid_time' });
export const timestampSchema = z.iso.datetime({ offset: true, error: 'invalid_date' });
export const dateSchema = z.iso
    .date('invalid_date')
    .refine((date) => date >= '1900-01-01' && date <= '2199-12-31', 'invalid_date');

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength)
        .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid_value');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
    return createTextSchema(maxLength).min(1, 'required');
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);

export const studentQuerySchema = z.object({ studentId: idSchema });
export const classQuerySchema = z.object({ classId: idSchema });
export const schoolQuerySchema = z.object({ schoolId: idSchema.optional() });
