import { createHash } from 'node:crypto';
import { Logger as WorkerLogger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import type pg from 'pg';
import { createLogger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { connectClient } from './connection';
import { createPool } from './pool';

const MIGRATION_LOCK_KEY = 7_900_001;

/** Roles are cluster-wide, so the name is derived from the database to keep installations apart. */
export function getRequestRoleName(databaseName: string): string {
    return `zvono_request_${createHash('sha256').update(databaseName).digest('hex').slice(0, 12)}`;
}

async function createRequestRole(client: pg.Client): Promise<string> {
    const { rows } = await client.query<{ name: string }>('select current_database() as name');
    const role = getRequestRoleName(rows[0].name);
    const existing = await client.query('select from pg_roles where rolname = $1', [role]);
    if (existing.rowCount === 0) await client.query(`create role ${role} nologin`);
    await client.query(`grant ${role} to current_user`);
    await client.query(`grant usage on schema zvono to ${role}`);
    return role;
}

async function migrateJobQueue(databaseUrl: string): Promise<void> {
    const pgPool = createPool({ databaseUrl, size: 1, logger: createLogger('warn') });
    try {
        await runWorkerMigrations({ pgPool, logger: new WorkerLogger(() => () => {}) });
    } finally {
        await pgPool.end();
    }
}

/** Applies pending migrations, one server at a time, and returns the role that requests run as. */
export async function migrateDatabase(databaseUrl: string): Promise<string> {
    const client = await connectClient(databaseUrl);
    try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
        await migrateJobQueue(databaseUrl);
        await runMigrations({
            dbClient: client,
            dir: MIGRATIONS_DIRECTORY,
            direction: 'up',
            schema: 'zvono',
            createSchema: true,
            migrationsSchema: 'zvono_migrations',
            createMigrationsSchema: true,
            migrationsTable: 'applied',
            singleTransaction: true,
            noLock: true,
            log: () => {},
        });
        return await createRequestRole(client);
    } finally {
        await client.end();
    }
}
