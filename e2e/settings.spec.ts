import { seriousFaults } from './support/axe';
import { expect, test } from './support/test';

test('the referee’s name is kept as it is typed, and an overlong one is refused', async ({ phone }) => {
    await phone.tap('tab-settings');
    await expect(phone.get('unofficial-notice')).toContainText('not affiliated with any federation');
    await phone.get('referee-name').pressSequentially(' Åsa  Referee ');
    await phone.get('referee-name').fill('x'.repeat(41));
    await expect(phone.get('referee-name-error')).toContainText('at most 40');
    await phone.reopen({ path: '/settings' });
    await expect(phone.get('referee-name')).toHaveValue('Åsa Referee');
});

test('the appearance overrides the system’s, or follows it', async ({ phone }) => {
    const [darkInk, lightInk] = ['rgb(17, 24, 39)', 'rgb(249, 250, 251)'];
    const expectInk = (color: string) => expect(phone.get('unofficial-notice')).toHaveCSS('color', color);
    await phone.tap('tab-settings', 'appearance-dark');
    await phone.reopen({ path: '/settings' });
    await expectInk(lightInk);
    await phone.page.emulateMedia({ colorScheme: 'dark' });
    await phone.tap('appearance-light');
    await expectInk(darkInk);
    await phone.tap('appearance-system');
    await expectInk(lightInk);
});

const SCREENS = {
    '/': 'game-card',
    '/settings': 'open-presets',
    '/presets': 'new-preset',
    '/presets/new': 'save-preset',
    '/upgrade': 'buy',
};

for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(colorScheme, () => {
        test.use({ colorScheme });

        test('axe finds no serious fault on Games, Settings, the presets and Upgrade', async ({ phone, game }) => {
            await game.playBriefly();
            await phone.context.clock.resume();
            for (const [path, testId] of Object.entries(SCREENS)) {
                await phone.page.goto(path);
                await expect(phone.get(testId)).toBeEnabled();
                expect.soft(await seriousFaults(phone.page), path).toEqual([]);
            }
        });
    });
}
