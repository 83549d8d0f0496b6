import { idSchema, Refusal, resolveLanguage, type Language } from '@zvono/contract';
import type { Request } from 'express';

export function getRequestLanguage(request: Request): Language {
    return resolveLanguage(request.acceptsLanguages()[0]);
}

/** The `:id` path parameter. A malformed id identifies nothing, so it is a 404. */
export function getIdParam(request: Request): string {
    const result = idSchema.safeParse(request.params.id);
    if (!result.success) throw new Refusal('not_found');
    return result.data;
}
