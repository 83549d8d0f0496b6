import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg parses a date to local midnight, which shifts it across time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

type PoolOptions = {
    databaseUrl: string;
    size: number;
    logger: Logger;
    /** The role to run as. Without it the pool runs as the owner and bypasses row-level security. */
    role?: string;
};

export function createPool({ databaseUrl, size, logger, role }: PoolOptions): pg.Pool {
    const config = parseIntoClientConfig(databaseUrl);
    const options = [
        config.options,
        '-c search_path=zvono -c jit=off -c timezone=UTC -c datestyle=ISO',
        role && `-c role=${role} -c statement_timeout=60s`,
    ];
    const pool = new pg.Pool({
        ...config,
        options: options.filter(Boolean).join(' '),
        max: size,
        pipeline: true,
        // Idle connections stay open because each holds its prepared statements and plans.
        idleTimeoutMillis: 0,
        keepAlive: true,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
    // The pool removes its own listener at checkout. The failing query reports the error.
    pool.on('connect', (client) => client.on('error', () => {}));
    return pool;
}

export async function assertRowSecurityActive(requestPool: pg.Pool): Promise<void> {
    const { rows } = await requestPool.query<{ relname: string }>(
        `select relname from pg_class
         where relnamespace = 'zvono'::regnamespace and relkind in ('r', 'p')
            and not row_security_active(oid)`,
    );
    if (rows.length > 0) {
        throw new Error(
            `Row-level security is not active on: ${rows.map((row) => row.relname).join(', ')}`,
        );
    }
}
