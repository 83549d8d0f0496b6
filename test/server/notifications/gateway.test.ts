import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { fillInbox, listNotifications, postGrade } from '../../support/notifications';
import { createSchool, type TestSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const POLL_OPTIONS = { timeout: 15_000 };

let requests = [];
let gatewayResponse;
const gateway = createServer(async (request, response) => {
    requests.push({ url: request.url, body: await json(request) });
    response.writeHead(gatewayResponse.status).end(JSON.stringify({ logs: gatewayResponse.logs }));
}).listen(0, '127.0.0.1');
await once(gateway, 'listening');
afterAll(() => void gateway.close());

const backend = await startTestServer({
    PUSH_GATEWAY_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
});
const { queryRows } = backend.database;
let school: TestSchool;

beforeEach(async () => {
    school = await createSchool(backend);
    requests = [];
    gatewayResponse = { status: 200, logs: [] };
});

async function registerDevice(user, platform = 'android', token = randomUUID()) {
    await user.put('/push-token', { platform, token });
    return token;
}

function listPushJobs() {
    return queryRows(
        "select id, last_error from graphile_worker.jobs where task_identifier = 'send_pushes'",
    );
}

async function waitForPushJobs() {
    await expect.poll(listPushJobs, POLL_OPTIONS).toEqual([]);
}

function findToken(token) {
    return queryRows('select from push_tokens where token = $1', [token]);
}

describeTableAccess(backend, 'push_tokens', {
    createRow: async ({ parent }) => ({ token: await registerDevice(parent) }),
});

test('an iOS push holds only ids and a generic title', async () => {
    const token = await registerDevice(school.parent, 'ios');
    await postGrade(school);
    await waitForPushJobs();

    const [{ id }] = await listNotifications(school.parent);
    const notification = {
        notif_id: '0',
        tokens: [token],
        platform: 1,
        title: 'New notification',
        priority: 'high',
        topic: 'org.zvono.diary',
        sound: 'default',
        collapse_id: id,
        data: { body: { notificationId: id } },
    };
    expect(requests).toEqual([{ url: '/api/push', body: { notifications: [notification] } }]);
});

test('an Android push has a channel, no topic, and the account’s language', async () => {
    await school.parent.patch('/account', { language: 'sr-Latn' });
    const token = await registerDevice(school.parent);
    await postGrade(school);
    await waitForPushJobs();

    const [{ id }] = await listNotifications(school.parent);
    expect(requests[0].body.notifications).toEqual([
        {
            notif_id: '0',
            tokens: [token],
            platform: 2,
            title: 'Novo obavještenje',
            priority: 'high',
            data: { body: JSON.stringify({ notificationId: id }) },
            android: { priority: 'high', notification: { channel_id: 'grades', tag: id } },
        },
    ]);
});

test('a request holds at most 100 pushes', async () => {
    await registerDevice(school.parent);
    await fillInbox(backend, school, 130);
    await waitForPushJobs();
    expect(new Set(requests.map(({ body }) => body.notifications.length))).toEqual(
        new Set([100, 30]),
    );
});

test('a failing gateway fails no save, and the push is retried', async () => {
    await registerDevice(school.parent);
    gatewayResponse.status = 503;
    expect((await postGrade(school)).status).toBe(201);
    await expect
        .poll(listPushJobs, POLL_OPTIONS)
        .toMatchObject([{ last_error: expect.stringContaining('503') }]);

    gatewayResponse.status = 200;
    requests = [];
    await waitForPushJobs();
    expect(requests).toHaveLength(1);
});

test.each([
    ['Unregistered', 0],
    ['BadDeviceToken', 1],
])('after the error %s, %i tokens remain', async (error, tokenCount) => {
    const token = await registerDevice(school.parent);
    gatewayResponse.logs = [{ notif_id: '0', error }];
    await postGrade(school);
    await waitForPushJobs();
    expect(await findToken(token)).toHaveLength(tokenCount);
});

test('a token ends with its session', async () => {
    const token = await registerDevice(school.parent);
    await school.parent.post('/auth/sign-out');
    expect(await findToken(token)).toEqual([]);
});

test('deleting the account deletes its token', async () => {
    const token = await registerDevice(school.parent);
    await postGrade(school);
    await waitForPushJobs();
    await school.parent.delete('/account', { password: school.parent.password });
    expect(await findToken(token)).toEqual([]);
});

test('a device that another account signs in on gets no more of the first account’s pushes', async () => {
    await registerDevice(school.otherParent, 'android', await registerDevice(school.parent));
    await postGrade(school);
    await waitForPushJobs();
    expect(requests).toEqual([]);
});
