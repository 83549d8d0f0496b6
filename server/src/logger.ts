import pg from 'pg';
import { pino, type Logger } from 'pino';

/** PostgreSQL messages can quote row values, so only their identifiers are logged. */
function serializeError(error: unknown): object {
    if (error instanceof pg.DatabaseError) {
        const { code, table, column, constraint, routine } = error;
        // Class 42 reports mistakes in the statement text, which holds no user data.
        const message = code?.startsWith('42') ? error.message : undefined;
        return { type: 'DatabaseError', code, table, column, constraint, routine, message };
    }
    return error instanceof Error
        ? { type: error.name, stack: error.stack }
        : { type: typeof error };
}

export function createLogger(level: string): Logger {
    return pino({ level, base: undefined, serializers: { err: serializeError } });
}
