import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    forbidOnly: true,
    workers: Math.min(3, availableParallelism()),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Sarajevo',
        // A click can miss a control while its sheet slides in.
        contextOptions: { reducedMotion: 'reduce' },
        actionTimeout: 15_000,
    },
});
