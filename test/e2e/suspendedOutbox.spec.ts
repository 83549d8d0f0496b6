import { buildPdf, createSchoolWithThread, listMessages, postMessage } from '../support/messages';
import { fillField, findText, openTab, pressButton } from './support/actions';
import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { fillCredentials } from './support/signIn';

const BODY = 'Ana has a fever.';
const DOCUMENT = { name: 'note.pdf', mimeType: 'application/pdf', buffer: buildPdf() };

async function signIn(page, user) {
    await fillCredentials(page, user);
    await pressButton(page, 'Sign in');
}

/** Queues a message whose upload fails, then ends the parent's sessions on the server. */
async function suspendMessage(page, backend, { parent, conversationId }) {
    await postMessage(parent, conversationId, 'Hello');
    await openTab(page, 'Messages');
    await pressButton(page, /^Jelena Ilić/);
    await page.route('**/files', (route) => route.abort());
    await pressButton(page, 'Attach');
    await pickFile(page, 'File', DOCUMENT);
    await fillField(page, 'Message', BODY);
    await pressButton(page, 'Send');
    await expect(findText(page, 'Sending')).toBeVisible();
    await backend.database.queryRows('delete from sessions where profile_id = $1', [
        parent.profileId,
    ]);
    await expect(findText(page, /signed out with 1 unsent message/)).toBeVisible();
    await page.unroute('**/files');
}

async function expectDelivery({ classTeacher, conversationId }) {
    await expect
        .poll(() => listMessages(classTeacher, conversationId))
        .toMatchObject([
            { body: BODY, attachments: [{ name: DOCUMENT.name, size: DOCUMENT.buffer.length }] },
            { body: 'Hello' },
        ]);
}

test("a revoked session's message waits out another login's session and is then sent", async ({
    backend,
    openApp,
}) => {
    const school = await createSchoolWithThread(backend);
    const page = await openApp(school.parent);
    await suspendMessage(page, backend, school);

    await signIn(page, school.otherParent);
    await openTab(page, 'More');
    await pressButton(page, /^Settings/);
    await pressButton(page, 'Sign out');
    await signIn(page, school.parent);

    await expectDelivery(school);
});

test("a revoked session's message is sent from a new tab after its own tab closed", async ({
    backend,
    openApp,
}) => {
    const school = await createSchoolWithThread(backend);
    const page = await openApp(null);
    await signIn(page, school.parent);
    await suspendMessage(page, backend, school);

    const newPage = await page.context().newPage();
    await page.close();
    await newPage.goto('/app/');
    await signIn(newPage, school.parent);

    await expectDelivery(school);
});

test("a revoked session leaves neither its message's text nor the key in the browser", async ({
    backend,
    openApp,
}) => {
    const school = await createSchoolWithThread(backend);
    const page = await openApp(school.parent);

    await suspendMessage(page, backend, school);

    const readStorage = () => page.evaluate(() => ({ ...localStorage, ...sessionStorage }));
    await expect
        .poll(async () => Object.keys(await readStorage()))
        .toEqual([expect.stringContaining('suspendedOutbox')]);
    const [storedValue] = Object.values(await readStorage());
    expect(atob(storedValue)).not.toContain(BODY);
});
