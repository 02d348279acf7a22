import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Uses `CHROMIUM_PATH`, or else the Chromium on PATH, or else the one from `npx playwright install`. */
export const launchOptions: LaunchOptions = {
    executablePath:
        process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) || undefined,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};
