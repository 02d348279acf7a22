import { expect, test } from './support/test';

test.beforeEach(({ game }) => game.throwOff());

test('check 1: the clock runs on while the app is closed', async ({ phone, game }) => {
    await phone.wait(10);
    await phone.reopen({ after: 20 });
    await game.expectClock('0:30', 'running');
    await phone.wait(2);
    await game.expectClock('0:32');
});

test('check 2: the panel lists who returns first, and both teams have 6 on court', async ({ phone, game }) => {
    await game.suspend('home', 7);
    await phone.wait(30);
    await game.suspend('away', 4);
    await game.expectPanel('#7 1:30', '#4 2:00');
    await game.expectOnCourt(6, 6);
    await game.expectClock('0:30', 'running');
});

test('check 3: a time-out freezes a suspension', async ({ phone, game }) => {
    await game.suspend('home', 7);
    await phone.wait(40);
    await phone.tap('timeout-home');
    await phone.wait(30);
    await game.expectPanel('#7 1:20');
    await game.expectClock('0:40', 'stopped');
});

for (const [givenAt, left, later] of [
    ['29:30', '1:30', '1:20'],
    ['28:30', '0:30', '0:20'],
]) {
    test(`check 4: a suspension at ${givenAt} has ${left} left in the second half`, async ({ phone, game }) => {
        await game.playTo(givenAt);
        await game.suspend('home', 9);
        await game.endPeriodAt('30:00');
        await phone.skip(600);
        await game.start();
        await expect(phone.get('period-label')).toHaveText('2nd half');
        await game.expectPanel(`#9 ${left}`);
        await phone.wait(10);
        await game.expectPanel(`#9 ${later}`);
    });
}

test('check 5: a third suspension disqualifies, and a fourth is refused', async ({ phone, game }) => {
    await game.suspendRepeatedly('away', 11, 3);
    await expect(phone.get('disqualification-banner')).toContainText('Third suspension — disqualification');
    await phone.tap('banner-dismiss');
    await phone.wait(10);

    await game.openPad('away', 11);
    await expect(phone.get('pad-message')).toContainText('Player already disqualified');
    expect(await phone.offers('pad-suspend')).toBe(false);
    expect(await phone.offers('pad-disqualify')).toBe(false);
    await phone.tap('pad-close');
    await game.expectPanel('#11 1:50');
});

test('a third suspension leaves 6 on court, not 5, for two minutes', async ({ phone, game }) => {
    await game.suspendRepeatedly('away', 11, 3);
    await phone.tap('banner-dismiss');
    await game.expectOnCourt(7, 6);
    await phone.skip(119);
    await game.expectOnCourt(7, 6);
    await phone.wait(1);
    await game.expectOnCourt(7, 7);
});

test('closed at 29:00 and opened ten minutes later, the clock reads 30:00', async ({ phone, game }) => {
    await game.playTo('29:00');
    await game.suspend('home', 5);
    await phone.reopen({ after: 600 });
    await game.expectClock('30:00');
    await expect(phone.get('end-period')).toBeEnabled();
    await phone.wait(5);
    await game.expectClock('30:00');
    await game.expectPanel('#5 1:00');
});
