import type { Page } from '@playwright/test';

/** Resolves once the app has read the inbox, after which every new item is pushed. */
export async function waitForPushChannel(page: Page) {
    await page.waitForFunction(() => localStorage.getItem('zvono.account.claimedAlerts'));
}

export function findToast(page: Page) {
    return page.getByRole('alert');
}
