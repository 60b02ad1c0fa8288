import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, PHONE } from './support/chromium.js';

export default defineConfig({
    testDir: '.',
    testMatch: '**/*.spec.js',
    outputDir: 'test-results',
    globalSetup: './support/globalSetup.js',
    fullyParallel: true,
    workers: Math.max(2, Math.min(4, availableParallelism() - 1)),
    retries: 0,
    forbidOnly: Boolean(process.env.CI),
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        ...PHONE,
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
});
