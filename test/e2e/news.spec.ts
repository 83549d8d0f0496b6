import { createSchool } from '../support/school';
import { fillField, findText, pressBack, pressButton, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';
import { blockApi, waitForStoredCache } from './support/network';

const NEWS = { title: 'Open day', body: 'Come at ten.' };

test('an admin previews class news and publishes it to its families', async ({
    backend,
    openApp,
}) => {
    const { admin, parent } = await createSchool(backend);
    const parentPage = await openApp(parent, '/more/news');
    const adminPage = await openApp(admin, '/more/news');

    await pressButton(adminPage, 'Write news');
    await selectOption(adminPage, 'Audience', 'Class II-3');
    await fillField(adminPage, 'Title', NEWS.title);
    await fillField(adminPage, 'Text', NEWS.body);
    await expect(findText(adminPage, NEWS.title)).toBeVisible();
    await pressButton(adminPage, 'Publish');

    await expect(parentPage.getByRole('button', { name: 'Class II-3 New Open day' })).toBeVisible();
});

test('opening an item clears the count on its tile', async ({ backend, openApp }) => {
    const { admin, parent } = await createSchool(backend);
    await admin.post('/news', NEWS);
    const page = await openApp(parent, '/more');

    await pressButton(page, 'School news 1 new');
    await pressButton(page, /Open day/);
    await expect(page).toHaveURL(/news\/.+/);
    await pressBack(page);
    await expect(page).toHaveURL(/news$/);
    await pressBack(page);

    await expect(page.getByRole('button', { name: 'School news Nothing new' })).toBeVisible();
});

test('an item opens from the stored feed after a restart without the API', async ({
    backend,
    openApp,
}) => {
    const { admin, parent } = await createSchool(backend);
    const { id } = (await admin.post('/news', NEWS)).body;
    const page = await openApp(parent);
    await waitForStoredCache(page, [NEWS.body]);

    await blockApi(page);
    await page.goto(`/app/more/news/${id}`);

    await expect(findText(page, NEWS.body)).toBeVisible();
    await expect(findText(page, /Last updated/)).toBeVisible();
});
