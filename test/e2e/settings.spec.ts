import { createCredentials, readMailedCode } from '../support/accounts';
import { createSchool } from '../support/school';
import { fillField, findButton, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const SETTINGS_PATH = '/more/settings';

test('a parent changes their name', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, SETTINGS_PATH);

    await pressButton(page, /^Your name/);
    await fillField(page, 'Your name', 'Milica Babić');
    await pressButton(page, 'Save');

    await expect(findButton(page, 'Your name Milica Babić')).toBeVisible();
});

test('a new e-mail takes effect with its mailed code', async ({ backend, openApp }) => {
    const { parent } = await createSchool(backend);
    const { email } = createCredentials();
    const page = await openApp(parent, SETTINGS_PATH);

    await pressButton(page, /^Change e-mail/);
    await fillField(page, 'E-mail', email);
    await fillField(page, 'Password', parent.password);
    await pressButton(page, 'Send code');
    await expect(findText(page, `We sent a code to ${email}.`)).toBeVisible();
    await fillField(page, 'Code from the e-mail', await readMailedCode(backend, email));
    await pressButton(page, 'Confirm');

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(findButton(page, `Change e-mail ${email}`)).toBeVisible();
});

test('a changed password signs in', async ({ backend, openApp }) => {
    const { parent } = await createSchool(backend);
    const { password } = createCredentials();
    const page = await openApp(parent, SETTINGS_PATH);

    await pressButton(page, 'Change password');
    await fillField(page, 'Current password', parent.password);
    await fillField(page, 'New password', password);
    await pressButton(page, 'Save');

    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect((await parent.post('/auth/sign-in', { email: parent.email, password })).status).toBe(
        200,
    );
});

test('Notifications in Settings opens the category toggles', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, SETTINGS_PATH);

    await pressButton(page, /^Notifications Choose/);

    await expect(page.getByRole('switch')).toHaveCount(5);
});
