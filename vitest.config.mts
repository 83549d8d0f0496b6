import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['test/{contract,server}/**/*.test.ts'],
        globalSetup: 'test/support/templateDatabase.ts',
        // Each test file opens its own pools, and PostgreSQL allows 100 connections by default.
        maxWorkers: 3,
        setupFiles: 'test/support/forkedProcesses.ts',
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 15_000 } },
    },
});
