import { expect, onTestFinished } from 'vitest';
import type { TestDatabase } from '../../../support/database';

/** Runs `sql` in a transaction that stays open, with its locks, until `commit` is called. */
export async function holdLocks(database: TestDatabase, sql: string, params: unknown[] = []) {
    const client = await database.pool.connect();
    onTestFinished(() => client.release(true));
    await client.query('begin');
    await client.query(sql, params);
    return { client, commit: () => client.query('commit') };
}

export async function waitForBlockedQueries(database: TestDatabase, queryCount = 1) {
    const sql = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => database.queryRows(sql), { interval: 10 }).toHaveLength(queryCount);
}
