import { expect, test } from './support/test';

test('a missing or overlong name gets a message at its field, and nothing typed is lost', async ({ phone }) => {
    await phone.tap('new-game');
    await phone.get('home-name').fill('   ');
    await phone.get('away-name').fill('x'.repeat(41));
    await phone.get('venue').fill('North hall');
    await phone.tap('create-game');
    await expect(phone.get('home-name-error')).toContainText('1–40');
    await expect(phone.get('away-name-error')).toContainText('1–40');
    await expect(phone.get('away-name')).toHaveValue('x'.repeat(41));
    await expect(phone.get('venue')).toHaveValue('North hall');
});

test('names in any script are trimmed, and markup stays text', async ({ phone, game }) => {
    await game.create({ home: '  الأهلي 大崎 ', away: '<b>Győr</b>' });
    await expect(phone.get('goal-home')).toHaveAttribute('aria-label', 'Goal, الأهلي 大崎');
    await expect(phone.text('<b>Győr</b>')).toBeVisible();
});

test('a rule out of range names the range, and overridden rules govern the game', async ({ phone, game }) => {
    const fields = [
        ['periods', '5', '1–4', '3'],
        ['halfLengthSec', '61', '1–60', '12'],
        ['suspensionSec', '29', '30–300', '90'],
        ['playersOnCourt', '9', '3–7', '6'],
        ['timeoutsPerTeam', '6', '0–5', '2'],
        ['timeoutSec', 'long', '15–120', '30'],
    ];
    await phone.tap('new-game');
    await phone.get('home-name').fill('Lions');
    await phone.get('away-name').fill('Otters');
    await phone.tap('preset-free');
    for (const [field, bad] of fields) await phone.get(`rule-${field}`).fill(bad);
    await phone.tap('create-game');
    for (const [field, , range, good] of fields) {
        await expect(phone.get(`rule-${field}-error`)).toContainText(range);
        await phone.get(`rule-${field}`).fill(good);
    }
    await phone.tap('create-game');

    await game.start();
    await expect(phone.get('period-label')).toHaveText('Period 1');
    await game.suspend('home', 7);
    await game.expectPanel('#7 1:30');
    await game.expectOnCourt(5, 6);
    await game.expectTimeoutsLeft(2, 2);
    await phone.skip(900);
    await game.expectClock('12:00');
});

test('minihandball says to check the local rules, and has five a side and no time-outs', async ({ phone, game }) => {
    await phone.tap('new-game', 'preset-mini');
    await expect(phone.text('local rules')).toBeVisible();
    await phone.reopen();
    await game.throwOff({ preset: 'mini' });
    await game.suspend('away', 2);
    await game.expectPanel('#2 1:00');
    await game.expectOnCourt(5, 4);
    await expect(phone.get('timeout-home')).toBeDisabled();
});

test('during a game, New game offers to resume or end it', async ({ phone, game }) => {
    await game.throwOff();
    await phone.tap('goal-home', 'leave-game', 'new-game');
    await expect(phone.get('cancel')).toHaveText('Resume');
    await phone.tap('cancel');
    await phone.wait(5);
    await game.expectClock('0:05', 'running');

    await phone.tap('leave-game', 'new-game', 'confirm');
    await expect(phone.get('home-name')).toBeEmpty();
    await phone.reopen();
    await phone.tap('game-card');
    await expect(phone.get('final-score')).toHaveText('1 : 0');
});

test('the chosen colours and throw-off reach the game and its summary', async ({ phone }) => {
    await phone.tap('new-game', 'home-color-white', 'away-color-pink');
    await phone.get('home-name').fill('Lions');
    await phone.get('away-name').fill('Otters');
    await phone.get('starts-at').fill('2026-03-15T19:45');
    await phone.tap('create-game');
    await expect(phone.get('goal-home')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
    await expect(phone.get('goal-away')).toHaveCSS('background-color', 'rgb(244, 143, 177)');
    await phone.tap('game-menu', 'abandon-game', 'confirm');
    await expect(phone.text('Sun 15 Mar 2026, 19:45')).toBeVisible();
});
