import { createSchool } from '../support/school';
import { fillField, findButton, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 12: a tapped link opens in the in-app browser', async ({
    backend,
    openApp,
}) => {
    const { admin, parent } = await createSchool(backend);
    const url = `${backend.url}/health`;
    await admin.post('/links', { title: 'Server status', url, description: 'Is Zvono running?' });
    const page = await openApp(parent, '/more/links');

    const browserOpened = page.context().waitForEvent('page');
    await pressButton(page, /^Server status Is Zvono running\?/);

    const browserPage = await browserOpened;
    await expect(browserPage).toHaveURL(url);
    expect(await browserPage.evaluate(() => window.opener)).toBeNull();
    await expect(page).toHaveURL(/\/more\/links$/);
});

test('a student finds a link across scripts, copies it and keeps it as a favourite', async ({
    backend,
    openApp,
}) => {
    const { admin, student } = await createSchool(backend);
    await admin.post('/links', { title: 'Ђачки парламент', url: 'parliament.example.org' });
    await admin.post('/links', { title: 'Library', url: 'library.example.org' });
    const page = await openApp(student, '/more/links', {
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    await expect(findText(page, 'Library')).toBeVisible();

    await fillField(page, 'Search', 'djacki');
    await expect(findText(page, 'Library')).toBeHidden();

    await pressButton(page, 'Copy or share: Ђачки парламент');
    await pressButton(page, 'Copy address');
    await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toBe('https://parliament.example.org/');

    await pressButton(page, 'Add to favourites: Ђачки парламент');
    await expect(findButton(page, /^Remove from favourites/)).toBeVisible();
    await page.reload();
    await openTab(page, 'Favourites');
    await expect(findText(page, /\.example\.org$/)).toHaveText(['parliament.example.org']);
});

test('an admin corrects a refused address, then orders and deletes links', async ({
    backend,
    openApp,
}) => {
    const { admin } = await createSchool(backend);
    await admin.post('/links', { title: 'Library', url: 'library.example.org' });
    const page = await openApp(admin, '/more/manage-links');
    const siteNames = findText(page, /^\S*example\.org$/);

    await pressButton(page, 'Add a link');
    await fillField(page, 'Title', 'Website');
    await fillField(page, 'Web address', 'ftp://example.org');
    await pressButton(page, 'Save');
    await expect(findText(page, /must start with http:\/\/ or https:\/\//)).toBeVisible();

    await fillField(page, 'Web address', 'www.example.org');
    await pressButton(page, 'Save');
    await pressButton(page, 'Move up: Website');
    await expect(siteNames).toHaveText(['example.org', 'library.example.org']);

    await pressButton(page, /^Library/);
    await pressButton(page, 'Delete');
    await pressButton(page.getByRole('dialog', { name: 'Delete this?' }), 'Delete');
    await expect(siteNames).toHaveText(['example.org']);
});
