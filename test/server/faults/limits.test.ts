import { once } from 'node:events';
import http from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildPdf, uploadFile } from '../../support/messages';
import { createSchool, createStaffUser, createUser } from '../../support/school';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';
import { postImport, readRoster } from '../imports/support';
import { buildValidRequest } from './requests';
import { sendRequest } from './requests/sendRequest';
import { holdLocks, waitForBlockedQueries } from './support/locks';

const MEGABYTE = 1024 * 1024;
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

// The limit of a session is 20 calls per window of 10 seconds.
const backend = await startTestServer({ SESSION_REQUESTS_PER_SECOND: '2' });
const { database } = backend;

/** Sends the headers of an upload and of its file part. */
function startUpload({ admin, yearId }, path: string, headers = {}) {
    const request = http.request(`${backend.url}${path}?yearId=${yearId}`, {
        method: 'POST',
        headers: {
            Authorization: `Bearer ${admin.token}`,
            'Content-Type': 'multipart/form-data; boundary=b',
            ...headers,
        },
    });
    request.on('error', () => {});
    onTestFinished(() => void request.destroy());
    request.write(PART_HEADER);
    return request;
}

/** Keeps the admitted requests running until one is refused, and returns all statuses in order. */
async function sendConcurrently(route: string, requests) {
    const lock = await holdLocks(database, 'lock table students');
    const responses = requests.map((request) => sendRequest(backend.url, route, request));
    await Promise.race(responses);
    await lock.commit();
    return (await Promise.all(responses)).map(({ status }) => status).sort();
}

test('a small compressed body that expands past the size limit is refused', async () => {
    const response = await sendRequest(backend.url, 'PATCH /account', {
        user: await createUser(backend, 'Milica Kovač'),
        rawBody: gzipSync(Buffer.alloc(20 * MEGABYTE, ' ')),
        headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    });
    expect(response.status).toBe(413);
});

test.each([
    [32, 200],
    [33, 422],
])('a body nested %i deep gets %i', async (depth, expectedStatus) => {
    const extra = JSON.parse('['.repeat(depth - 1) + ']'.repeat(depth - 1));
    const user = await createUser(backend, 'Milica Kovač');
    expect((await user.patch('/account', { language: 'en', extra })).status).toBe(expectedStatus);
});

test('a UTF-16 body is refused', async () => {
    const response = await sendRequest(backend.url, 'PATCH /account', {
        user: await createUser(backend, 'Milica Kovač'),
        rawBody: Buffer.from(JSON.stringify({ language: 'en' }), 'utf16le'),
        headers: { 'Content-Type': 'application/json; charset=utf-16le' },
    });
    expect(response.status).toBe(422);
});

test('brackets in a text do not count as nesting', async () => {
    const { admin } = await createSchool(backend);
    const response = await admin.post('/news', { title: 'Sets\\', body: `"${'['.repeat(40)}` });
    expect(response.status).toBe(201);
});

describe.each(['/files', '/imports/students'])('an oversized upload to %s', (path) => {
    test('is refused before its content is sent', async () => {
        const headers = { 'Content-Length': 11 * MEGABYTE };
        const request = startUpload(await createSchool(backend), path, headers);
        const [response] = await once(request, 'response');
        expect(response.statusCode).toBe(413);
    });

    test('is refused when it has no Content-Length', async () => {
        const request = startUpload(await createSchool(backend), path);
        request.write(buildPdf(11 * MEGABYTE));
        request.end('\r\n--b--');
        const [response] = await once(request, 'response');
        expect(response.statusCode).toBe(413);
    });
});

test('imports that are cut off halfway leave the queue', async () => {
    const school = await createSchool(backend);
    const getPreviewStatus = async () =>
        (await postImport(school, 'students', readRoster('clean'), { commit: 'false' })).status;
    const lock = await holdLocks(database, 'lock table school_years');
    const uploads = [1, 2, 3].map(() => startUpload(school, '/imports/students'));
    await waitForBlockedQueries(database, uploads.length);
    await lock.commit();
    expect(await getPreviewStatus()).toBe(429);

    for (const upload of uploads) upload.destroy();

    await expect.poll(getPreviewStatus).toBe(200);
});

test.each([
    ['11 months', 413],
    ['13 months', 201],
])('an upload %s after uploading 5 GB gets %i', async (age, expectedStatus) => {
    const { parent } = await createSchool(backend);
    await database.queryRows(
        `insert into files (owner_id, status, size, created_at)
         select $1, 'attached', $2, now() - $3::interval from generate_series(1, 512)`,
        [parent.profileId, 10 * MEGABYTE, age],
    );
    expect((await uploadFile(parent, buildPdf(), 'note.pdf')).status).toBe(expectedStatus);
});

test.each([
    ['GET /record-book/pdf', 200],
    ['GET /record-books/pdf', 200],
    ['GET /exports/grades', 200],
    ['POST /invite-codes/slips', 201],
    ['POST /imports/:kind', 201],
])('the fourth concurrent %s of one login is refused', async (route, status) => {
    const request = await buildValidRequest({ ...(await createSchool(backend)), backend }, route);
    const statuses = await sendConcurrently(route, Array(4).fill(request));
    expect(statuses).toEqual([status, status, status, 429]);
});

test('an export is refused when 2 are running and 20 are queued', async () => {
    const { schoolId, yearId } = await createSchool(backend);
    const admins = await Promise.all(
        Array.from({ length: 23 }, () => createStaffUser(backend, schoolId, 'admin', 'Iva Perić')),
    );
    const requests = admins.map((user) => ({ user, input: { yearId } }));
    const statuses = await sendConcurrently('GET /exports/students', requests);
    expect(statuses).toEqual([...Array(22).fill(200), 429]);
});

describe('a socket', () => {
    test('is closed by a frame over 64 KB', async () => {
        const { token } = await createUser(backend, 'Milica Kovač');
        const { sendFrame, closeCode } = await openSocket(backend.url, token);
        sendFrame({ type: 'ping', padding: 'a'.repeat(64 * 1024) });
        expect(await closeCode).toBe(1009);
    });

    test('gets 429 for frames above the limit of its session', async () => {
        const { token } = await createUser(backend, 'Milica Kovač');
        const { sendFrame, frames } = await openSocket(backend.url, token);
        Array(21).fill({ type: 'ping' }).forEach(sendFrame);
        await expect
            .poll(() => frames.map(({ type, status }) => status ?? type))
            .toEqual(['ready', ...Array(20).fill('pong'), 429]);
    });

    test('is refused when its login has 100 open', async () => {
        const { token } = await createUser(backend, 'Milica Kovač');
        const clients = await Promise.all(
            Array.from({ length: 101 }, () => openSocket(backend.url, token)),
        );
        const refusals = clients.flatMap(({ frames }) => frames).filter(({ status }) => status);
        expect(refusals).toMatchObject([{ status: 429 }]);
    });
});
