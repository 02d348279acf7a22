import { pastGames } from '../bench/support/inventedGames';
import { punishmentTotals } from '../packages/shared/src';
import type { Phone } from './support/phone';
import { reopenWith } from './support/stored';
import { expect, test } from './support/test';

const PAID = { isPaid: true };

/** Games, goals per game, suspensions per game and disqualifications. */
const figures = (phone: Phone) => phone.page.getByTestId(/^figure-/);
const dots = (phone: Phone) => phone.get('trend-goalsPerGame').locator('circle');

test('with no game it says how to get figures', async ({ phone }) => {
    await reopenWith(phone, [], PAID, '/statistics');
    await expect(phone.text('No statistics yet')).toBeVisible();
});

test('one abandoned game counts as it stood, offline, and a game under way does not count', async ({ phone, game }) => {
    await phone.goOffline();
    await reopenWith(phone, [], PAID, '/');
    await game.throwOff();
    await phone.tap('goal-home', 'goal-away', 'goal-home');
    await game.suspend('away', 4);
    await game.disqualify('home', 9);
    await game.chooseFromMenu('abandon-game');
    await phone.tap('summary-done');
    await game.throwOff();
    await phone.tap('goal-home', 'leave-game', 'open-statistics');

    await expect(figures(phone)).toHaveText(['1', '3.0', '1.0', '1']);
    await expect(phone.text('Includes 1 abandoned game')).toBeVisible();
    await expect(dots(phone)).toHaveCount(1);
    await expect(phone.get('trend-goalsPerGame').locator('text')).toHaveText(['Goals', '0', '1', '2', '3', /^1[45] Mar 2026$/]);
});

test('sixty games are drawn by the week, and the figures are those of their logs', async ({ phone }) => {
    const games = pastGames(60);
    const total = (countOf) => games.reduce((sum, match) => sum + countOf(match), 0);
    await reopenWith(phone, games, PAID, '/statistics');
    await expect(figures(phone)).toHaveText([
        '60',
        (total(({ events }) => events.filter(({ type }) => type === 'goal').length) / 60).toFixed(1),
        (total((match) => punishmentTotals(match).suspensions) / 60).toFixed(1),
        String(total((match) => punishmentTotals(match).disqualifications)),
    ]);
    await expect(phone.get('trend-goalsPerGame')).toContainText('Average of each week');
    await expect(dots(phone).nth(8)).toBeAttached();
    expect(await dots(phone).count()).toBeLessThanOrEqual(10);
});

test('on the free tier a link shows no figures, and offers Upgrade only outside a game', async ({ phone, game }) => {
    await reopenWith(phone, pastGames(2), {}, '/statistics');
    await expect(phone.get('statistics-upgrade')).toBeVisible();
    await expect(figures(phone)).toHaveCount(0);
    await phone.tap('statistics-upgrade');
    await expect(phone.get('upgrade-screen')).toBeVisible();

    await phone.reopen();
    await game.throwOff();
    await phone.reopen({ path: '/statistics' });
    await expect(phone.text('Not available')).toBeVisible();
    await expect(figures(phone)).toHaveCount(0);
    await expect(phone.text(/upgrade|paid/i)).toHaveCount(0);
});
