import { IMPORT_KINDS } from '@zvono/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSchoolFiles } from '../../support/importFiles';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { convertToXlsx } from '../imports/support';
import { sendRequest } from './requests/sendRequest';
import { anyText, anyValue } from './support/arbitraries';
import { checkProperty, expectSuccessOrRefusal } from './support/properties';
import { listRoutes } from './support/routes';

const DEEP_ARRAY = '['.repeat(20_000) + ']'.repeat(20_000);
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const FILE_SIGNATURES = [
    '%PDF-1.7\n',
    '\xff\xd8\xff',
    '\x89PNG\r\n\x1a\n',
    'PK\x03\x04',
    'ID3',
    '',
];

const backend = await startTestServer({ SESSION_REQUESTS_PER_SECOND: '10000' });
const school = await createSchool(backend);

const garbageHeaders = fc.record(
    {
        'Content-Type': fc.oneof(
            { arbitrary: fc.constant('application/json'), weight: 2 },
            fc.constantFrom(
                ...['application/json; charset=latin2', 'text/plain', ';'],
                ...['multipart/form-data', 'multipart/form-data; boundary=b'],
            ),
        ),
        'Content-Encoding': fc.constantFrom('identity', 'identity', 'gzip', 'zip'),
        'Accept-Language': fc.constantFrom('*', 'sr-Cyrl', ';q=x', 'en;q=0', '__proto__'),
        'Idempotency-Key': fc.oneof(fc.uuid(), fc.constant('1')),
    },
    { requiredKeys: ['Content-Type'] },
);

const garbageRequests = fc.record({
    role: fc.constantFrom('admin', 'teacher', 'parent', 'student'),
    param: fc.oneof(fc.uuid(), fc.constantFrom('%', '%00', '%E0%A4', 'null', '-1', 'students')),
    rawQuery: fc.constantFrom(
        ...['', '%', 'studentId=%00', 'classId[]=1&schoolId[a]=1', '__proto__=1&constructor=1'],
        ...[`yearId=${school.yearId}`, `yearId=${school.yearId}&yearId=${school.yearId}`],
    ),
    rawBody: fc.oneof(
        anyValue.map((value) => JSON.stringify(value) ?? ''),
        fc.constantFrom('{', '{"__proto__":{"a":1}}', DEEP_ARRAY, PART_HEADER, '--b\r\nx\r\n\r\n'),
        fc.uint8Array(),
    ),
    headers: garbageHeaders,
});

/** `content`, cut short or with up to three bytes overwritten. */
function createCorruptionArbitrary(content: Buffer) {
    const offsets = fc.nat(content.length - 1);
    return fc.oneof(
        offsets.map((length) => content.subarray(0, length)),
        fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 3 }).map((edits) => {
            const copy = Buffer.from(content);
            for (const [offset, byte] of edits) copy[offset] = byte;
            return copy;
        }),
    );
}

test.each(listRoutes(backend.context))('%s handles garbage', async (route) => {
    const users = route.endsWith('/sign-out') ? await createSchool(backend) : school;
    await checkProperty(garbageRequests, 6, async ({ role, ...request }) => {
        const response = await sendRequest(backend.url, route, { ...request, user: users[role] });
        expectSuccessOrRefusal(response);
    });
});

test('an idempotent request with a deeply nested extra field is refused', async () => {
    const response = await sendRequest(backend.url, 'POST /news', {
        user: school.admin,
        rawBody: `{"title":"Open day","body":"On Friday.","extra":${DEEP_ARRAY}}`,
        headers: { 'Content-Type': 'application/json', 'Idempotency-Key': crypto.randomUUID() },
    });
    expect(response.status).toBe(422);
});

test('an attachment with any name and content is refused or can be downloaded', async () => {
    const { parent } = school;
    const files = fc
        .tuple(fc.constantFrom(...FILE_SIGNATURES), fc.uint8Array({ maxLength: 200, size: 'max' }))
        .map(([signature, bytes]) => Buffer.concat([Buffer.from(signature, 'latin1'), bytes]));

    await checkProperty(fc.record({ file: files, fileName: anyText }), 60, async (upload) => {
        const response = await sendRequest(backend.url, 'POST /files', { ...upload, user: parent });
        expectSuccessOrRefusal(response);
        if (response.status !== 201) return;
        const download = await parent.get(`/files/${JSON.parse(response.text).fileId}`);
        expect(download.body).toEqual(upload.file);
    });
});

test.each(IMPORT_KINDS)('a corrupt file of %s is previewed or refused', async (kind) => {
    const csv = Buffer.from(buildSchoolFiles(3)[kind]);
    const files = fc.oneof(...[csv, await convertToXlsx(csv)].map(createCorruptionArbitrary));
    const request = { user: school.admin, param: kind, input: { yearId: school.yearId } };

    await checkProperty(files, 15, async (file) => {
        const response = await sendRequest(backend.url, 'POST /imports/:kind', {
            ...request,
            file,
        });
        expectSuccessOrRefusal(response);
    });
});
