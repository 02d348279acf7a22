import type { Page } from '@playwright/test';
import type { Team } from '../packages/shared/src';
import { Game } from './support/game';
import { Phone } from './support/phone';
import { buy } from './support/purchase';
import { test as base, expect } from './support/test';

const ROUND = { width: 192, height: 192 };
const TALL = { width: 198, height: 242 };

/** The watch app in a second window of the phone's browser, on the same fake clock. */
class Watch extends Phone {
    readonly game = new Game(this);

    override async open() {
        await super.open('/watch/');
        await this.page.setViewportSize(ROUND);
    }

    async pick(team: Team, shirt: number) {
        await this.tap('watch-add', `watch-team-${team}`, `watch-shirt-${shirt}`);
    }

    async suspend(team: Team, shirt: number) {
        await this.pick(team, shirt);
        await this.tap('watch-confirm');
    }

    async expectStatus(status: 'Synced' | 'Not synced') {
        await expect(this.get('watch-status')).toHaveText(status);
    }
}

/** A paid phone with a game running from 0:00, and a watch that has it. */
const test = base.extend<{ watch: Watch }>({
    watch: async ({ context, phone, game }, provide) => {
        await buy(phone);
        await game.throwOff();
        const watch = new Watch(context);
        await watch.open();
        await watch.game.expectClock('0:00', 'running');
        await watch.expectStatus('Synced');
        await provide(watch);
    },
});

/** Drops every message of a page, or lets them through again. */
const setOutOfRange = (page: Page, out: boolean) =>
    page.evaluate((dropping) => {
        window.post ??= BroadcastChannel.prototype.postMessage;
        BroadcastChannel.prototype.postMessage = dropping ? () => {} : window.post;
    }, out);

test('check 9: a suspension added on a disconnected watch shows once on the phone, with its time left', async ({
    phone,
    game,
    watch,
}) => {
    await setOutOfRange(watch.page, true);
    await phone.skip(60);
    await watch.suspend('home', 7);
    await watch.expectStatus('Not synced');
    await phone.wait(20);
    await game.expectPanel();

    await setOutOfRange(watch.page, false);
    await phone.wait(20);
    await game.expectPanel('#7 1:20');
    await game.expectOnCourt(6, 7);
    await watch.game.expectPanel('#7 1:20');
    await watch.expectStatus('Synced');
});

test('check 9: also when the phone was closed, and the watch was closed since', async ({ phone, game, watch }) => {
    await phone.page.close();
    await phone.skip(60);
    await watch.suspend('away', 42);
    await watch.reopen({ after: 30 });
    await watch.expectStatus('Not synced');

    await phone.open();
    await game.expectPanel('#42 1:30');
    await watch.expectStatus('Synced');
    expect(await game.readLog()).toHaveLength(1);
});

test('an entry made while the phone stood is put on its clock, and one made on both counts once', async ({
    phone,
    game,
    watch,
}) => {
    await phone.skip(60);
    for (const { page } of [phone, watch]) await setOutOfRange(page, true);
    await game.stop();
    await game.suspend('home', 7);
    await phone.skip(10);
    await watch.suspend('home', 7);
    await watch.suspend('away', 4);
    await phone.reopen({ after: 5 });
    await watch.reopen();

    await watch.game.expectClock('1:00', 'stopped');
    await game.expectPanel('#7 2:00', '#4 2:00');
    await phone.tap('open-log');
    await expect(phone.text('also entered on the watch, counted once')).toBeVisible();
    await phone.page.screenshot({ path: test.info().outputPath('twin.png') });
    await phone.tap('count-twin');
    await watch.tap('watch-show-suspensions');
    await watch.game.expectOnCourt(5, 6);
});

test('alone and offline, the watch buzzes and carries the game to its end', async ({ phone, game, watch }) => {
    await phone.tap('goal-home');
    await expect(watch.get('watch-score')).toHaveText('1 : 0');
    await watch.page.waitForFunction(() => navigator.serviceWorker.controller?.scriptURL.endsWith('/watch/sw.js'));
    await phone.goOffline();
    await phone.page.close();
    await watch.reopen();

    await watch.suspend('home', 7);
    await watch.wait(120);
    await watch.expectSignals({ chimes: 1, buzzes: 1 });
    await watch.tap('watch-show-clock');
    await watch.game.playTo('29:30');
    await watch.suspend('home', 9);
    await watch.wait(30);
    await expect.poll(async () => (await watch.signals()).buzzes.at(-1)).toBeGreaterThan(2000);
    await watch.tap('watch-show-clock', 'end-period');
    await expect(watch.get('period-label')).toHaveText('Half time');
    await watch.tap('clock-toggle', 'watch-show-suspensions');
    await watch.game.expectPanel('#9 1:30');
    await watch.tap('watch-show-clock');
    await watch.game.endPeriodAt('60:00');
    await watch.tap('finish-game');
    await expect(watch.text('Final 1 : 0')).toBeVisible();

    await phone.open();
    await expect(phone.get('final-score')).toHaveText('1 : 0');
    await expect(watch.text('Start a game on the phone.')).toBeVisible();
    await phone.reopen();
    await game.create();
    await watch.game.expectClock('0:00', 'stopped');
});

test('the third suspension warns on both, and a fourth is refused', async ({ phone, game, watch }) => {
    await game.suspendRepeatedly('away', 11, 2);
    await phone.skip(180);
    await watch.suspend('away', 11);
    await expect(watch.get('disqualification-banner')).toContainText('Third suspension — disqualification');
    await expect(phone.get('disqualification-banner')).toBeVisible();
    await watch.tap('banner-dismiss');
    await watch.pick('away', 11);
    await expect(watch.text('Player already disqualified')).toBeVisible();
    await expect(watch.get('watch-confirm')).toBeDisabled();
});

test('the wheel follows scroll and drag', async ({ watch }) => {
    await watch.tap('watch-add', 'watch-team-home');
    const { mouse } = watch.page;
    const { x, y } = (await watch.get('watch-wheel').boundingBox())!;
    await mouse.move(x + 25, y + 95);
    await mouse.down();
    await mouse.move(x + 25, y + 95 - 72, { steps: 6 });
    await mouse.up();
    await expect(watch.text('Home #3')).toBeVisible();
    await mouse.wheel(0, 360);
    await expect(watch.text('Home #13')).toBeVisible();
    await watch.tap('watch-confirm');
    await watch.game.expectPanel('#13 2:00');
});

test('the free tier sends no game, and a purchase reaches the open watch', async ({ context, phone, game }) => {
    const watch = new Watch(context);
    await watch.open();
    await game.create();
    await expect(watch.text('part of the paid tier')).toBeVisible();
    expect(await watch.page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('handball-watch/')))).toEqual(
        []
    );

    await phone.tap('leave-game', 'tab-settings', 'open-upgrade', 'buy');
    await watch.game.expectClock('0:00', 'stopped');
    await phone.tap('purchase-done');
    await expect(phone.get('watch-pairing')).toContainText('Paired · Synced');
    await phone.page.screenshot({ path: test.info().outputPath('settings.png') });
});

/** The texts in view that reach past the display's edge: a circle when it is square, else corners of 40. */
const clippedTexts = (page: Page) =>
    page.evaluate(() => {
        const radius = innerWidth === innerHeight ? innerWidth / 2 : 40;
        const past = (at: number, size: number) => Math.max(0, radius - at, at - (size - radius));
        const isOutside = (x: number, y: number) => Math.hypot(past(x, innerWidth), past(y, innerHeight)) > radius + 1;
        const walker = document.createTreeWalker(document.getElementById('root')!, NodeFilter.SHOW_TEXT);
        const clipped: string[] = [];
        while (walker.nextNode()) {
            const range = document.createRange();
            range.selectNode(walker.currentNode);
            const list = walker.currentNode.parentElement!.closest('[role=list], [role=radiogroup]')?.getBoundingClientRect();
            for (const { left, right, top, bottom } of range.getClientRects()) {
                if (list && (top < list.top || bottom > list.bottom)) continue;
                if ([left, right].some((x) => isOutside(x, top) || isOutside(x, bottom))) clipped.push(range.toString());
            }
        }
        return clipped;
    });

test('no text is clipped on a round or a tall display', async ({ phone, game, watch }) => {
    test.slow();
    async function look(name: string) {
        for (const size of [TALL, ROUND]) {
            await watch.page.setViewportSize(size);
            await expect.poll(async () => (await watch.get('watch-status').boundingBox())!.y).toBeCloseTo(9, 0);
            await watch.page.screenshot({ path: test.info().outputPath(`${name}-${size.width}.png`) });
            expect.soft(await clippedTexts(watch.page), `${name} at ${size.width}`).toEqual([]);
        }
    }

    await game.suspendRepeatedly('away', 88, 3);
    await expect(watch.get('disqualification-banner')).toBeVisible();
    await look('third');
    for (const device of [phone, watch]) await device.tap('banner-dismiss');
    await game.suspend('home', 'official');
    await game.disqualify('home', 23);
    await game.suspend('away', 4);
    await watch.tap('watch-show-suspensions');
    await expect(watch.get('reduction')).toHaveCount(4);
    await look('suspensions');
    await watch.tap('watch-add');
    await look('team');
    await watch.pick('away', 88);
    await look('shirt');
    await watch.tap('watch-show-clock');
    await look('clock');
    await game.playTo('30:00');
    await look('signalled');
    await watch.tap('end-period');
    await look('break');
    await game.start();
    await game.endPeriodAt('60:00');
    await expect(watch.get('finish-game')).toBeVisible();
    await look('full-time');
    await phone.tap('start-extra-time');
    await game.start();
    await expect(watch.get('period-label')).toHaveText('Extra time, 1st half');
    await look('extra-time');
    await game.chooseFromMenu('abandon-game');
    await expect(watch.get('watch-note')).toBeVisible();
    await look('no-game');
});
