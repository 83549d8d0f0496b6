import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// pg gives these errors no code.
const PG_CONNECTION_ERROR =
    /^Connection terminated|^timeout (expired|exceeded)|is not queryable$|^Cannot use a pool/;
const CONNECT_SYSCALLS = ['connect', 'getaddrinfo'];
const DISCONNECT_CODES = ['ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH', 'ENETUNREACH'];

export function buildClientConfig(databaseUrl: string): pg.ClientConfig {
    const config = parseIntoClientConfig(databaseUrl);
    return {
        fallback_application_name: 'zvono',
        ...config,
        // The same default as psql. pg's own is $USER, which containers do not set.
        user: config.user || process.env.PGUSER || userInfo().username,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    };
}

/** Opens a connection outside any pool. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
    const client = new pg.Client(buildClientConfig(databaseUrl));
    // Without a listener, a disconnect would end the process. The failing query reports the error.
    client.on('error', () => {});
    await client.connect().catch((error: NodeJS.ErrnoException) => {
        // A refused connection to a dual-stack host is an AggregateError with an empty message.
        const reason = error.message || error.code;
        throw new Error(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Check that it is running and that DATABASE_URL is correct.`,
        );
    });
    return client;
}

/** True when a connection was lost, could not be opened, or did not become free in time. */
export function isConnectionError(error: unknown): boolean {
    if (error instanceof AggregateError) return error.errors.some(isConnectionError);
    if (!(error instanceof Error)) return false;
    const { message, syscall = '', code = '' }: NodeJS.ErrnoException = error;
    return (
        PG_CONNECTION_ERROR.test(message) ||
        CONNECT_SYSCALLS.includes(syscall) ||
        DISCONNECT_CODES.includes(code)
    );
}
