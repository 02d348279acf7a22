import { expect, test } from './support/test';

test.beforeEach(({ game }) => game.throwOff());

test('a stopped clock shows how long it has stood, and buzzes every 30 s', async ({ phone, game }) => {
    await game.playTo('1:00');
    await game.stop();
    await phone.wait(29);
    await expect(phone.get('clock-status')).toHaveText(/Stopped.*0:29/);
    await phone.expectSignals({ buzzes: 0 });
    await phone.wait(1);
    await phone.expectSignals({ buzzes: 1 });
    await phone.wait(60);
    await phone.expectSignals({ buzzes: 3 });
    await game.expectClock('1:00', 'stopped');
});

test('"Stopped by mistake" catches the clock up, and is offered for 30 s', async ({ phone, game }) => {
    await game.playTo('1:00');
    await game.suspend('home', 7);
    await phone.wait(5);
    await game.stop();
    await phone.wait(29);
    await phone.tap('stopped-by-mistake');
    await game.expectClock('1:34', 'running');
    await game.expectPanel('#7 1:26');

    await phone.wait(1);
    await game.stop();
    await phone.wait(30);
    await expect(phone.get('stopped-by-mistake')).toBeHidden();
});

test('setting the device clock back never runs playing time backwards', async ({ phone, game }) => {
    await game.playTo('10:00');
    await game.suspend('home', 7);
    await phone.setDeviceClock(-3600);
    await phone.wait(5);
    await game.expectClock('10:05', 'running');
    await phone.reopen({ after: 10 });
    await game.expectClock('10:15', 'running');
    await game.expectPanel('#7 1:45');
});

test('a step forward of the device clock is believed', async ({ phone, game }) => {
    await phone.setDeviceClock(120);
    await phone.wait(1);
    await game.expectClock('2:01', 'running');
});

test('leaving for Home lets the game go on', async ({ phone, game }) => {
    await phone.tap('leave-game');
    await phone.wait(20);
    await phone.tap('resume-game');
    await game.expectClock('0:20', 'running');
});

test.describe('a correction', () => {
    test.beforeEach(async ({ game }) => {
        await game.playTo('10:00');
        await game.suspend('home', 7);
        await game.playTo('10:30');
    });

    test('nudges a running clock by 1 s and 10 s', async ({ phone, game }) => {
        await phone.tap('clock', 'clock-plus-10', 'clock-plus-10', 'clock-minus-10', 'clock-plus-1', 'clock-plus-1');
        await phone.tap('clock-minus-1', 'clock-apply');
        await game.expectClock('10:41', 'running');
        await game.expectPanel('#7 1:19');
    });

    test('previews the remainders, which follow the typed time until it is undone', async ({ phone, game }) => {
        await game.stop();
        await game.typeTime('11:00');
        await expect(phone.get('correction-preview')).toContainText(/#7.*1:30.*1:00/s);
        await phone.tap('clock-apply');
        await game.expectClock('11:00', 'stopped');
        await game.expectPanel('#7 1:00');

        await game.undo('Undo clock correction');
        await game.expectClock('10:30', 'stopped');
        await game.expectPanel('#7 1:30');
    });

    test('can keep the remainders as they are', async ({ phone, game }) => {
        await game.typeTime('11:00');
        await phone.tap('remainders-keep', 'clock-apply');
        await game.expectClock('11:00', 'running');
        await game.expectPanel('#7 1:30');
    });

    test('backwards moves later entries with it, so no remainder exceeds its length', async ({ phone, game }) => {
        await game.typeTime('9:00');
        await phone.tap('clock-apply');
        await game.expectPanel('#7 2:00');
        expect(await game.readLog()).toEqual([expect.stringMatching(/^9:00 .*#7/)]);
    });

    test('outside the period is refused with the range', async ({ phone, game }) => {
        await game.typeTime('41:10');
        await phone.tap('clock-apply');
        await expect(phone.text('Enter a time from 0:00 to 30:00')).toBeVisible();
        await expect(phone.get('clock-input')).toHaveValue('41:10');
        await game.expectClock('10:30', 'running');
    });
});

test('the second half can be shown from 0:00, while the log stays continuous', async ({ phone, game }) => {
    await game.playToSecondHalf();
    await game.playTo('41:00');
    await phone.tap('clock', 'display-from-zero');
    await game.expectClock('11:00');
    await phone.get('clock-input').fill('12:00');
    await phone.tap('clock-apply');
    await phone.wait(1);
    await phone.tap('goal-home');
    await phone.reopen();
    await game.expectClock('12:01', 'running');
    expect(await game.readLog()).toEqual([expect.stringMatching(/^42:01 /)]);

    await phone.tap('clock', 'display-continuous');
    await game.expectClock('42:01');
});

test('the display is kept awake on the Game screen, and let go on leaving it', async ({ phone }) => {
    await phone.tap('leave-game');
    await phone.page.evaluate(() => {
        window.wakeLocks = 0;
        navigator.wakeLock.request = async () => {
            window.wakeLocks++;
            return { release: () => window.wakeLocks-- };
        };
    });
    const held = () => phone.page.evaluate(() => window.wakeLocks);
    await phone.tap('resume-game');
    await expect.poll(held).toBe(1);
    await phone.tap('leave-game');
    await expect.poll(held).toBe(0);
});
