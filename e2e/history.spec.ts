import { pastGames, storedGames } from '../bench/support/inventedGames';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

async function swipeLeft(phone: Phone, by: number) {
    const { mouse } = phone.page;
    const { x, y, width } = (await phone.get('game-card').first().boundingBox())!;
    await mouse.move(x + width - 20, y + 50);
    await mouse.down();
    await mouse.move(x + width - 20 - by, y + 50, { steps: 8 });
    await mouse.up();
}

test('games are listed newest first, and a tap opens the summary', async ({ phone, game }) => {
    await expect(phone.text('No games yet — start one')).toBeVisible();
    await game.playBriefly({ home: 'Older' });
    await game.playBriefly({ home: 'Newer' });
    await expect(phone.get('game-card')).toContainText(['Newer', 'Older']);
    await phone.get('game-card').last().click();
    await expect(phone.get('final-score')).toBeVisible();
    await expect(phone.text('Older').first()).toBeVisible();
});

test('a swipe asks, and deletes only that game and only when confirmed', async ({ phone, game }) => {
    await game.playBriefly({ home: 'Older' });
    await game.playBriefly({ home: 'Newer' });
    await phone.reopen();
    await swipeLeft(phone, 40);
    await swipeLeft(phone, 160);
    await phone.tap('cancel');
    await expect(phone.get('game-card')).toContainText(['Newer', 'Older']);
    await phone.wait(1);
    await swipeLeft(phone, 160);
    await phone.tap('confirm');
    await expect(phone.get('game-card')).toHaveText([/Older/]);
    await phone.reopen();
    await expect(phone.get('game-card')).toHaveText([/Older/]);
    await phone.tap('game-card');
    await expect(phone.get('final-score')).toBeVisible();
});

test('a finger swipes too', async ({ phone, game }) => {
    await game.playBriefly();
    const { x, y } = (await phone.get('game-card').boundingBox())!;
    const browser = await phone.context.newCDPSession(phone.page);
    for (const [step, along] of [220, 190, 150, 110, 70].entries()) {
        const touchPoints = [{ x: x + along, y: y + 50 }];
        await browser.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(phone.text('Delete this game?')).toBeVisible();
});

test('the free tier hides none of many stored games, and draws only those near the view', async ({ phone }) => {
    const games = pastGames(40);
    await phone.page.evaluate((stored) => Object.assign(localStorage, stored), storedGames(games));
    await phone.reopen();
    await expect(phone.get('game-card').first()).toBeVisible();
    await expect(phone.get('free-count')).toHaveText('0 of 3');

    // The list draws further rows on a timer.
    await phone.context.clock.resume();
    await phone.get('game-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(phone.get('game-card').last()).toBeInViewport();
    expect(await phone.get('game-card').count()).toBeLessThan(25);
    await phone.get('game-card').last().click();
    await expect(phone.page).toHaveURL(new RegExp(games[39].game.id));
});
