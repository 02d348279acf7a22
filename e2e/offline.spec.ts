import { expect, test } from './support/test';

test('once loaded, the app starts with no network, also from a deep link', async ({ phone, game }) => {
    await game.throwOff();
    await game.suspend('home', 7);
    const gameLink = phone.page.url();
    await phone.goOffline();
    const failed: string[] = [];
    phone.context.on('requestfailed', (request) => failed.push(request.url()));

    await phone.reopen({ after: 10 });
    await game.expectClock('0:10', 'running');
    await phone.reopen({ after: 10, path: gameLink });
    await game.expectPanel('#7 1:40');

    await game.chooseFromMenu('abandon-game');
    await expect(phone.get('final-score')).toHaveText('0 : 0');
    await phone.reopen({ path: phone.page.url() });
    await expect(phone.get('final-score')).toHaveText('0 : 0');
    await phone.reopen({ path: '/settings' });
    await expect(phone.get('stop-for-punishments')).toBeVisible();
    expect(failed).toEqual([]);
});
