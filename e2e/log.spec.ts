import type { Phone } from './support/phone';
import { expect, test } from './support/test';

async function choose(phone: Phone, row: string, action: 'entry-delete' | 'entry-edit') {
    await phone.tap('open-log');
    await phone.get('log-entry').filter({ hasText: row }).click();
    await phone.tap(action);
}

test.beforeEach(async ({ phone, game }) => {
    await game.throwOff();
    await game.playTo('5:00');
    await phone.tap('goal-home');
    await game.playTo('10:00');
    await game.suspend('home', 7);
    await game.playTo('10:30');
    await phone.tap('goal-away');
});

test('the log is the timeline with the running score', async ({ game }) => {
    expect(await game.readLog()).toEqual(['10:30 Goal Otters 1 : 1', '10:00 #7 1st suspension Lions', '5:00 Goal Lions 1 : 0']);
});

test('a deleted goal leaves the score, and Undo brings it back', async ({ phone, game }) => {
    await choose(phone, '5:00', 'entry-delete');
    await game.expectScore(0, 1);
    await phone.tap('close-log');
    await game.undo('Undo goal removal, Home');
    await game.expectScore(1, 1);
});

test("the panel follows a change of a suspension's team, shirt and time", async ({ phone, game }) => {
    await choose(phone, '#7', 'entry-edit');
    await phone.get('edit-shirt').fill('17');
    await phone.get('edit-time').fill('9:45');
    await phone.tap('edit-team-away', 'edit-save', 'close-log');
    await game.expectPanel('#17 1:15');
    await game.expectOnCourt(7, 6);
    await game.undo('Undo suspension edit');
    await game.expectClock('10:31');
    await game.expectPanel('#7 1:29');
    await game.expectOnCourt(6, 7);
});

test('a bad shirt or a time ahead of the clock gets a message and changes nothing', async ({ phone, game }) => {
    await choose(phone, '#7', 'entry-edit');
    await phone.get('edit-shirt').fill('100');
    await phone.tap('edit-save');
    await expect(phone.get('edit-shirt-error')).toContainText('1–99');
    await phone.get('edit-shirt').fill('8');
    await phone.get('edit-time').fill('11:00');
    await phone.tap('edit-save');
    await expect(phone.text('Enter a time from 0:00 to 10:30')).toBeVisible();
    await phone.tap('edit-close', 'close-log');
    await game.expectPanel('#7 1:30');
});

test("a suspension changed to a red card flags that player's later one", async ({ phone, game }) => {
    await game.playTo('15:00');
    await game.suspend('home', 7);
    await choose(phone, '10:00', 'entry-edit');
    await phone.tap('edit-kind-disqualification', 'edit-save');
    await expect(phone.get('log-entry').filter({ hasText: '15:00' })).toContainText('not counted');
    await game.expectOnCourt(7, 7);
});

test('deleting one of three suspensions lifts the disqualification', async ({ phone, game }) => {
    await game.playTo('15:00');
    await game.suspendRepeatedly('home', 7, 2);
    await phone.tap('banner-dismiss');
    expect((await game.readLog())[0]).toContain('3rd suspension — disqualification');
    await choose(phone, '10:00', 'entry-delete');
    await phone.tap('close-log');
    await game.openPad('home', 7);
    await expect(phone.get('pad-message')).toContainText('2 suspensions');
});
