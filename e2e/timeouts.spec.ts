import { expect, test } from './support/test';

test.beforeEach(({ game }) => game.throwOff());

test('a time-out counts down, buzzes 10 s before its end and at it, and never restarts the clock', async ({ phone, game }) => {
    await game.playTo('5:00');
    await phone.tap('timeout-away');
    await game.expectTimeoutsLeft(3, 2);
    await expect(phone.get('timeout-countdown')).toContainText('1:00');
    await phone.wait(49);
    await expect(phone.get('timeout-countdown')).toContainText('0:11');
    await phone.expectSignals({ buzzes: 0 });
    await phone.wait(1);
    await phone.expectSignals({ buzzes: 1 });
    await phone.wait(10);
    await expect(phone.get('timeout-countdown')).toContainText('0:00');
    await phone.wait(20);
    await phone.expectSignals({ buzzes: 2 });
    await game.expectClock('5:00', 'stopped');
});

test('Start cancels the countdown and its buzzes', async ({ phone, game }) => {
    await phone.tap('timeout-home');
    await game.start();
    await expect(phone.get('timeout-countdown')).toBeHidden();
    await phone.wait(70);
    await phone.expectSignals({ buzzes: 0 });
});

test('the countdown goes on while the app is closed', async ({ phone }) => {
    await phone.tap('timeout-home');
    await phone.reopen({ after: 25 });
    await expect(phone.get('timeout-countdown')).toContainText('0:35');
});

test('a third in one half stops the clock and advises; the button is off once none is left', async ({ phone, game }) => {
    for (const time of ['5:00', '10:00']) {
        await game.playTo(time);
        await phone.tap('timeout-home');
        await game.start();
    }
    await game.playTo('15:00');
    await phone.tap('timeout-home');
    await expect(phone.text('third time-out in this half')).toBeVisible();
    await phone.wait(5);
    await phone.tap('cancel');
    await phone.wait(1);
    await game.expectClock('15:00', 'stopped');
    await game.expectTimeoutsLeft(1, 3);

    await phone.tap('timeout-home');
    await expect(phone.get('confirm')).toHaveText('Record anyway');
    await phone.wait(5);
    await phone.tap('confirm');
    await expect(phone.get('timeout-countdown')).toContainText('0:55');
    await game.expectTimeoutsLeft(0, 3);
    await expect(phone.get('timeout-home')).toBeDisabled();
});

test('a second from 55:00 on, and any in extra time, is advised against', async ({ phone, game }) => {
    await game.playToSecondHalf();
    await game.playTo('55:00');
    await phone.tap('timeout-away');
    await game.start();
    await game.playTo('58:00');
    await phone.tap('timeout-away');
    await expect(phone.text('last five minutes')).toBeVisible();
    await phone.tap('cancel');

    await game.start();
    await game.endPeriodAt('60:00');
    await phone.wait(1);
    await phone.tap('start-extra-time');
    await game.start();
    await phone.tap('timeout-home');
    await expect(phone.text('no team time-out in extra time')).toBeVisible();
});
