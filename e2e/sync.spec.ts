import { test as base } from '@playwright/test';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Game } from './support/game';
import { Phone } from './support/phone';
import { buy, restore } from './support/purchase';
import { serveAppWithSync, startSyncServer, type Server } from './support/servers';
import { SYNC_URL } from './support/syncBuild';
import { expect, test as withDefaultBuild } from './support/test';

withDefaultBuild('a build without a server says that sync is not set up', async ({ phone }) => {
    await buy(phone);
    await phone.tap('tab-settings');
    await expect(phone.get('sync-status')).toContainText('Sync is not set up');
    await expect(phone.get('sync-toggle')).toHaveCount(0);
});

let app: Server;
let api: Server;
let dataDir: string;

const test = base.extend<{ requests: string[]; newPhone: () => Promise<Phone> }>({
    /** Every request that went anywhere but to the app's own files. */
    requests: ({ browser: _ }, provide) => provide([]),
    /** A browser profile of its own, on the build that has a sync server. */
    async newPhone({ browser, requests }, provide) {
        const phones: Phone[] = [];
        const thrown: Error[] = [];
        await provide(async () => {
            const context = await browser.newContext({ baseURL: app.url });
            context.setDefaultTimeout(15_000);
            context.on('weberror', (error) => thrown.push(error.error()));
            context.on('request', (request) => {
                if (request.url().startsWith('http') && !request.url().startsWith(app.url)) requests.push(request.url());
            });
            const phone = new Phone(context);
            phones.push(phone);
            await phone.switchOn();
            await phone.open();
            return phone;
        });
        await Promise.all(phones.map(({ context }) => context.close()));
        expect(thrown).toEqual([]);
        expect(requests.filter((url) => !url.startsWith(SYNC_URL))).toEqual([]);
    },
});

const expectStatus = (phone: Phone, text: string) => expect(phone.get('sync-status')).toContainText(text);

async function turnOn(phone: Phone) {
    await phone.tap('tab-settings', 'sync-toggle');
    await expectStatus(phone, 'Up to date');
}

async function syncNow(phone: Phone, outcome = 'Up to date') {
    await phone.tap('tab-settings', 'sync-now');
    await expectStatus(phone, outcome);
}

async function playGame(phone: Phone, home: string, goals: number) {
    const game = new Game(phone);
    await phone.tap('tab-games');
    await game.throwOff({ home });
    for (let scored = 0; scored < goals; scored++) {
        await phone.wait(1);
        await phone.tap('goal-home');
    }
    await game.playToFullTime();
    await game.finish();
    await phone.tap('summary-done');
}

async function expectGames(phone: Phone, ...homeTeams: string[]) {
    await phone.tap('tab-games');
    await expect(phone.get('game-card')).toHaveCount(homeTeams.length);
    for (const home of homeTeams) await expect(phone.get('game-card').filter({ hasText: home })).toBeVisible();
}

async function sign(phone: Phone) {
    await phone.tap('tab-settings', 'open-signature');
    await phone.slide('signature-pad', 0.5);
    await phone.tap('signature-save');
    return signatureOn(phone);
}

const signatureOn = (phone: Phone) => phone.get('saved-signature').locator('img').getAttribute('src');

async function studyOneCard(phone: Phone) {
    await phone.tap('tab-study', 'study-start', 'study-option-0');
    await phone.wait(1);
    await phone.tap('grade-good', 'study-end');
}

test.describe('with a sync server', () => {
    // They share the one port that the build calls.
    test.describe.configure({ mode: 'default', timeout: 180_000 });

    test.beforeAll(async () => {
        test.setTimeout(600_000);
        dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'handball-sync-'));
        app = await serveAppWithSync();
        api = await startSyncServer(dataDir);
    });

    test.afterAll(async () => {
        await Promise.all([app?.close(), api?.close()]);
        fs.rmSync(dataDir, { recursive: true, force: true });
    });

    test('two profiles share games, a deletion, the signature and study progress, across offline edits and a restart', async ({
        newPhone,
    }) => {
        const [first, second] = [await newPhone(), await newPhone()];
        await restore(second, await buy(first));
        await playGame(first, 'Lions', 2);
        const signature = await sign(first);
        await turnOn(first);
        await turnOn(second);
        expect(await signatureOn(second)).toBe(signature);
        await expectGames(second, 'Lions');

        await Promise.all([first.goOffline(), second.goOffline()]);
        await playGame(first, 'Falcons', 3);
        await studyOneCard(first);
        await second.tap('delete-game', 'confirm');
        await playGame(second, 'Kites', 1);
        await second.tap('tab-settings');
        await second.get('referee-name').fill('R. Example');
        await syncNow(second, 'cannot be reached');
        await Promise.all([first.reopen(), second.reopen()]);

        await first.context.setOffline(false);
        await syncNow(first);
        await api.close();
        await second.context.setOffline(false);
        await syncNow(second, 'cannot be reached');
        api = await startSyncServer(dataDir);
        // Nobody asks: the one retries, and the other polls.
        await second.skip(300);
        await expectStatus(second, 'Up to date');
        await first.skip(60);

        for (const phone of [first, second]) {
            await expectGames(phone, 'Falcons', 'Kites');
            await phone.tap('tab-study');
            await expect(phone.get('study-progress')).toContainText(/^1 studied/);
            await phone.tap('tab-settings');
            await expect(phone.get('referee-name')).toHaveValue('R. Example');
            expect(await signatureOn(phone)).toBe(signature);
        }
        await second.reopen();
        await second.get('game-card').filter({ hasText: 'Falcons' }).click();
        await expect(second.get('final-score')).toHaveText(/^\D*3\D+0\D*$/);
    });

    test('with sync off the app makes no request', async ({ newPhone, requests }) => {
        const phone = await newPhone();
        async function useTheApp() {
            await playGame(phone, 'Lions', 1);
            await studyOneCard(phone);
            await phone.reopen();
            await phone.tap('tab-settings');
            await phone.wait(600);
        }
        await phone.tap('tab-settings', 'sync-toggle');
        await expect(phone.get('upgrade-screen')).toBeVisible();
        await phone.reopen();
        await buy(phone);
        await useTheApp();
        expect(requests).toEqual([]);

        await turnOn(phone);
        await phone.tap('sync-toggle');
        expect(requests.splice(0)).not.toEqual([]);
        await useTheApp();
        expect(requests).toEqual([]);
    });

    test('a game running elsewhere is listed, and leaves the live game alone', async ({ newPhone }) => {
        const [first, second] = [await newPhone(), await newPhone()];
        await restore(second, await buy(first));
        for (const [phone, home] of [
            [first, 'Lions'],
            [second, 'Kites'],
        ] as const) {
            await turnOn(phone);
            await phone.tap('tab-games');
            await new Game(phone).throwOff({ home });
        }
        await first.tap('goal-home');
        await first.page.goto('/settings');
        await syncNow(first);
        await second.page.goto('/settings');
        await syncNow(second);
        await expectGames(second, 'Lions');
        await second.tap('resume-game');
        await new Game(second).expectScore(0, 0);
    });

    test('erasing the cloud copy leaves a new device nothing, and this one everything', async ({ newPhone }) => {
        const [first, second] = [await newPhone(), await newPhone()];
        await restore(second, await buy(first));
        await playGame(first, 'Lions', 1);
        await turnOn(first);
        await first.tap('sync-erase', 'confirm');
        await expect(first.text('The cloud copy was erased')).toBeVisible();
        await expect(first.get('sync-toggle').locator('input')).not.toBeChecked();
        await expectGames(first, 'Lions');
        await turnOn(second);
        await expectGames(second);
    });
});
