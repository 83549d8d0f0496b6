import { expect, test } from 'vitest';
import { createUser } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer({ SESSION_REQUESTS_PER_SECOND: '1' });

async function sendBurst(user, requestCount) {
    const responses = await Promise.all(
        Array.from({ length: requestCount }, () => user.get('/students')),
    );
    return responses.map(({ status }) => status);
}

test('requests above the limit of a session are refused with 429', async () => {
    const statuses = await sendBurst(await createUser(backend, 'Milica Kovač'), 13);
    expect(statuses.filter((status) => status === 429)).toHaveLength(3);
});

test('one session above its limit does not affect another at the same address', async () => {
    await sendBurst(await createUser(backend, 'Milica Kovač'), 13);
    expect(await sendBurst(await createUser(backend, 'Petar Babić'), 1)).toEqual([200]);
});
