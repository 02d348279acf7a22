import { expect, test } from './support/test';

test.beforeEach(async ({ game }) => {
    await game.throwOff();
    await game.playTo('10:00');
});

test.describe('a bounce', () => {
    test('on Start/Stop is ignored for 300 ms', async ({ phone, game }) => {
        await phone.tap('clock-toggle');
        await phone.wait(0.299);
        await phone.tap('clock-toggle');
        await game.expectClock('10:00', 'stopped');
        await phone.wait(0.001);
        await phone.tap('clock-toggle');
        await game.expectClock('10:00', 'running');
    });

    test('on Undo or a time-out is ignored, while quick goals all count', async ({ phone, game }) => {
        await phone.get('goal-home').click({ clickCount: 3 });
        await game.expectScore(3, 0);
        await phone.get('undo').dblclick();
        await game.expectScore(2, 0);
        await phone.get('timeout-away').dblclick();
        await game.expectTimeoutsLeft(3, 2);
    });

    for (const key of ['pad-suspend', 'pad-disqualify']) {
        test(`on ${key} records once, and does not reach the control beneath`, async ({ phone, game }) => {
            await game.openPad('home', 7);
            await phone.get(key).dblclick();
            await game.expectPanel('#7 2:00');
            await expect(phone.get('pad-close')).toBeHidden();
            await game.expectClock('10:00', 'running');
            expect(await game.readLog()).toHaveLength(1);
        });
    }

    test('on the third suspension does not dismiss its banner', async ({ phone, game }) => {
        await game.suspendRepeatedly('away', 11, 2);
        await phone.skip(180);
        await game.openPad('away', 11);
        await phone.get('pad-suspend').dblclick();
        await expect(phone.get('disqualification-banner')).toBeVisible();
    });

    test('on the end of a period neither starts the next nor finishes the game', async ({ phone, game }) => {
        await game.playTo('30:00');
        await phone.get('end-period').dblclick();
        await expect(phone.get('period-label')).toHaveText('Half time');
        await game.start();
        await game.playTo('60:00');
        await phone.get('end-period').dblclick();
        await expect(phone.get('period-label')).toHaveText('Full time');
    });
});

test('the lock ignores touches and keeps the alerts, until a slide across the screen', async ({ phone, game }) => {
    await game.suspend('home', 7);
    await phone.tap('lock');
    await expect(phone.text(/silences/)).toBeVisible();
    for (const control of ['goal-home', 'clock-toggle', 'suspend-away', 'undo', 'leave-game', 'clock']) await phone.touch(control);
    await game.playTo('11:59');
    await phone.wait(1);
    await phone.expectSignals({ chimes: 1, buzzes: 1 });
    await game.expectScore(0, 0);

    await phone.slide('unlock', 0.3);
    await expect(phone.get('unlock')).toBeVisible();
    await phone.slide('unlock', 0.9);
    await phone.wait(1);
    await phone.tap('goal-home');
    await game.expectScore(1, 0);
});

test("Goal − takes back that team's latest goal, and never goes below 0", async ({ phone, game }) => {
    await expect(phone.get('goal-minus-home')).toBeDisabled();
    await phone.tap('goal-home');
    await phone.wait(10);
    await phone.tap('goal-home', 'goal-away', 'goal-minus-home');
    await game.expectScore(1, 1);
    expect((await game.readLog()).sort()).toEqual([
        expect.stringMatching(/^10:00 .*Lions/),
        expect.stringMatching(/^10:10 .*Otters/),
    ]);
});

test('Undo names what it takes back, repeats after a restart, and leaves the clock alone', async ({ phone, game }) => {
    await phone.tap('goal-away');
    await game.suspend('home', 7);
    await phone.tap('timeout-home');
    await game.undo('Undo time-out, Home');
    await game.expectTimeoutsLeft(3, 3);
    await game.expectClock('10:00', 'stopped');

    await game.start();
    await phone.reopen();
    await game.undo('Undo suspension, Home #7');
    await game.expectOnCourt(7, 7);
    await game.expectScore(0, 1);
    await game.undo('Undo goal, Away');
    await game.expectScore(0, 0);
    await game.expectClock('10:02', 'running');
    await expect(phone.get('undo')).toBeDisabled();
});
