import pg from 'pg';
import { connectClient } from '../server/src/db/connection';
import { getRequestRoleName } from '../server/src/db/migrate';

/** DATABASE_URL or the local default, optionally pointed at another database of that server. */
export function getDatabaseUrl(databaseName?: string): string {
    const url = new URL(process.env.DATABASE_URL || 'postgres://localhost/zvono_dev');
    if (databaseName) url.pathname = `/${databaseName}`;
    return url.href;
}

async function queryCluster(sql: string, params: string[] = []): Promise<pg.QueryResult> {
    const client = await connectClient(getDatabaseUrl('postgres'));
    try {
        return await client.query(sql, params);
    } finally {
        await client.end();
    }
}

export async function createDatabaseIfMissing(name: string, template = 'template0'): Promise<void> {
    const existing = await queryCluster('select from pg_database where datname = $1', [name]);
    if (existing.rowCount) return;
    await queryCluster(
        `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
    );
}

export async function dropDatabase(name: string): Promise<void> {
    const sql = `drop database if exists ${pg.escapeIdentifier(name)}`;
    // FORCE can be denied to a non-superuser while autovacuum runs, which a plain drop cancels.
    await queryCluster(`${sql} with (force)`).catch(() => queryCluster(sql));
    await queryCluster(`drop role if exists ${getRequestRoleName(name)}`);
}
