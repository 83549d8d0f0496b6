import { SOCKET_CLOSE_UNAUTHORIZED } from '@zvono/contract';
import { expect, test } from 'vitest';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';

const backend = await startTestServer();

test('a socket with an unknown token is closed', async () => {
    const { closeCode } = await openSocket(backend.url, 'unknown');
    expect(await closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});

test('signing out closes the socket of that session', async () => {
    const { parent } = await createSchool(backend);
    const { closeCode } = await openSocket(backend.url, parent.token);
    await parent.post('/auth/sign-out');
    expect(await closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});

test('a change to a class reaches its families', async () => {
    const { parent, classId } = await createSchool(backend);
    const { frames } = await openSocket(backend.url, parent.token);
    await backend.database.insertRow('subjects', { classId, name: 'Latin' });
    await expect.poll(() => frames).toContainEqual({ type: 'changed', resource: 'subjects' });
});
