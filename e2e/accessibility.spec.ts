import { seriousFaults } from './support/axe';
import type { Game } from './support/game';
import { expect, test } from './support/test';

const VIEWS: Record<string, (game: Game) => Promise<void>> = {
    'the Game screen': ({ phone }) => phone.tap('timeout-home'),
    'the pad': (game) => game.openPad('home', 7),
    'the log': ({ phone }) => phone.tap('open-log'),
    'the banner': async (game) => {
        await game.suspendRepeatedly('away', 11, 3);
        await expect(game.phone.get('disqualification-banner')).toBeVisible();
    },
};

for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(colorScheme, () => {
        test.use({ colorScheme });

        for (const [name, show] of Object.entries(VIEWS)) {
            test(`axe finds no serious fault on ${name}`, async ({ phone, game }) => {
                await game.throwOff();
                await phone.tap('goal-home');
                await game.suspend('home', 7);
                await game.disqualify('away', 4);
                await game.suspend('away', 'official');
                await show(game);
                await phone.wait(1);

                await phone.context.clock.resume();
                expect(await seriousFaults(phone.page)).toEqual([]);
            });
        }
    });
}
