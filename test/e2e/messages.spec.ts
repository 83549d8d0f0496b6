import { readFile } from 'node:fs/promises';
import { addDays, MESSAGE_PAGE_SIZE } from '@zvono/contract';
import { ACCOUNT_KEY_PREFIX } from '../../src/services/accountStorageTypes';
import {
    buildPdf,
    createSchoolWithThread,
    insertMessages,
    listMessages,
    postMessage,
    uploadFile,
} from '../support/messages';
import { createSchool } from '../support/school';
import { BUILT_ENTRY, startServerProcess } from '../support/serverProcess';
import {
    fillField,
    findButton,
    findText,
    openTab,
    pressButton,
    selectOption,
} from './support/actions';
import { pickFile, startDownload } from './support/files';
import { expect, test } from './support/fixtures';
import { disconnectNetwork, waitForNetworkIdle } from './support/network';
import { createSignedInState } from './support/storageState';

/** Attaches a PNG of 2400 × 1200. */
async function attachPhoto(page) {
    const dataUrl = await page.evaluate(() =>
        Object.assign(document.createElement('canvas'), { width: 2400, height: 1200 }).toDataURL(),
    );
    const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
    await pickFile(page, 'Gallery', { name: 'note.png', mimeType: 'image/png', buffer });
    await expect(findButton(page, 'Remove note.jpg')).toBeVisible();
}

async function sendText(page, text: string) {
    await fillField(page, 'Message', text);
    await pressButton(page, 'Send');
    await expect(page.getByLabel('Message', { exact: true })).toHaveValue('');
}

test('acceptance check 7: a photo sent offline goes through when back online', async ({
    backend,
    openApp,
}) => {
    const { parent, classTeacher, conversationId } = await createSchoolWithThread(backend);
    const teacherPage = await openApp(classTeacher, `/messages/thread/${conversationId}`);
    const parentPage = await openApp(parent, `/messages/thread/${conversationId}`);
    await pressButton(parentPage, 'Attach');

    await disconnectNetwork(parentPage);
    await attachPhoto(parentPage);
    await sendText(parentPage, 'Here is the note.');
    await expect(findText(parentPage, 'Sending')).toBeVisible();
    expect(await listMessages(parent, conversationId)).toEqual([]);

    await parentPage.context().setOffline(false);
    await expect(findText(teacherPage, 'Here is the note.')).toBeVisible();
    await expect(teacherPage.getByAltText('note.jpg')).toHaveJSProperty('naturalWidth', 1600);
    await expect(findText(parentPage, /· Read$/)).toBeVisible();
    await expect(findText(parentPage, 'Sending')).toBeHidden();
});

test('acceptance check 8: an 11 MB PDF is rejected with a size message', async ({
    backend,
    openApp,
}) => {
    const { parent, conversationId } = await createSchoolWithThread(backend);
    const page = await openApp(parent, `/messages/thread/${conversationId}`);

    await pressButton(page, 'Attach');
    await pickFile(page, 'File', {
        name: 'scan.pdf',
        mimeType: 'application/pdf',
        buffer: buildPdf(11 * 1024 * 1024),
    });

    await expect(
        findText(page, 'scan.pdf: This file is too large. The size limit is 10 MB.'),
    ).toBeVisible();
    await expect(findButton(page, 'Send')).toBeDisabled();
});

test('a new conversation survives a failed upload and a reload, and arrives in order', async ({
    backend,
    openApp,
}) => {
    const { parent, teacher } = await createSchool(backend);
    const page = await openApp(
        parent,
        `/messages/new-message?staffId=${teacher.staffId}&subject=Homework`,
    );
    await page.route('**/files', (route) => route.abort());
    await attachPhoto(page);
    await sendText(page, 'First');
    await sendText(page, 'Second');

    await page.reload();
    await expect(findText(page, 'Sending')).toHaveCount(2);
    await page.unroute('**/files');

    await expect(findText(page, /· Sent$/)).toHaveCount(2, { timeout: 60_000 });
    const conversations = (await teacher.get('/conversations')).body.items;
    expect(conversations).toMatchObject([{ subject: 'Homework' }]);
    expect(await listMessages(teacher, conversations[0].id)).toMatchObject([
        { body: 'Second' },
        { body: 'First', attachments: [{ name: 'note.jpg', mime: 'image/jpeg' }] },
    ]);
});

test('a parent sends an excuse and the class teacher goes from it to the absences', async ({
    backend,
    openApp,
}) => {
    const { parent, teacher, classTeacher, studentId, subjectId, today } =
        await createSchool(backend);
    const date = addDays(today, -2);
    await teacher.post('/absences', { studentId, subjectId, date, lessonNo: 5 });
    const teacherPage = await openApp(classTeacher, '/messages');
    const parentPage = await openApp(parent, `/more/new-excuse?date=${date}&lessonNos=5,6`);

    await pressButton(parentPage, 'Illness');
    await pressButton(parentPage, 'Send excuse');
    await expect(findText(parentPage, /· Sent$/)).toBeVisible();

    await pressButton(teacherPage, /^Milica Kovač.*lessons 5–6.*unread: 1$/);
    await pressButton(teacherPage, 'Review absences');
    await expect(findButton(teacherPage, 'Open conversation')).toBeVisible();
    await expect(findText(teacherPage, 'Please excuse the absence due to illness.')).toBeVisible();
});

test('a teacher writes to a class and sees who has read it', async ({ backend, openApp }) => {
    const { parent, teacher } = await createSchool(backend);
    const parentPage = await openApp(parent, '/messages');
    const teacherPage = await openApp(teacher, '/messages');

    await pressButton(teacherPage, 'New message');
    await selectOption(teacherPage, 'To', /^Parents of II-3/);
    await fillField(teacherPage, 'Subject', 'School trip');
    await fillField(teacherPage, 'Message', 'We leave at eight.');
    await pressButton(teacherPage, 'Send');
    await expect(findText(teacherPage, 'Read by 0 of 2')).toBeVisible();

    await pressButton(parentPage, /^Marko Savić.*School trip/);
    await expect(findText(teacherPage, 'Read by 1 of 2')).toBeVisible();
});

test('a document downloads under its own name', async ({ backend, openApp }) => {
    const { parent, classTeacher, conversationId } = await createSchoolWithThread(backend);
    const content = buildPdf();
    const attachment = (await uploadFile(classTeacher, content, 'Trip consent.pdf')).body;
    await postMessage(classTeacher, conversationId, '', { attachments: [attachment] });
    const page = await openApp(parent, `/messages/thread/${conversationId}`);

    const download = await startDownload(page, 'Open document Trip consent.pdf');

    expect(download.suggestedFilename()).toBe('Trip consent.pdf');
    expect(await readFile(await download.path())).toEqual(content);
});

test('a tab that is not kept signed in asks before closing with an unsent message', async ({
    backend,
    openApp,
}) => {
    const { parent, conversationId } = await createSchoolWithThread(backend);
    await postMessage(parent, conversationId, 'Hello');
    const page = await openApp(null);
    await fillField(page, 'E-mail', parent.email);
    await fillField(page, 'Password', parent.password);
    await pressButton(page, 'Sign in');
    await openTab(page, 'Messages');
    await pressButton(page, /^Jelena Ilić/);
    await pressButton(page, 'Attach');
    await disconnectNetwork(page);
    await attachPhoto(page);
    await sendText(page, 'Unsent');

    const dialogEvent = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    const dialog = await dialogEvent;
    // Chromium can crash when a context closes with the dialog open.
    await dialog.dismiss();

    expect(dialog.type()).toBe('beforeunload');
});

test('a thread of 5,000 messages fetches and mounts one page until it is scrolled', async ({
    backend,
    openApp,
}) => {
    const { parent, classTeacher, conversationId } = await createSchoolWithThread(backend);
    await insertMessages(backend, conversationId, classTeacher, 5000);
    const page = await openApp(parent, '/more');
    const requestedCursors = new Set();
    page.on('request', (request) => {
        const { pathname, searchParams } = new URL(request.url());
        if (pathname === '/messages') requestedCursors.add(searchParams.get('before'));
    });

    await page.goto(`/app/messages/thread/${conversationId}`);
    await expect(findText(page, 'Message 5000')).toBeInViewport();
    await waitForNetworkIdle(page);
    expect(await findText(page, /^Message \d+$/).count()).toBeLessThanOrEqual(MESSAGE_PAGE_SIZE);
    expect([...requestedCursors]).toEqual([null]);

    await findText(page, 'Message 5000').hover();
    await expect(async () => {
        await page.mouse.wheel(0, -600);
        const bodies = await findText(page, /^Message \d+$/).allTextContents();
        const oldestNumber = Math.min(...bodies.map((body) => Number(body.split(' ')[1])));
        expect(oldestNumber).toBeLessThanOrEqual(5000 - MESSAGE_PAGE_SIZE);
    }).toPass();
});

test('the outbox delivers 200 messages once and in order although the server is killed', async ({
    backend,
    browser,
}) => {
    const { parent, conversationId } = await createSchoolWithThread(backend);
    const bodies = Array.from({ length: 200 }, (_value, index) => `Message ${index + 1}`);
    const outbox = bodies.map((body) => ({
        conversationId,
        clientId: body,
        body,
        attachments: [],
        target: { kind: 'reply' },
    }));
    const listStoredBodies = async () => {
        const rows = await backend.database.queryRows(
            'select body from messages where conversation_id = $1 order by sequence_no',
            [conversationId],
        );
        return rows.map(({ body }) => body);
    };
    const environment = { DATABASE_URL: backend.database.url };
    let server = await startServerProcess(BUILT_ENTRY, environment);
    const storageState = createSignedInState(
        server.url,
        parent.token,
        (await parent.get('/account')).body,
    );
    storageState.origins[0].localStorage.push({
        name: `${ACCOUNT_KEY_PREFIX}outbox`,
        value: JSON.stringify(outbox),
    });
    const page = await browser.newPage({ storageState });
    let killServer: () => void;
    const serverKilled = new Promise<void>((resolve) => (killServer = resolve)).then(() =>
        server.stop('SIGKILL'),
    );
    // Frames pass through the test, so the outbox cannot run ahead of the kill.
    await page.routeWebSocket('**/socket', (socket) => {
        const serverSocket = socket.connectToServer();
        socket.onMessage((frame) => {
            serverSocket.send(frame);
            if (frame.includes('Message 100')) killServer();
        });
    });

    try {
        await page.goto(`${server.url}/app/more`);
        await serverKilled;
        expect((await listStoredBodies()).length).toBeLessThan(bodies.length);
        server = await startServerProcess(BUILT_ENTRY, { ...environment, PORT: server.port });

        await expect.poll(listStoredBodies, { timeout: 60_000 }).toEqual(bodies);
    } finally {
        await page.close();
        await server.stop();
    }
});
