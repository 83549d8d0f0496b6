import { beforeEach, describe, expect, test } from 'vitest';
import { createCredentials } from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createUser } from '../../support/school';
import { startTestServer } from '../../support/server';
import { SOURCE_ENTRY, startServerProcess } from '../../support/serverProcess';
import { describeTableAccess } from '../../support/tableAccess';

const environment = { TRUST_PROXY_HOPS: '1' };
const backend = await startTestServer(environment);
const { queryRows } = backend.database;
const guest = createApiClient(backend.url);

// Addresses from the ranges reserved for documentation. They are only sent as a header.
const SCHOOL_ADDRESS = '192.0.2.1';
const HOME_ADDRESS = '192.0.2.2';

function signIn({ email, password }, address = SCHOOL_ADDRESS, client = guest) {
    return client.post('/auth/sign-in', { email, password }, { 'X-Forwarded-For': address });
}

async function countStatuses(requestCount, sendRequest) {
    const responses = await Promise.all(
        Array.from({ length: requestCount }, (_item, index) => sendRequest(index)),
    );
    const counts = {};
    for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
    return counts;
}

let user;
let wrongCredentials;

beforeEach(async () => {
    user = await createUser(backend, 'Milica Kovač');
    wrongCredentials = { email: user.email, password: 'wrong password' };
});

describe('signing in', () => {
    test('ignores the case of the address and spaces around it', async () => {
        const { body } = await signIn({ ...user, email: ` ${user.email.toUpperCase()} ` });

        expect(body.account.id).toBe(user.profileId);
    });

    test('answers a wrong password and an unknown address alike', async () => {
        const { status, body } = await signIn(wrongCredentials);

        expect(status).toBe(401);
        expect(await signIn(createCredentials())).toMatchObject({ status, body });
    });

    test('stores the password as argon2id and the token as its hash', async () => {
        const { body } = await signIn(user);

        const rows = await queryRows(
            `select password_hash from sessions s join profiles p on p.id = s.profile_id
             where token_hash = sha256($1)`,
            [body.token],
        );
        expect(rows).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }]);
    });
});

describe('a session', () => {
    async function ageSession(age) {
        await queryRows(
            'update sessions set expires_at = expires_at - $2::interval where profile_id = $1',
            [user.profileId, age],
        );
    }

    test('in regular use does not expire', async () => {
        const client = createApiClient(backend.url, (await signIn(user)).body.token);

        await ageSession('80 days');
        await client.get('/account');
        await ageSession('80 days');

        expect((await client.get('/account')).status).toBe(200);
    });

    test('expires after 90 days without use', async () => {
        const client = createApiClient(backend.url, (await signIn(user)).body.token);

        await ageSession('90 days');

        expect((await client.get('/account')).status).toBe(401);
    });

    test('ends at sign-out while other devices stay signed in', async () => {
        const client = createApiClient(backend.url, (await signIn(user)).body.token);

        await client.post('/auth/sign-out');

        expect((await client.get('/account')).status).toBe(401);
        expect((await user.get('/account')).status).toBe(200);
    });
});

describe('attempt limits', () => {
    test('allow ten wrong passwords in total when two servers get them at once', async ({
        onTestFinished,
    }) => {
        const secondServer = await startServerProcess(SOURCE_ENTRY, {
            ...environment,
            DATABASE_URL: backend.database.url,
        });
        onTestFinished(() => secondServer.stop());
        const clients = [guest, createApiClient(secondServer.url)];

        const counts = await countStatuses(30, (index) =>
            signIn(wrongCredentials, SCHOOL_ADDRESS, clients[index % 2]),
        );

        expect(counts).toEqual({ 401: 10, 429: 20 });
    }, 60_000);

    test('apply to an unknown address too', async () => {
        const credentials = createCredentials();

        expect(await countStatuses(12, () => signIn(credentials))).toEqual({ 401: 10, 429: 2 });
    });

    test('refuse even the correct password from the network that reached the limit', async () => {
        await countStatuses(10, () => signIn(wrongCredentials));

        expect((await signIn(user)).status).toBe(429);
    });

    test('do not let one network lock the owner out elsewhere', async () => {
        await countStatuses(110, () => signIn(wrongCredentials));

        expect((await signIn(user, HOME_ADDRESS)).status).toBe(200);
    });

    test('treat an IPv6 /64 prefix as one network', async () => {
        const counts = await countStatuses(12, (index) =>
            signIn(wrongCredentials, `2001:db8::${index + 1}`),
        );

        expect(counts).toEqual({ 401: 10, 429: 2 });
    });

    test('do not count correct sign-ins from a shared address', async () => {
        expect(await countStatuses(110, () => signIn(user))).toEqual({ 200: 110 });
    });

    test('allow a network 100 invalid invite codes', async () => {
        const input = { code: 'AAAAAAAA', ...createCredentials() };

        const counts = await countStatuses(105, () => guest.post('/auth/redeem-code', input));

        expect(counts).toEqual({ 422: 100, 429: 5 });
    });
});

describeTableAccess(backend, 'attempt_counters', {
    async createRow() {
        const [row] = await queryRows(
            "insert into attempt_counters (key) values ('sample') returning key",
        );
        return row;
    },
});
