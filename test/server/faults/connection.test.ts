import { userInfo } from 'node:os';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildClientConfig } from '../../../server/src/db/connection';
import { migrateDatabase } from '../../../server/src/db/migrate';
import { assertGrantsPresent, createPool } from '../../../server/src/db/pool';
import { createLogger } from '../../../server/src/logger';
import { createDatabase } from './support/processes';

async function createRequestPool(options = '') {
    const database = await createDatabase();
    const url = new URL(database.url);
    url.searchParams.set('options', options);
    const role = await migrateDatabase(url.href);
    const pool = createPool({
        databaseUrl: url.href,
        role,
        size: 1,
        logger: createLogger('silent'),
    });
    onTestFinished(() => pool.end());
    const getSetting = async (name) => (await pool.query(`show ${name}`)).rows[0][name];
    return { database, pool, role, getSetting };
}

test('the options in DATABASE_URL apply to requests', async () => {
    const { getSetting } = await createRequestPool('-c work_mem=7MB');
    expect(await getSetting('work_mem')).toBe('7MB');
});

test('the options in DATABASE_URL cannot override what the access rules depend on', async () => {
    const { getSetting, role } = await createRequestPool(
        '-c role=none -c search_path=public -c default_transaction_isolation=serializable',
    );
    expect(await getSetting('role')).toBe(role);
    expect(await getSetting('search_path')).toBe('zvono');
    expect(await getSetting('transaction_isolation')).toBe('read committed');
});

test('a DATABASE_URL without a user name connects as the operating system user', () => {
    vi.stubEnv('PGUSER', undefined);
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(buildClientConfig('postgres://localhost/zvono').user).toBe(userInfo().username);
});

test('the start-up check rejects a database that was restored without its grants', async () => {
    const { database, pool } = await createRequestPool();
    await database.queryRows('revoke all on all tables in schema zvono from public');
    await expect(assertGrantsPresent(pool)).rejects.toThrow('The tables have no grants');
});
