import * as z from 'zod';
import { idSchema } from '../core';

export const EXPORT_KINDS = ['students', 'grades', 'absences'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const MAX_EXPORT_ROWS = 300_000;

export const exportQuerySchema = z.object({ yearId: idSchema, classId: idSchema.optional() });
export type ExportQuery = z.infer<typeof exportQuerySchema>;
