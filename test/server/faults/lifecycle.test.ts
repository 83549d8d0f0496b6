import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../../../server/src/paths';
import { TEST_ENVIRONMENT } from '../../support/environment';
import { buildGradeBody } from '../../support/grades';
import { createSchool } from '../../support/school';
import { SOURCE_ENTRY } from '../../support/serverProcess';
import { openSocket } from '../../support/socketClient';
import { startDatabaseProxy } from './support/databaseProxy';
import { holdLocks, waitForBlockedQueries } from './support/locks';
import { createDatabase, startServer } from './support/processes';

async function runFailingServer(environment: Record<string, string>) {
    const { code, stdout, stderr } = await promisify(execFile)(process.execPath, SOURCE_ENTRY, {
        env: { ...process.env, ...TEST_ENVIRONMENT, NODE_NO_WARNINGS: '1', ...environment },
    }).catch((error) => error);
    return { exitCode: code, lines: `${stdout}${stderr}`.trim().split('\n') };
}

test('two servers that start together on an empty database migrate it once', async () => {
    const database = await createDatabase('template0');

    await Promise.all([startServer(database), startServer(database)]);

    const applied = await database.queryRows(
        'select name from zvono_migrations.applied order by id',
    );
    expect(applied.map(({ name }) => `${name}.sql`)).toEqual(
        readdirSync(MIGRATIONS_DIRECTORY).sort(),
    );
});

describe('a failed start prints one line', () => {
    test('when PostgreSQL is unreachable', async () => {
        const proxy = await startDatabaseProxy((await createDatabase()).url);
        proxy.stop();

        expect(await runFailingServer({ DATABASE_URL: proxy.url })).toEqual({
            exitCode: 1,
            lines: [expect.stringMatching(/^Cannot connect to PostgreSQL at 127\.0\.0\.1:/)],
        });
    });

    test('when the port is in use', async () => {
        const database = await createDatabase();
        const listener = createServer().listen(0);
        onTestFinished(() => void listener.close());
        await once(listener, 'listening');
        const port = String((listener.address() as AddressInfo).port);

        expect(await runFailingServer({ DATABASE_URL: database.url, PORT: port })).toEqual({
            exitCode: 1,
            lines: [expect.stringContaining('address already in use')],
        });
    });
});

describe('on SIGTERM the server exits with status 0', () => {
    test('after answering the request in flight', async () => {
        const database = await createDatabase();
        const server = await startServer(database);
        const school = await createSchool(server);
        const { closeCode } = await openSocket(server.url, school.parent.token);
        const lock = await holdLocks(database, 'lock table grades');
        const pendingResponse = school.teacher.post('/grades', buildGradeBody(school));
        await waitForBlockedQueries(database);

        const exitCode = server.stop('SIGTERM');
        await closeCode;
        await lock.commit();

        const { status, headers } = await pendingResponse;
        expect([status, headers.get('Connection')]).toEqual([201, 'close']);
        expect(await exitCode).toBe(0);
    });

    test('while PostgreSQL is unreachable', async () => {
        const database = await createDatabase();
        const proxy = await startDatabaseProxy(database.url);
        const server = await startServer(database, { DATABASE_URL: proxy.url });

        proxy.stop();

        expect(await server.stop('SIGTERM')).toBe(0);
    });
});
