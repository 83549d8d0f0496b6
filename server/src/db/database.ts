import { Refusal } from '@zvono/contract';
import type { Request } from 'express';
import pg from 'pg';
import { getBearerToken, hashSecret } from '../http/tokens';
import { runIdempotently } from './idempotency';
import { prepareStatement, type SqlParam } from './statement';
import { runTransaction, type TransactionCallback } from './transaction';

/** A request with a bearer token, or the token itself. */
export type Caller = Request | string;

/** Runs SQL as the caller, under row-level security. Reads return JSON text for `sendJson`. */
export type Database = {
    /** The first row of `sql` as an object; refuses with not_found when there is none. */
    readRow: (caller: Caller, sql: string, params?: SqlParam[]) => Promise<string>;
    /** The rows of `sql` as `{ items }`. */
    readList: (caller: Caller, sql: string, params?: SqlParam[]) => Promise<string>;
    transact: <Result>(caller: Caller, callback: TransactionCallback<Result>) => Promise<Result>;
    /** For requests that create rows. The result is stored for a day, so it must hold no secret. */
    transactOnce: <Result>(
        request: Request,
        callback: TransactionCallback<Result>,
    ) => Promise<Result>;
};

function hashCallerToken(caller: Caller): Buffer {
    return hashSecret(typeof caller === 'string' ? caller : getBearerToken(caller));
}

export function prepareAuthentication(caller: Caller): pg.QueryConfig {
    return prepareStatement(
        'select profile_id as "profileId", session_id as "sessionId" from authenticate_session($1)',
        [hashCallerToken(caller)],
    );
}

/**
 * Authenticates and evaluates `jsonSql` in one statement, which is its own transaction. The FROM
 * clause runs first, so it has set the caller's identity before the select list reads any row.
 */
async function readJson(
    pool: pg.Pool,
    caller: Caller,
    jsonSql: string,
    params: SqlParam[] = [],
): Promise<string> {
    const statement = prepareStatement(
        `select (${jsonSql})::text as json
         from authenticate_session($${params.length + 1}), set_config('transaction_read_only', 'on', true)`,
        [...params, hashCallerToken(caller)],
    );
    // pool.query() would close the connection after each refusal.
    const client = await pool.connect();
    const { rows } = await client.query<{ json: string | null }>(statement).catch((error) => {
        const isConnectionUsable = error instanceof pg.DatabaseError && error.severity === 'ERROR';
        client.release(!isConnectionUsable);
        throw error;
    });
    client.release();
    if (rows[0].json === null) throw new Refusal('not_found');
    return rows[0].json;
}

export function createDatabase(requestPool: pg.Pool): Database {
    return {
        readRow(caller, sql, params) {
            const jsonSql = `select to_json(item) from (${sql}) item limit 1`;
            return readJson(requestPool, caller, jsonSql, params);
        },
        async readList(caller, sql, params) {
            const jsonSql = `select coalesce(json_agg(item), '[]') from (${sql}) item`;
            return `{"items":${await readJson(requestPool, caller, jsonSql, params)}}`;
        },
        transact(caller, callback) {
            return runTransaction(requestPool, callback, prepareAuthentication(caller));
        },
        transactOnce(request, callback) {
            return runTransaction(
                requestPool,
                (transaction) => runIdempotently(transaction, request, callback),
                prepareAuthentication(request),
            );
        },
    };
}
