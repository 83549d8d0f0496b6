import { buildPdf, createSchoolWithThread, listMessages, postMessage } from '../support/messages';
import { fillField, findButton, findText, openTab, pressButton } from './support/actions';
import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { fillCredentials } from './support/signIn';

const BODY = 'Ana has a fever.';
const DOCUMENT = { name: 'note.pdf', mimeType: 'application/pdf', buffer: buildPdf() };

async function signIn(page, user) {
    await fillCredentials(page, user);
    await pressButton(page, 'Sign in');
}

/** The message stays queued because its upload fails. */
async function queueMessage(page, { parent, conversationId }) {
    await postMessage(parent, conversationId, 'Hello');
    await openTab(page, 'Messages');
    await pressButton(page, /^Jelena Ilić/);
    await page.route('**/files', (route) => route.abort());
    await pressButton(page, 'Attach');
    await pickFile(page, 'File', DOCUMENT);
    await expect(findButton(page, `Remove ${DOCUMENT.name}`)).toBeVisible();
    await fillField(page, 'Message', BODY);
    await pressButton(page, 'Send');
    await expect(findText(page, 'Sending')).toBeVisible();
}

async function suspendMessage(page, backend, { parent, conversationId }) {
    await queueMessage(page, { parent, conversationId });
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

test("a revoked session's message is still sent after another login signed in and out", async ({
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

test('deleting the account deletes its unsent message, also when the socket closes first', async ({
    backend,
    openApp,
}) => {
    const school = await createSchoolWithThread(backend);
    const page = await openApp(school.parent);
    await queueMessage(page, school);
    await page.goto('/app/more/settings');
    await page.route('**/account', async (route) => {
        if (route.request().method() !== 'DELETE') return route.continue();
        const response = await route.fetch();
        await findText(page, /signed out with 1 unsent message/).waitFor();
        await route.fulfill({ response });
    });

    await pressButton(page, /^Delete account/);
    await fillField(page, 'Password', school.parent.password);
    await pressButton(page, /^Delete/);

    await expect(findText(page, /account .*deleted/i)).toBeVisible();
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
