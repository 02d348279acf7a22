import { expect, test } from './support/test';

test.beforeEach(({ game }) => game.throwOff());

test('at the end of a period the clock stops, the phone buzzes long, and entries still count', async ({ phone, game }) => {
    await game.playTo('29:58');
    await expect(phone.get('end-period')).toBeHidden();
    await phone.wait(10);
    await game.expectClock('30:00');
    // One pattern cancels another, so the last is the one that is felt.
    expect((await phone.signals()).buzzes.at(-1)).toBeGreaterThan(1500);
    await expect(phone.get('timeout-home')).toBeDisabled();

    await phone.tap('goal-home', 'end-period');
    await game.start();
    await phone.tap('goal-away');
    await game.endPeriodAt('60:00');
    await game.finish();
    await expect(phone.get('half-time-score')).toHaveText('1 : 0');
    await expect(phone.get('final-score')).toHaveText('1 : 1');
});

test('half time counts down, shows its overrun, takes punishments and starts nothing by itself', async ({ phone, game }) => {
    await game.endPeriodAt('30:00');
    await expect(phone.get('period-label')).toHaveText('Half time');
    await expect(phone.get('break-countdown')).toContainText('10:00');
    await expect(phone.get('timeout-away')).toBeDisabled();
    const { buzzes } = await phone.signals();
    await phone.wait(90);
    await expect(phone.get('break-countdown')).toContainText('8:30');
    await phone.expectSignals({ buzzes: buzzes.length });

    await game.suspend('away', 3);
    await phone.skip(525);
    await expect(phone.get('break-countdown')).toContainText(/over.*0:15|0:15.*over/i);
    await game.expectClock('30:00', 'stopped');
    await game.expectPanel('#3 2:00');
});

test('ending a period early asks first, and counts it as played in full', async ({ phone, game }) => {
    await game.playTo('29:00');
    await game.suspend('home', 7);
    await game.chooseFromMenu('end-period-early', 'cancel');
    await phone.wait(1);
    await game.expectClock('29:01', 'running');
    await game.chooseFromMenu('end-period-early');
    await game.expectClock('30:00', 'stopped');
    await game.expectPanel('#7 1:00');
});

test('the menu takes back the start and the end of a period', async ({ phone, game }) => {
    await game.playToSecondHalf();
    await phone.wait(20);
    await game.chooseFromMenu('take-back-period-start');
    await expect(phone.get('period-label')).toHaveText('Half time');
    await game.expectClock('30:00', 'stopped');

    await phone.wait(1);
    await game.chooseFromMenu('take-back-period-end');
    await expect(phone.get('period-label')).toHaveText('1st half');
    await expect(phone.get('end-period')).toBeEnabled();
});

test('extra time is 2 × 5:00 with its own breaks, at most twice, and a suspension carries into it', async ({ phone, game }) => {
    await game.playToSecondHalf();
    await game.playTo('59:30');
    await game.suspend('away', 8);
    await game.endPeriodAt('60:00');

    for (const [name, halfway, end] of [
        ['Extra time', '65:00', '70:00'],
        ['Extra time 2', '75:00', '80:00'],
    ]) {
        await phone.wait(1);
        await phone.tap('start-extra-time');
        await expect(phone.get('break-countdown')).toContainText('5:00');
        await game.start();
        await expect(phone.get('period-label')).toHaveText(`${name}, 1st half`);
        await game.expectPanel(...(end === '70:00' ? ['#8 1:30'] : []));
        await game.endPeriodAt(halfway);
        await expect(phone.get('break-countdown')).toContainText('1:00');
        await game.start();
        await game.endPeriodAt(end);
    }
    await expect(phone.get('finish-game')).toBeEnabled();
    expect(await phone.offers('start-extra-time')).toBe(false);
});

test('an abandoned game keeps the time reached, and can be reopened', async ({ phone, game }) => {
    await game.playTo('12:34');
    await phone.tap('goal-away');
    await game.chooseFromMenu('abandon-game');
    await expect(phone.get('final-score')).toHaveText('0 : 1');
    await phone.skip(59 * 60);
    await phone.tap('reopen-game');
    await game.expectClock('12:34', 'stopped');
    await game.expectScore(0, 1);
    await phone.reopen();
    await game.expectClock('12:34', 'stopped');
});

test('an hour after it finished, a game can no longer be reopened', async ({ phone, game }) => {
    await game.playToFullTime();
    await game.finish();
    await expect(phone.get('reopen-game')).toBeEnabled();
    await phone.reopen({ after: 3601, path: phone.page.url() });
    await expect(phone.get('final-score')).toHaveText('0 : 0');
    expect(await phone.offers('reopen-game')).toBe(false);
});
