import { Game } from './support/game';
import { Phone } from './support/phone';
import { buy, readReceipt, restore } from './support/purchase';
import { expect, test } from './support/test';

async function playGames(game: Game, count: number) {
    for (let played = 0; played < count; played++) await game.playBriefly();
}

async function expectNoPrompt(phone: Phone) {
    await expect(phone.get('upgrade-screen')).toHaveCount(0);
    await expect(phone.text(/upgrade|\bbuy\b|purchase/i)).toHaveCount(0);
}

test('check 6: with three games finished, New game opens Upgrade', async ({ phone, game }) => {
    for (const used of [0, 1, 2]) {
        await expect(phone.get('free-count')).toHaveText(`${used} of 3`);
        await game.throwOff();
        await game.playToFullTime();
        await game.finish();
        await phone.tap('summary-done');
    }
    await expect(phone.get('free-count')).toHaveText('3 of 3');
    await phone.tap('new-game');
    await expect(phone.get('upgrade-screen')).toContainText('no money is charged');

    await phone.reopen({ path: '/game/new' });
    await expect(phone.get('buy')).toContainText('9.99');
    await phone.tap('buy', 'purchase-done');
    await expect(phone.get('game-card')).toHaveCount(3);
    await expect(phone.get('free-count')).toHaveCount(0);
    await game.throwOff();
});

const STATES: Record<string, (game: Game) => Promise<void>> = {
    running: async () => {},
    paused: async (game) => {
        await game.phone.wait(5);
        await game.stop();
    },
    'at half time': (game) => game.endPeriodAt('30:00'),
};

for (const [state, reach] of Object.entries(STATES)) {
    test(`check 7: no upgrade prompt appears while the last free game is ${state}`, async ({ phone, game }) => {
        await playGames(game, 2);
        await game.throwOff();
        await reach(game);
        await phone.tap('leave-game');
        for (const tab of ['tab-study', 'tab-settings', 'tab-games']) {
            await phone.tap(tab);
            await expect(phone.get(tab)).toHaveAttribute('aria-selected', 'true');
            await expectNoPrompt(phone);
        }
        await phone.tap('open-statistics');
        await expect(phone.get('notice')).toContainText('Not available');
        await phone.tap('new-game');
        await expect(phone.get('cancel')).toHaveText('Resume');
        await expectNoPrompt(phone);

        await phone.reopen({ path: '/upgrade' });
        await expect(phone.text('Not available during a game')).toBeVisible();
        await expectNoPrompt(phone);
        await phone.reopen({ path: '/game/new' });
        await expect(phone.get('clock')).toBeVisible();
    });
}

test('ending the last free game from New game leads to Upgrade', async ({ phone, game }) => {
    await playGames(game, 2);
    await game.throwOff();
    await phone.wait(1);
    await phone.tap('leave-game', 'new-game', 'confirm');
    await expect(phone.get('upgrade-screen')).toBeVisible();
    await phone.tap('not-now');
    await expect(phone.get('game-card')).toHaveCount(3);
});

test('deleting gives a slot back only if the clock never started', async ({ phone, game }) => {
    await game.playBriefly();
    await game.create();
    await phone.tap('leave-game');
    await expect(phone.get('free-count')).toHaveText('2 of 3');
    for (const button of ['delete-unstarted', 'delete-game']) {
        await phone.wait(1);
        await phone.tap(button, 'confirm');
        await expect(phone.get(button)).toHaveCount(0);
        await expect(phone.get('free-count')).toHaveText('1 of 3');
    }
    await phone.reopen();
    await expect(phone.text('No games yet — start one')).toBeVisible();
    await expect(phone.get('free-count')).toHaveText('1 of 3');
});

test('a refusal shows the store’s message, a cancel nothing, and both keep the free tier', async ({ phone }) => {
    await phone.tap('open-statistics', 'store-will-refuse', 'buy');
    await expect(phone.get('store-message')).toHaveText('The store declined the purchase.');
    await phone.tap('store-will-cancel', 'buy');
    await expect(phone.get('store-message')).toHaveCount(0);
    await expect(phone.get('upgrade-screen')).toBeVisible();
    await phone.reopen();
    await expect(phone.get('free-count')).toHaveText('0 of 3');
});

test('a receipt, however it is typed, restores the purchase on a second device', async ({ phone, browser }) => {
    const receipt = await buy(phone);
    await phone.reopen();
    expect(await readReceipt(phone)).toBe(receipt);

    const second = new Phone(await browser.newContext());
    await second.switchOn();
    await second.open('/upgrade');
    await second.get('receipt-input').fill(receipt.slice(0, -1));
    await second.tap('restore');
    await expect(second.get('receipt-input-error')).toContainText('32');
    await second.tap('not-now');
    expect(await restore(second, ` ${receipt.toUpperCase().replaceAll('-', ' - ')} `)).toBe(receipt);
    await expect(second.get('free-count')).toHaveCount(0);
    await second.context.close();
});
