import { expect } from './support/fixtures';
import {
    hasHorizontalScroll,
    listBrokenWords,
    listOverflowingTexts,
    listSeriousAxeViolations,
    listUntranslatedKeys,
} from './support/pageAudit';
import { createSampleVisit, test } from './support/sampleSchools';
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
                expect.soft(await hasHorizontalScroll(page), path).toBe(false);
                expect.soft(await listOverflowingTexts(page), path).toEqual([]);
                expect.soft(await listBrokenWords(page), path).toEqual([]);
                expect.soft(await listUntranslatedKeys(page), path).toEqual([]);
                expect.soft(await listSeriousAxeViolations(page), path).toEqual([]);
            });
        }

        const consoleErrors = (await page.consoleMessages())
            .filter((message) => message.type() === 'error')
            .map((message) => `${message.text()} at ${message.location().url}`);
        expect(consoleErrors).toEqual([]);
    });
}
