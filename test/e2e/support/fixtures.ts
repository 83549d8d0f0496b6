import {
    test as base,
    expect,
    type BrowserContext,
    type BrowserContextOptions,
    type Page,
} from '@playwright/test';
import type { Mail } from '../../../server/src/adapters/mailer';
import { createTestDatabase, type Backend } from '../../support/database';
import type { TestUser } from '../../support/school';
import { BUILT_ENTRY, startServerProcess } from '../../support/serverProcess';
import { startSmtpServer } from '../../support/smtp';
import { trackRequests } from './network';
import { createSignedInState } from './storageState';

type TestFixtures = {
    /** Opens `/app${path}` in a new browser context, signed in as `user` or, with null, signed out. */
    openApp: (
        user: TestUser | null,
        path?: string,
        options?: BrowserContextOptions,
    ) => Promise<Page>;
};
type WorkerFixtures = { backend: Backend & { sentMail: Mail[]; logLines: string[] } };

export const test = base.extend<TestFixtures, WorkerFixtures>({
    backend: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
        async ({}, provide) => {
            const database = await createTestDatabase();
            const smtp = await startSmtpServer();
            const server = await startServerProcess(BUILT_ENTRY, {
                DATABASE_URL: database.url,
                SMTP_URL: smtp.url,
            });
            await provide({
                url: server.url,
                database,
                sentMail: smtp.sentMail,
                logLines: server.logLines,
            });
            await server.stop();
            await smtp.close();
            await database.drop();
        },
        { scope: 'worker' },
    ],

    openApp: async ({ browser, backend }, provide, testInfo) => {
        const contexts: BrowserContext[] = [];
        const uncaughtErrors: string[] = [];
        await provide(async (user, path = '/', options = {}) => {
            const storageState = user
                ? createSignedInState(backend.url, user.token, (await user.get('/account')).body)
                : undefined;
            const context = await browser.newContext({
                baseURL: backend.url,
                storageState,
                ...options,
            });
            contexts.push(context);
            context.on('weberror', (webError) => uncaughtErrors.push(webError.error().message));
            const page = await context.newPage();
            await trackRequests(page);
            await page.goto(`/app${path}`);
            return page;
        });

        if (testInfo.status !== testInfo.expectedStatus) {
            console.error(backend.logLines.join('\n'));
            for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
                await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
            }
        }
        await Promise.all(contexts.map((context) => context.close()));
        expect(uncaughtErrors).toEqual([]);
    },
});

export { expect };
