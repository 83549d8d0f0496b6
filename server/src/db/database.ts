import { Refusal } from '@zvono/contract';
import type { Request } from 'express';
import type pg from 'pg';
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

export function prepareAuthentication(caller: Caller): pg.QueryConfig {
    const token = typeof caller === 'string' ? caller : getBearerToken(caller);
    return prepareStatement(
        'select profile_id as "profileId", session_id as "sessionId" from authenticate_session($1)',
        [hashSecret(token)],
    );
}

/** Sends BEGIN, authentication, `statement` and COMMIT in one round trip. */
async function readJson(pool: pg.Pool, caller: Caller, statement: pg.QueryConfig): Promise<string> {
    const authentication = prepareAuthentication(caller);
    const client = await pool.connect();
    const [, authenticated, read, committed] = await Promise.allSettled([
        client.query('begin read only'),
        client.query(authentication),
        client.query<{ json: string }>(statement),
        client.query('commit'),
    ]);
    client.release(committed.status === 'rejected');
    if (authenticated.status === 'rejected') throw authenticated.reason;
    if (read.status === 'rejected') throw read.reason;
    if (read.value.rows.length === 0) throw new Refusal('not_found');
    return read.value.rows[0].json;
}

export function createDatabase(requestPool: pg.Pool): Database {
    return {
        readRow(caller, sql, params) {
            const text = `select to_json(item)::text as json from (${sql}) item`;
            return readJson(requestPool, caller, prepareStatement(text, params));
        },
        readList(caller, sql, params) {
            const text = `select json_build_object('items', coalesce(json_agg(item), '[]'))::text as json
                from (${sql}) item`;
            return readJson(requestPool, caller, prepareStatement(text, params));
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
