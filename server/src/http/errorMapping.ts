import {
    isRefusalCode,
    localizeText,
    Refusal,
    REFUSALS,
    type Language,
    type RefusalCode,
    type RefusalDefinition,
} from '@zvono/contract';
import type { ErrorRequestHandler } from 'express';
import multer from 'multer';
import pg from 'pg';
import type { Logger } from 'pino';
import { isConnectionError } from '../db/connection';
import { getRecordLabel } from './recordLabels';
import { getRequestLanguage } from './request';

const RAISED_REFUSAL = 'ZV001';
const FOREIGN_KEY_VIOLATION = '23503';

/** By SQLSTATE, or by its two-character class. */
const REFUSAL_BY_SQL_STATE: Record<string, RefusalCode> = {
    '08': 'unavailable',
    '22': 'invalid_value',
    '23': 'invalid_value',
    '23503': 'not_found',
    '23505': 'duplicate',
    '25P03': 'unavailable',
    '28': 'unavailable',
    '3D': 'unavailable',
    '40': 'unavailable',
    '42501': 'forbidden',
    '53': 'unavailable',
    '55': 'unavailable',
    '57': 'unavailable',
};

const REFUSAL_BY_CONSTRAINT = new Map(
    Object.entries<RefusalDefinition>(REFUSALS).flatMap(([code, { constraint }]) =>
        constraint ? [[constraint, code as RefusalCode]] : [],
    ),
);

function convertDatabaseError(error: pg.DatabaseError): Refusal {
    const { code: sqlState = '', message, column, detail, constraint = '' } = error;
    if (sqlState === RAISED_REFUSAL && isRefusalCode(message)) {
        return new Refusal(message, {
            field: column,
            params: JSON.parse(detail ?? 'null') ?? undefined,
        });
    }
    return new Refusal(
        REFUSAL_BY_CONSTRAINT.get(constraint) ??
            REFUSAL_BY_SQL_STATE[sqlState] ??
            REFUSAL_BY_SQL_STATE[sqlState.slice(0, 2)] ??
            'server_error',
    );
}

export function convertToRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
    if (error instanceof multer.MulterError) {
        return new Refusal(error.code === 'LIMIT_FILE_SIZE' ? 'too_large' : 'malformed_request');
    }
    // Errors from Express and its body parser carry an HTTP status.
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
    if (status === 404) return new Refusal('not_found');
    if (status === 413) return new Refusal('too_large');
    if (status < 500) return new Refusal('malformed_request');
    return new Refusal(isConnectionError(error) ? 'unavailable' : 'server_error');
}

/** On DELETE, a foreign key violation means that rows of `error.table` reference the target. */
function convertDeleteError(error: unknown, language: Language): Refusal {
    if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
        const records = localizeText(getRecordLabel(error.table ?? ''), language);
        return new Refusal('in_use', { params: { records } });
    }
    return convertToRefusal(error);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error, request, response, _next) => {
        const language = getRequestLanguage(request);
        const refusal =
            request.method === 'DELETE'
                ? convertDeleteError(error, language)
                : convertToRefusal(error);
        if (refusal.status >= 500) {
            // The route pattern is logged instead of the URL, which contains ids.
            logger.error(
                { err: error, method: request.method, route: request.route?.path },
                'request failed',
            );
        }
        if (response.headersSent) response.destroy();
        else response.status(refusal.status).type('json').json(refusal.toBody(language));
    };
}
