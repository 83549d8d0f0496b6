import { onTestFinished } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../../../support/database';
import { SOURCE_ENTRY, startServerProcess } from '../../../support/serverProcess';

/** A database that is dropped when the current test ends. */
export async function createDatabase(template?: string) {
    const database = await createTestDatabase(template);
    onTestFinished(() => database.drop());
    return database;
}

/** A server process that is killed when the current test ends. */
export async function startServer(database: TestDatabase, environment = {}) {
    const server = await startServerProcess(SOURCE_ENTRY, {
        DATABASE_URL: database.url,
        DATABASE_POOL_SIZE: '3',
        ...environment,
    });
    onTestFinished(() => server.stop('SIGKILL'));
    return { ...server, database };
}
