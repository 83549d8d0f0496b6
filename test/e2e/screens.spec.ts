import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import { waitForNetworkIdle } from './support/network';
import {
    hasHorizontalScroll,
    listBrokenWords,
    listOverflowingTexts,
    listSeriousAxeViolations,
    listUntranslatedKeys,
} from './support/pageAudit';
import { createSampleVisit, test } from './support/sampleSchools';
import { closeSheets, openSheet, SHEETS_BY_ROLE } from './support/sampleSheets';
import { openPath } from './support/screenPaths';

const PHONE = { locale: 'sr-Cyrl', viewport: { width: 360, height: 740 } };
const DARK_DESKTOP = {
    locale: 'sr-Cyrl',
    viewport: { width: 1280, height: 800 },
    colorScheme: 'dark',
} as const;

const RUNS = [
    { audience: 'guest', device: 'phone', options: PHONE },
    { audience: 'unlinked', device: 'phone', options: PHONE },
    { audience: 'parent', device: 'phone', options: PHONE },
    { audience: 'student', device: 'phone', options: PHONE },
    { audience: 'teacher', device: 'phone', options: PHONE },
    { audience: 'admin', device: 'phone', options: PHONE },
    { audience: 'teacher', device: 'dark desktop', options: DARK_DESKTOP },
    { audience: 'admin', device: 'dark desktop', options: DARK_DESKTOP },
] as const;

/** The slower checks, of keys and of accessibility, cover only the element of `selector`. */
async function auditPage(page: Page, selector: string, label: string) {
    await waitForNetworkIdle(page);
    expect.soft(await hasHorizontalScroll(page), label).toBe(false);
    expect.soft(await listOverflowingTexts(page), label).toEqual([]);
    expect.soft(await listBrokenWords(page), label).toEqual([]);
    expect.soft(await listUntranslatedKeys(page, selector), label).toEqual([]);
    expect.soft(await listSeriousAxeViolations(page, selector), label).toEqual([]);
}

async function listConsoleErrors(page: Page) {
    return (await page.consoleMessages())
        .filter((message) => message.type() === 'error')
        .map((message) => `${message.text()} at ${message.location().url}`);
}

for (const { audience, device, options } of RUNS) {
    test(`every ${audience} screen passes the audit on a ${device}`, async ({
        backend,
        openApp,
    }) => {
        test.slow();
        const { user, paths } = await createSampleVisit(backend, audience);
        const page = await openApp(user, paths[0], options);
        await expect(page.locator('html')).toHaveAttribute('lang', 'sr-Cyrl');

        for (const path of paths) {
            await test.step(path, async () => {
                await openPath(page, path);
                await auditPage(page, 'html', path);
            });
        }

        expect(await listConsoleErrors(page)).toEqual([]);
    });
}

for (const role of ['parent', 'student', 'teacher', 'admin'] as const) {
    test(`the sheets of the ${role} pass the audit on a phone`, async ({ backend, openApp }) => {
        test.slow();
        const { user, paths } = await createSampleVisit(backend, role);
        const page = await openApp(user, paths[0], PHONE);

        for (const sheet of SHEETS_BY_ROLE[role]) {
            const label = [sheet.screen, ...sheet.buttons].join(' > ');
            await test.step(label, async () => {
                await openSheet(page, paths, sheet);
                await auditPage(page, '[role="dialog"]', label);
                await closeSheets(page);
            });
        }

        expect(await listConsoleErrors(page)).toEqual([]);
    });
}
