import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { MAX_ATTACHMENT_BYTES } from '@zvono/contract';
import { describe, expect, test } from 'vitest';
import { buildPdf, createSchoolWithThread, postMessage, uploadFile } from '../../support/messages';
import { createSchool, createUser } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { queryRows } = backend.database;

const PART_HEADER =
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
const JPEG = readFileSync('dev/sample/files/doctor-note.jpg');
const PNG = readFileSync('assets/branding/favicon.png');
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const DOCX_MIME = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

/** The local entries of an uncompressed ZIP archive, which is all that type detection reads. */
function buildZip(contentByName: Record<string, Buffer>) {
    return Buffer.concat(
        Object.entries(contentByName).flatMap(([name, content]) => {
            const header = Buffer.alloc(30);
            header.write('PK\x03\x04');
            header.writeUInt32LE(content.length, 18);
            header.writeUInt32LE(content.length, 22);
            header.writeUInt16LE(name.length, 26);
            return [header, Buffer.from(name), content];
        }),
    );
}

const DOCX = buildZip({
    'docProps/thumbnail.jpeg': randomBytes(600_000),
    '[Content_Types].xml': Buffer.from(`<Override ContentType="${DOCX_MIME}.main+xml"/>`),
});

function buildMultipartHeaders(user) {
    return {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'multipart/form-data; boundary=boundary',
    };
}

async function countStoredRows(user) {
    const [counts] = await queryRows(
        `select count(distinct f.id)::integer as files, count(c.file_id)::integer as chunks
         from files f left join file_chunks c on c.file_id = f.id where f.owner_id = $1`,
        [user.profileId],
    );
    return counts;
}

const NOTHING_STORED = { files: 0, chunks: 0 };

describe('uploading', () => {
    test.each([
        ['photo.jpg', JPEG, 'image/jpeg'],
        ['scan.png', PNG, 'image/png'],
        ['photo.heic', HEIC, 'image/heic'],
        ['Оправдање.pdf', buildPdf(), 'application/pdf'],
        ['letter.docx', DOCX, DOCX_MIME],
    ])('%s answers with its name, type and size', async (name, content, mime) => {
        const { parent } = await createSchool(backend);
        expect(await uploadFile(parent, content, name)).toMatchObject({
            status: 201,
            body: { fileId: expect.any(String), name, mime, size: content.length },
        });
    });

    test('takes the display name from the name field', async () => {
        const { parent } = await createSchool(backend);
        const { body } = await uploadFile(parent, buildPdf(), '%C4%8D.pdf', { name: 'č.pdf' });
        expect(body.name).toBe('č.pdf');
    });

    test('gives the name the extension of the real type', async () => {
        const { parent } = await createSchool(backend);
        expect((await uploadFile(parent, buildPdf(), 'page.html')).body.name).toBe('page.html.pdf');
    });

    test.each([
        [
            'a page named .pdf',
            Buffer.from('<html><script></script></html>'),
            'attachment_type_unsupported',
        ],
        [
            'a plain archive',
            buildZip({ 'a.txt': Buffer.from('text') }),
            'attachment_type_unsupported',
        ],
        ['a damaged archive', DOCX.subarray(0, 5000), 'attachment_type_unsupported'],
        ['an empty file', Buffer.alloc(0), 'attachment_type_unsupported'],
        ['one byte over 10 MB', buildPdf(MAX_ATTACHMENT_BYTES + 1), 'attachment_too_large'],
        ['11 MB', buildPdf(11 * 1024 * 1024), 'attachment_too_large'],
    ])('%s is refused and stores nothing', async (_name, content, code) => {
        const { parent } = await createSchool(backend);
        expect((await uploadFile(parent, content, 'note.pdf')).body.code).toBe(code);
        expect(await countStoredRows(parent)).toEqual(NOTHING_STORED);
    });

    test('without a file part is refused', async () => {
        const { parent } = await createSchool(backend);
        expect((await parent.post('/files', {})).body).toMatchObject({
            code: 'required',
            field: 'file',
        });
    });

    test('a body without its closing boundary is refused', async () => {
        const { parent } = await createSchool(backend);
        const response = await fetch(`${backend.url}/files`, {
            method: 'POST',
            headers: buildMultipartHeaders(parent),
            body: `${PART_HEADER}%PDF-1.7`,
        });
        expect(response.status).toBe(422);
    });

    test('that is cut off halfway stores nothing', async () => {
        const { parent } = await createSchool(backend);
        const request = http.request(`${backend.url}/files`, {
            method: 'POST',
            headers: buildMultipartHeaders(parent),
        });
        request.on('error', () => {});
        request.write(PART_HEADER);
        request.write(buildPdf(1_000_000));
        await expect.poll(async () => (await countStoredRows(parent)).chunks).toBeGreaterThan(0);

        request.destroy();

        await expect.poll(() => countStoredRows(parent)).toEqual(NOTHING_STORED);
    });

    test('is refused for a login without a school', async () => {
        const user = await createUser(backend, 'Nobody');
        expect((await uploadFile(user, buildPdf(), 'note.pdf')).status).toBe(403);
    });

    test('is refused after 200 files in a day', async () => {
        const { parent } = await createSchool(backend);
        await queryRows('insert into files (owner_id) select $1 from generate_series(1, 200)', [
            parent.profileId,
        ]);
        expect((await uploadFile(parent, buildPdf(), 'note.pdf')).body.code).toBe(
            'too_many_uploads',
        );
    });
});

describe('downloading', () => {
    test('returns a file of exactly 10 MB unchanged', async () => {
        const { parent } = await createSchool(backend);
        const content = buildPdf(MAX_ATTACHMENT_BYTES);
        const { fileId } = (await uploadFile(parent, content, 'large.pdf')).body;
        expect((await parent.get(`/files/${fileId}`)).body.equals(content)).toBe(true);
    });

    test('never serves a file as a page', async () => {
        const { parent } = await createSchool(backend);
        const { fileId } = (await uploadFile(parent, buildPdf(), 'note.pdf')).body;
        expect(Object.fromEntries((await parent.get(`/files/${fileId}`)).headers)).toMatchObject({
            'content-type': 'application/pdf',
            'content-disposition': expect.stringMatching(/^attachment; filename="?note\.pdf/),
            'content-security-policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
            'x-content-type-options': 'nosniff',
        });
    });
});

describe('attaching', () => {
    test('someone else’s upload is refused', async () => {
        const { parent, otherParent, conversationId } = await createSchoolWithThread(backend);
        const attachment = (await uploadFile(otherParent, buildPdf(), 'note.pdf')).body;
        expect(
            (await postMessage(parent, conversationId, '', { attachments: [attachment] })).body
                .code,
        ).toBe('attachment_missing');
    });

    test('six files is refused', async () => {
        const { parent, conversationId } = await createSchoolWithThread(backend);
        const attachments = Array.from({ length: 6 }, () => ({ fileId: randomUUID() }));
        expect((await postMessage(parent, conversationId, '', { attachments })).body.code).toBe(
            'too_many_attachments',
        );
    });

    test('ignores the details that the client claims', async () => {
        const { parent, conversationId } = await createSchoolWithThread(backend);
        const attachment = (await uploadFile(parent, buildPdf(), 'note.pdf')).body;
        const claimed = { ...attachment, name: 'page.html', mime: 'text/html', size: 1 };
        const { body } = await postMessage(parent, conversationId, '', { attachments: [claimed] });
        expect(body.attachments).toEqual([attachment]);
    });
});

describe('the cleanup job', () => {
    test.each([
        ['deletes', 'uploaded', '25 hours', NOTHING_STORED],
        ['deletes', 'uploading', '2 hours', NOTHING_STORED],
        ['keeps', 'uploaded', '23 hours', { files: 1, chunks: 1 }],
        ['keeps', 'uploading', '5 minutes', { files: 1, chunks: 1 }],
    ])('%s an unused file that is %s after %s', async (_outcome, status, age, expectedCounts) => {
        const { parent } = await createSchool(backend);
        const { fileId } = (await uploadFile(parent, buildPdf(), 'note.pdf')).body;
        await queryRows(
            'update files set status = $2, created_at = now() - $3::interval where id = $1',
            [fileId, status, age],
        );
        await backend.runJob('delete_unused_uploads');
        expect(await countStoredRows(parent)).toEqual(expectedCounts);
    });

    test('keeps an old file that a message uses', async () => {
        const { parent, conversationId } = await createSchoolWithThread(backend);
        const attachment = (await uploadFile(parent, buildPdf(), 'note.pdf')).body;
        await postMessage(parent, conversationId, '', { attachments: [attachment] });
        await queryRows("update files set created_at = now() - interval '1 year' where id = $1", [
            attachment.fileId,
        ]);
        await backend.runJob('delete_unused_uploads');
        expect(await countStoredRows(parent)).toEqual({ files: 1, chunks: 1 });
    });
});
