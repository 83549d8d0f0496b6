import * as z from 'zod';
import { idSchema } from '../core';

export const IMPORT_LIMITS = {
    fileMegabytes: 5,
    unpackedMegabytes: 30,
    rowCount: 20_000,
    columnCount: 100,
};
export const MAX_IMPORT_FILE_BYTES = IMPORT_LIMITS.fileMegabytes * 1024 * 1024;

export const importQuerySchema = z.object({
    yearId: idSchema,
    commit: z.stringbool().optional(),
    sheetIndex: z.coerce.number().int().min(0).optional(),
    /** Overrides the header match: a field name per column, comma-separated; empty skips the column. */
    fields: z.string().optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;
