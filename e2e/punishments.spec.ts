import { expect, test } from './support/test';

test('a red card before the throw-off costs no place', async ({ phone, game }) => {
    await game.create();
    await game.disqualify('home', 7);
    await game.start();
    await game.expectOnCourt(7, 7);
    await game.openPad('home', 7);
    await expect(phone.get('pad-message')).toContainText('Player already disqualified');
});

test('with "Stop the clock for punishments", +2 min stops it', async ({ phone, game }) => {
    await phone.tap('tab-settings', 'stop-for-punishments');
    await phone.reopen();
    await game.throwOff();
    await game.playTo('3:00');
    await phone.tap('suspend-home');
    await phone.wait(5);
    await game.expectClock('3:00', 'stopped');
});

test.describe('at 10:00', () => {
    test.beforeEach(async ({ game }) => {
        await game.throwOff();
        await game.playTo('10:00');
    });

    test('a punishment takes the second at which the pad opened', async ({ phone, game }) => {
        await game.openPad('home', 23);
        await phone.wait(8);
        await expect(phone.get('pad-second')).toContainText('10:00');
        await phone.tap('pad-suspend');
        await game.expectClock('10:08', 'running');
        await game.expectPanel('#23 1:52');
    });

    test('after 30 s of play the pad takes the current second', async ({ phone, game }) => {
        await game.openPad('home', 23);
        await phone.wait(31);
        await expect(phone.get('pad-second')).toContainText('10:31');
        await phone.tap('pad-suspend');
        await game.expectPanel('#23 2:00');
    });

    test("Stop with the pad open stops the clock at the pad's second", async ({ phone, game }) => {
        await game.openPad('away', 4);
        await phone.wait(6);
        await game.stop();
        await game.expectClock('10:00');
        await phone.tap('pad-suspend');
        await game.expectPanel('#4 2:00');
    });

    test('0 and 100 cannot be entered, and "07" is 7', async ({ phone, game }) => {
        await phone.tap('suspend-home', 'pad-0');
        expect(await phone.offers('pad-suspend')).toBe(false);
        await phone.tap('pad-7', 'pad-suspend');
        await game.suspend('away', 100);
        await game.expectPanel('#7 2:00', '#10 2:00');
    });

    test("the pad shows a player's record, and a punished shirt is one tap", async ({ phone, game }) => {
        await game.suspendRepeatedly('home', 23, 2);
        await phone.skip(180);
        await phone.tap('suspend-home', 'pad-chip-23');
        await expect(phone.get('pad-message')).toContainText('2 suspensions: the next disqualifies');
        await phone.tap('pad-suspend');
        await expect(phone.get('disqualification-banner')).toContainText('#23');
    });

    test('the banner blocks entries, and outlasts a restart until it is dismissed', async ({ phone, game }) => {
        await game.suspendRepeatedly('away', 11, 3);
        await phone.reopen({ after: 5 });
        await expect(phone.get('disqualification-banner')).toBeVisible();
        await expect(phone.get('goal-home')).toBeHidden();
        await expect(phone.get('open-log')).toBeDisabled();
        await expect(phone.get('clock-toggle')).toBeEnabled();
        await phone.tap('banner-dismiss');
        await phone.reopen();
        await game.expectOnCourt(7, 6);
        await expect(phone.get('disqualification-banner')).toBeHidden();
    });

    test('a row names the team and the time of the return, or that the team fills up', async ({ phone, game }) => {
        await game.suspend('home', 7);
        await game.disqualify('away', 4);
        await game.suspend('away', 'official');
        await game.expectPanel('#7 2:00', '#4 2:00', 'Official 2:00');
        await game.expectOnCourt(6, 5);
        const rows = phone.get('reduction');
        await expect(rows).toContainText(['Lions', 'Otters', 'Otters']);
        await expect(rows).toContainText([/back.*12:00/, /fills up.*12:00/, /fills up.*12:00/]);
        await expect(rows.nth(1)).toContainText(/red/i);
    });

    test('a second punishment in the same second makes one reduction of 4:00', async ({ phone, game }) => {
        await game.suspend('home', 7);
        await game.openPad('home', 7);
        await expect(phone.get('pad-suspend')).toContainText('4 min in all');
        await phone.tap('pad-suspend');
        await game.expectPanel('#7 4:00');
        await game.expectOnCourt(6, 7);
    });

    test('"Make it 4 min" doubles a reduction from its start', async ({ phone, game }) => {
        await game.suspend('home', 7);
        await phone.wait(10);
        await game.openPad('home', 7);
        await expect(phone.get('pad-extend')).toContainText(/Make it 4 min.*before the restart/);
        await phone.tap('pad-extend');
        await game.expectPanel('#7 3:50');
    });

    test('after the restart a new suspension runs beside the first', async ({ phone, game }) => {
        await game.stop();
        await game.suspend('home', 7);
        await game.start();
        await phone.wait(30);
        await game.openPad('home', 7);
        expect(await phone.offers('pad-extend')).toBe(false);
        await expect(phone.get('pad-suspend')).toContainText(/New 2 min.*after the restart/);
        await phone.tap('pad-suspend');
        await game.expectPanel('#7 1:30', '#7 2:00');
        await game.expectOnCourt(5, 7);
    });

    test("a bench's later suspensions get advice, and never the banner", async ({ phone, game }) => {
        await game.suspend('home', 'official');
        for (const time of ['10:10', '10:20']) {
            await game.playTo(time);
            await game.openPad('home', 'official');
            await phone.tap('pad-suspend');
            await expect(phone.text('should be a red card').last()).toBeVisible();
            await phone.tap('confirm');
        }
        await game.expectOnCourt(4, 7);
        await expect(phone.get('disqualification-banner')).toBeHidden();
    });

    for (const [answer, outcome, onCourt] of [
        ['confirm', 'replaces the suspension', 6],
        ['cancel', 'is a second reduction', 5],
    ] as const) {
        test(`"Same official?" answered with ${answer}: the red card ${outcome}`, async ({ phone, game }) => {
            await game.suspend('home', 'official');
            await game.disqualify('home', 'official');
            await expect(phone.text('Same official?')).toBeVisible();
            await phone.tap(answer);
            await game.expectOnCourt(onCourt, 7);
            await expect(phone.get('reduction').last()).toContainText(/red/i);
        });
    }

    test('reductions that end together give one chime, one buzz and a notice naming each', async ({ phone, game }) => {
        await game.suspend('home', 7);
        await game.suspend('away', 4);
        await game.playTo('11:59');
        await phone.expectSignals({ chimes: 0, buzzes: 0 });
        await phone.wait(1);
        await expect(phone.text(/Lions #7.*Otters #4/)).toBeVisible();
        await game.expectPanel();
        await phone.wait(3);
        await phone.expectSignals({ chimes: 1, buzzes: 1 });
    });

    test('nothing that fell due while the app was closed is replayed', async ({ phone, game }) => {
        await game.suspend('home', 7);
        await phone.reopen({ after: 1500 });
        await game.expectClock('30:00');
        await phone.wait(3);
        await game.expectOnCourt(7, 7);
        await phone.expectSignals({ chimes: 0, buzzes: 0 });
        await expect(phone.text('may return')).toBeHidden();
    });
});
