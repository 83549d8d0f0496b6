import { userInfo } from 'node:os';
import pg from 'pg';
import { getRequestRoleName } from '../server/src/db/migrate';

/** DATABASE_URL or the local default, optionally pointed at another database of that server. */
export function getDatabaseUrl(databaseName?: string): string {
    const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
    const url = new URL(process.env.DATABASE_URL || `postgres://${user}@localhost/zvono_dev`);
    if (databaseName) url.pathname = `/${databaseName}`;
    return url.href;
}

async function queryCluster(sql: string, params: string[] = []): Promise<pg.QueryResult> {
    const client = new pg.Client(getDatabaseUrl('postgres'));
    await client.connect().catch((error: NodeJS.ErrnoException) => {
        const reason = error.message || error.code;
        throw new Error(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it or set DATABASE_URL.`,
        );
    });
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
    await queryCluster(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
    await queryCluster(`drop role if exists ${getRequestRoleName(name)}`);
}
