import { expect, type Page } from '@playwright/test';
import commonTexts from '../../../src/i18n/texts/common';
import { waitForMainThreadIdle } from './network';

/** Navigates as the browser's Forward button does, which is much faster than a page load. */
export async function openPath(page: Page, path: string) {
    const heading = page.getByRole('heading').first();
    await heading.waitFor();
    await page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
    }, `/app${path}`);
    await waitForMainThreadIdle(page);
    await heading.waitFor();
    const loadingLabel = new RegExp(`${commonTexts.en.loading}|${commonTexts.sr.loading}`);
    await expect(page.getByRole('progressbar', { name: loadingLabel })).toHaveCount(0);
    await expect(page).toHaveURL(`/app${path}`);
}
