import { createCredentials, issueCode, readMailedCode, runCreateSchool } from '../support/accounts';
import { createSchoolWithThread, postMessage } from '../support/messages';
import { createSchool } from '../support/school';
import {
    fillField,
    findButton,
    findText,
    openTab,
    pressBack,
    pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';
import { fillCredentials, redeemCode } from './support/signIn';

async function saveForm(page, buttonName, valuesByLabel = {}) {
    await pressButton(page, buttonName);
    for (const [label, value] of Object.entries<string>(valuesByLabel))
        await fillField(page, label, value);
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
}

test("acceptance check 1: a new school's admin invites a parent, who joins on another device", async ({
    backend,
    openApp,
}) => {
    const adminCredentials = createCredentials();
    const adminCode = await runCreateSchool(backend, ['server/dist/create-school.js'], {
        name: 'Riverside Grammar School',
        type: 'secondary',
        'admin-name': 'Gordana Simić',
        'admin-email': adminCredentials.email,
    });
    const adminPage = await openApp(null);
    await redeemCode(adminPage, adminCode, adminCredentials);

    await openTab(adminPage, 'School setup');
    await pressButton(adminPage, /^School years/);
    await saveForm(adminPage, 'Add school year');
    await pressBack(adminPage);
    await pressButton(adminPage, /^Classes/);
    await saveForm(adminPage, 'Add class', { 'Class name': 'II-3' });
    await pressButton(adminPage, /^II-3/);
    await openTab(adminPage, 'Subjects');
    await saveForm(adminPage, 'Add subject', { 'Subject name': 'Mathematics' });
    await openTab(adminPage, 'Students');
    await saveForm(adminPage, 'Add student', {
        'Full name': 'Ana Kovač',
        'Date of birth': '2010-03-04',
        'Student number': '0142',
    });
    await pressButton(adminPage, /Kovač/);
    await pressButton(adminPage, /^Parent or guardian/);
    await pressButton(adminPage, 'Show a new code');
    const parentCode = await findText(adminPage, /^\w{4}-\w{4}$/)
        .last()
        .innerText();

    const parentPage = await openApp(null);
    await redeemCode(parentPage, parentCode, createCredentials(), 'Milica Kovač');

    await expect(findText(parentPage, 'Ana · II-3')).toBeVisible();
    await pressButton(adminPage, 'Done');
    await expect(findButton(adminPage, 'Unlink: Milica Kovač')).toBeVisible();
});

test('by default a session survives a reload but is not shared with a new tab', async ({
    backend,
    openApp,
}) => {
    const { parent } = await createSchool(backend);
    const page = await openApp(null);
    await fillCredentials(page, parent);
    await pressButton(page, 'Sign in');
    await expect(findText(page, 'Ana · II-3')).toBeVisible();

    await page.reload();
    await expect(findText(page, 'Ana · II-3')).toBeVisible();

    const newTab = await page.context().newPage();
    await newTab.goto('/app/');
    await expect(findButton(newTab, 'Sign in')).toBeVisible();
});

test('an invite link fills in the form, and "Keep me signed in" outlives the tab', async ({
    backend,
    openApp,
}) => {
    const { admin, studentId } = await createSchool(backend);
    const page = await openApp(
        null,
        `/sign-in?code=${await issueCode(admin, { role: 'parent', studentId })}`,
    );

    await fillCredentials(page, createCredentials());
    await page.getByRole('checkbox', { name: 'Keep me signed in' }).click();
    await pressButton(page, 'Join');
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

    const newTab = await page.context().newPage();
    await newTab.goto('/app/');
    await expect(findText(newTab, 'Ana · II-3')).toBeVisible();
});

test('an invite link adds a second child to a signed-in parent', async ({ backend, openApp }) => {
    const { admin, parent, classmateId } = await createSchool(backend);
    const page = await openApp(
        parent,
        `/sign-in?code=${await issueCode(admin, { role: 'parent', studentId: classmateId })}`,
    );

    await pressButton(page, 'Add');

    await expect(findText(page, 'Luka · II-3')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('after confirming the address, a parent resets a forgotten password', async ({
    backend,
    openApp,
}) => {
    const { parent } = await createSchool(backend);
    const oldDevice = await openApp(parent, '/more/settings');
    await pressButton(oldDevice, 'Confirm your e-mail');
    await expect(findButton(oldDevice, 'Confirm')).toBeVisible();
    await fillField(oldDevice, 'Code from the e-mail', await readMailedCode(backend, parent.email));
    await pressButton(oldDevice, 'Confirm');
    await expect(oldDevice.getByRole('dialog')).toBeHidden();

    const page = await openApp(null);
    await fillField(page, 'E-mail', parent.email);
    await pressButton(page, 'Forgot your password?');
    await pressButton(page, 'Send code');
    await fillField(page, 'New password', createCredentials().password);
    await fillField(page, 'Code from the e-mail', await readMailedCode(backend, parent.email));
    await pressButton(page, 'Save and sign in');

    await expect(findText(page, 'Ana · II-3')).toBeVisible();
    await expect(findButton(oldDevice, 'Sign in')).toBeVisible();
});

test('the owner of a mailbox claims its unconfirmed address with a new invite', async ({
    backend,
    openApp,
}) => {
    const { admin, otherParent, studentId } = await createSchool(backend);
    const { email } = otherParent;
    const page = await openApp(null);
    await redeemCode(page, await issueCode(admin, { role: 'parent', studentId }), {
        ...createCredentials(),
        email,
    });

    await pressButton(page, 'This address is mine');
    await expect(findButton(page, 'Confirm')).toBeVisible();
    await fillField(page, 'Code from the e-mail', await readMailedCode(backend, email));
    await pressButton(page, 'Confirm');

    await expect(findText(page, 'Ana · II-3')).toBeVisible();
});

test('the chosen script applies at once and is stored on the device and the account', async ({
    backend,
    openApp,
}) => {
    const { parent } = await createSchool(backend);
    const page = await openApp(parent, '/more/settings');

    await openTab(page, 'Ћирилица');

    await expect(page.getByRole('heading', { name: 'Подешавања' })).toBeVisible();
    await expect.poll(async () => (await parent.get('/account')).body.language).toBe('sr-Cyrl');
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Подешавања' })).toBeVisible();
});

test('signing out asks first while a message is unsent', async ({ backend, openApp }) => {
    const { parent, conversationId } = await createSchoolWithThread(backend);
    const page = await openApp(parent, '/more/settings');
    await expect(findButton(page, 'Sign out')).toBeVisible();
    await postMessage(parent, conversationId, 'Good morning');
    await openTab(page, 'Messages');
    await pressButton(page, /School trip/);
    await fillField(page, 'Message', 'Ana is ill.');
    await disconnectNetwork(page);
    await expect(findText(page, /^Offline/)).toBeVisible();
    await pressButton(page, 'Send');
    await pressBack(page);
    await openTab(page, 'More');

    await pressButton(page, 'Sign out');

    await expect(findText(page, '1 message is not sent')).toBeVisible();
});

test('a deleted account\'s messages read "Deleted user"', async ({ backend, openApp }) => {
    const { parent, classTeacher, conversationId } = await createSchoolWithThread(backend);
    await postMessage(parent, conversationId, 'Ana is ill.');
    const parentPage = await openApp(parent, '/more/settings');

    await pressButton(parentPage, 'Delete account');
    await fillField(parentPage, 'Password', parent.password);
    await pressButton(parentPage, 'Delete my account');
    await expect(findButton(parentPage, 'Sign in')).toBeVisible();

    const teacherPage = await openApp(classTeacher, `/messages/thread/${conversationId}`);
    await expect(findText(teacherPage, 'Ana is ill.')).toBeVisible();
    await expect(teacherPage.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
});
