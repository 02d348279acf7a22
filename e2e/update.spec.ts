import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect } from './support/test';

// A copy of the build on a server of its own, since the test publishes a new version into it.
const test = base.extend<{ site: string }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    site: async ({}, provide, { outputDir }) => {
        const site = join(outputDir, 'site');
        cpSync(process.env.WEB_DIR || 'dist/web', site, { recursive: true });
        await provide(site);
    },
    baseURL: async ({ site }, provide) => {
        const env = { ...process.env, WEB_DIR: site, PORT: '0', HOST: '127.0.0.1' };
        const server = spawn(process.execPath, ['scripts/serve.mjs'], { env });
        const [greeting] = await once(server.stdout, 'data');
        await provide(/http:\/\/[\d.:]+/.exec(String(greeting))![0]);
        server.kill();
    },
});

test('an update waits, and does not reload a live game', async ({ phone, game, site }) => {
    await game.throwOff();
    await phone.untilInstalled();
    await game.openPad('home', 7);
    let loads = 0;
    phone.page.on('load', () => loads++);

    appendFileSync(join(site, 'sw.js'), '\n// The next version.\n');
    await phone.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    const updateState = () => phone.page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state);
    await expect.poll(updateState).toBe('installed');
    await phone.wait(10);
    await phone.tap('pad-suspend');
    await game.expectPanel('#7 1:50');
    expect(await updateState()).toBe('installed');
    expect(loads).toBe(0);

    await phone.reopen({ after: 10 });
    await game.expectPanel('#7 1:40');
});
