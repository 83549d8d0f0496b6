import { setTimeout } from 'node:timers/promises';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createApiClient } from '../../support/apiClient';
import { createTestDatabase, TERMINATE_SERVER_CONNECTIONS } from '../../support/database';
import { addGrade } from '../../support/grades';
import { buildPdf, createSchoolWithThread, uploadFile } from '../../support/messages';
import { createSchool } from '../../support/school';
import { SOURCE_ENTRY, startServerProcess } from '../../support/serverProcess';
import { openSocket } from '../../support/socketClient';
import { startDatabaseProxy } from './support/databaseProxy';
import { startServer } from './support/processes';
import { listStoredIds, runWrites } from './support/writes';

const database = await createTestDatabase();
const proxy = await startDatabaseProxy(database.url);
const environment = { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '3' };
const servers = await Promise.all([1, 2].map(() => startServerProcess(SOURCE_ENTRY, environment)));
const serverUrls = servers.map(({ url }) => url);
const backend = { url: serverUrls[0], database };

afterEach(() => {
    expect(servers.map((server) => server.isRunning())).toEqual([true, true]);
});

afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
});

async function runDuringOutage(action) {
    proxy.stop();
    try {
        return await action();
    } finally {
        await proxy.restart();
    }
}

test('each write is stored once when a server is killed', async () => {
    const school = await createSchoolWithThread(backend);
    const killedServer = await startServer(database);

    const { acknowledgedIds, failures } = await runWrites(
        school,
        [killedServer.url, backend.url],
        (savedCount) => savedCount === 30 && killedServer.stop('SIGKILL'),
    );

    expect(failures).toEqual(['no response']);
    expect(await listStoredIds(database, school)).toEqual(acknowledgedIds);
});

test('each write is stored once when PostgreSQL keeps terminating the connections', async () => {
    const school = await createSchoolWithThread(backend);

    const { acknowledgedIds, failures } = await runWrites(school, serverUrls, () =>
        database.queryRows(TERMINATE_SERVER_CONNECTIONS),
    );

    expect(failures).toEqual([503]);
    expect(await listStoredIds(database, school)).toEqual(acknowledgedIds);
});

test('each write is stored once when PostgreSQL keeps becoming unreachable', async () => {
    const school = await createSchoolWithThread(backend);

    const { acknowledgedIds, failures } = await runWrites(school, serverUrls, () =>
        runDuringOutage(() => setTimeout(100)),
    );

    expect(failures).toEqual([503]);
    expect(await listStoredIds(database, school)).toEqual(acknowledgedIds);
});

test('every kind of request gets 503 while PostgreSQL is unreachable', async () => {
    const { parent } = await createSchool(backend);
    const guest = createApiClient(backend.url);

    const responses = await runDuringOutage(async () => [
        await guest.get('/health'),
        await guest.post('/auth/sign-in', { email: parent.email, password: parent.password }),
        await parent.get('/grades'),
        await parent.patch('/account', { language: 'en' }),
        await uploadFile(parent, buildPdf(), 'note.pdf'),
        (await openSocket(backend.url, parent.token)).frames[0],
    ]);

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503, 503, 503]);
});

test('an open socket gets a resync frame and then events again after an outage', async () => {
    const school = await createSchool(backend);
    const { frames } = await openSocket(serverUrls[1], school.parent.token);

    await runDuringOutage(async () => {
        // Longer than the listener's reconnect delay, so that one attempt fails.
        await setTimeout(700);
        frames.length = 0;
    });
    await expect.poll(() => frames).toContainEqual({ type: 'resync' });
    await addGrade(school);

    await expect.poll(() => frames).toContainEqual({ type: 'changed', resource: 'grades' });
});
