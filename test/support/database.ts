import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../scripts/databases';
import { createPool } from '../../server/src/db/pool';
import { insertRow, type RowValues } from '../../server/src/db/rows';
import { runTransaction } from '../../server/src/db/transaction';
import { createLogger } from '../../server/src/logger';

/** Terminates the servers' connections to the current database, and keeps the test's own. */
export const TERMINATE_SERVER_CONNECTIONS = `
    select pg_terminate_backend(pid), query from pg_stat_activity
    where datname = current_database() and usename = session_user
        and application_name <> current_setting('application_name')`;

/** A throwaway database. Its helpers run as the owner, outside row-level security. */
export async function createTestDatabase(template = process.env.TEMPLATE_DATABASE) {
    const name = `zvono_test_${randomBytes(6).toString('hex')}`;
    await createDatabaseIfMissing(name, template);
    const url = getDatabaseUrl(name);
    const poolUrl = new URL(url);
    poolUrl.searchParams.set('application_name', 'zvono_test');
    const pool = createPool({ databaseUrl: poolUrl.href, size: 2, logger: createLogger('silent') });
    return {
        name,
        url,
        pool,
        queryRows: async (sql: string, params: unknown[] = []) =>
            (await pool.query(sql, params)).rows,
        insertRow: (table: string, values: RowValues) =>
            runTransaction(pool, (transaction) => insertRow(transaction, table, values)),
        async drop() {
            await pool.end();
            await dropDatabase(name);
        },
    };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** A running server and its database. */
export type Backend = { url: string; database: TestDatabase };
