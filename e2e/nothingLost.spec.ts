import { Game } from './support/game';
import { Phone } from './support/phone';
import { expect, test } from './support/test';

const storedValues = ({ page }: Phone) => page.evaluate(() => Object.values(localStorage));

/** Leaves one finished game and one running one, whose id it returns. */
async function playTwoGames(game: Game) {
    await game.throwOff({ home: 'Herons' });
    await game.phone.tap('goal-away');
    await game.chooseFromMenu('abandon-game');
    await expect(game.phone.get('final-score')).toBeVisible();
    await game.phone.wait(1);
    await game.phone.tap('summary-done');
    await game.throwOff();
    return game.phone.page.url().split('/').pop()!;
}

/** Replaces a stored game's text, and returns the new text. */
async function alterRecord({ page }: Phone, id: string, alter: (text: string) => string) {
    const key = `handball/game/${id}`;
    const text = alter(await page.evaluate((key) => localStorage[key], key));
    await page.evaluate(([key, text]) => localStorage.setItem(key, text), [key, text]);
    return text;
}

test('with storage full the game goes on under a lasting warning, and is saved once there is room', async ({ phone, game }) => {
    await game.throwOff();
    await phone.page.evaluate(() => {
        let filler = '';
        for (let size = 2 ** 23; size >= 1; size /= 2) {
            try {
                localStorage.setItem('filler', filler + 'x'.repeat(size));
                filler += 'x'.repeat(size);
            } catch {}
        }
    });
    await phone.tap('goal-home');
    await game.suspend('away', 4);
    await phone.wait(60);
    await expect(phone.get('save-warning').filter({ visible: true })).toBeVisible();
    await game.expectScore(1, 0);
    await game.expectPanel('#4 1:00');

    await phone.page.evaluate(() => localStorage.removeItem('filler'));
    await phone.wait(10);
    await expect(phone.get('save-warning')).toHaveCount(0);
    await phone.reopen();
    await game.expectScore(1, 0);
    await game.expectPanel('#4 0:50');
});

for (const [kind, report, alter] of [
    ['damaged', '1 damaged record', (text: string) => text.slice(0, -20)],
    ['newer', '1 record from a newer version', (text: string) => JSON.stringify({ ...JSON.parse(text), version: 99 })],
] as const) {
    test(`a ${kind} record is reported and kept as it is, and the other games open`, async ({ phone, game }) => {
        const text = await alterRecord(phone, await playTwoGames(game), alter);
        await phone.reopen();
        await expect(phone.get('unread-records')).toContainText(report);
        await phone.tap('game-card');
        await expect(phone.get('final-score')).toHaveText('0 : 1');

        await phone.tap('summary-done');
        await game.throwOff();
        await phone.reopen();
        await phone.tap('leave-game');
        await expect(phone.get('unread-records')).toContainText(report);
        expect(await storedValues(phone)).toContain(text);
    });
}

test('a second tab says so, and can take over without losing an entry', async ({ phone, game }) => {
    await game.throwOff();
    const second = new Phone(phone.context);
    await second.open();
    await expect(second.text('open in another tab')).toBeVisible();
    await phone.tap('goal-home');

    await second.tap('take-over', 'goal-away');
    await new Game(second).expectScore(1, 1);
    await expect(phone.text('open in another tab')).toBeVisible();
    await expect(phone.get('goal-home')).toBeHidden();

    await second.page.close();
    await game.expectScore(1, 1);
    await game.expectClock('0:00', 'running');
});

test('a crash in one screen offers the way back to the game', async ({ phone, game }) => {
    await playTwoGames(game);
    await game.suspend('home', 7);
    await phone.reopen();
    await game.expectPanel('#7 2:00');
    // Home writes out the date of each past game; the Game screen shows none.
    await phone.page.evaluate(() => void Object.assign(Date.prototype, { getFullYear: undefined }));
    await phone.tap('leave-game');
    await expect(phone.get('crash-back')).toHaveText('Back to the game');
    await phone.wait(10);
    await phone.tap('crash-back');
    await game.expectPanel('#7 1:50');
    await phone.tap('goal-home');
    await game.expectScore(1, 0);
});

test('an action is written at once, and nothing on a tick', async ({ phone, game }) => {
    await game.throwOff();
    await game.suspend('home', 7);
    const writes = await phone.page.evaluateHandle(() => {
        const keys: string[] = [];
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = function (key, value) {
            keys.push(key);
            setItem.call(this, key, value);
        };
        return keys;
    });
    await phone.wait(130);
    await game.expectClock('2:10');
    expect(await writes.jsonValue()).toEqual([]);
    await phone.tap('goal-home');
    expect(await writes.jsonValue()).toHaveLength(1);
});
