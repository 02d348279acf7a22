import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE_VIEWPORT } from './e2e/support/browser';

const PORT = process.env.PORT || '4719';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
    testDir: 'e2e',
    // Playwright empties this folder, so runs on different ports each get their own.
    outputDir: `test-results/${PORT}`,
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    timeout: 60_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: { baseURL, launchOptions, viewport: PHONE_VIEWPORT, serviceWorkers: 'allow', screenshot: 'only-on-failure' },
    webServer: { command: 'node scripts/serve.mjs', url: baseURL, env: { PORT, HOST: '127.0.0.1' } },
});
