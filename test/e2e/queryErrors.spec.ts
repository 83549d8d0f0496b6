import { randomUUID } from 'node:crypto';
import { createSchool } from '../support/school';
import { findButton, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForNetworkIdle } from './support/network';

test('a part of Home that failed to load is retried in place', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent);
    await page.route(/\/news\?/, (route) =>
        route.fulfill({ status: 500, json: { code: 'server_error', message: 'Server error.' } }),
    );
    await page.addInitScript(() => {
        const cacheKeys = Object.keys(localStorage).filter((key) => key.includes('cache.'));
        for (const key of cacheKeys) localStorage.removeItem(key);
    });
    await page.reload();
    // A socket that connected later would refetch the failed query without a press.
    await expect(findText(page, 'No grades yet')).toBeVisible();
    await waitForNetworkIdle(page);
    await expect(findText(page, 'This could not be loaded')).toBeVisible();
    await page.unrouteAll();

    await pressButton(page, 'Retry');

    await expect(findText(page, 'No news yet')).toBeVisible();
});

test('a removed item offers no retry', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, `/more/news/${randomUUID()}`);

    await expect(findText(page, /removed/)).toBeVisible();
    await expect(findButton(page, 'Retry')).toHaveCount(0);
});
