import type { Game } from './support/game';
import { boxesOf, byIds, controlsOf, misplaced, tooSmall } from './support/layout';
import { expect, test } from './support/test';

const LONG_NAMES = { home: 'Handballspielgemeinschaft Wittenberge II', away: 'W'.repeat(40) };
const READINGS = byIds('period-label', 'score-home', 'score-away', 'on-court-home', 'on-court-away', 'reduction');
const SCREENS = [
    { width: 360, height: 640, rows: 4 },
    { width: 390, height: 844, rows: 6 },
    { width: 640, height: 360, rows: 4 },
    { width: 844, height: 390, rows: 4 },
];

async function fillPanel(game: Game, from: number, to: number) {
    for (let row = from; row < to; row++) await game.suspend(row % 2 ? 'away' : 'home', row === 2 ? 'official' : 88 + row);
}

async function expectTidy({ phone: { page } }: Game) {
    const controls = await controlsOf(page);
    expect.soft([...tooSmall(controls), ...misplaced(page, [...controls, ...(await boxesOf(page, READINGS))])]).toEqual([]);
}

async function expectWhollyInView({ phone }: Game, ...testIds: string[]) {
    for (const testId of testIds) {
        for (const element of await phone.get(testId).all()) await expect.soft(element).toBeInViewport({ ratio: 0.99 });
    }
}

for (const { rows, ...viewport } of SCREENS) {
    for (const colorScheme of ['light', 'dark'] as const) {
        test.describe(`${viewport.width} × ${viewport.height}, ${colorScheme}`, () => {
            test.use({ viewport, colorScheme });

            test.beforeEach(async ({ game }) => {
                await game.throwOff(LONG_NAMES);
                await game.playTo('25:00');
            });

            test(`${rows} rows fit, and no control moves as the panel fills`, async ({ phone, game }) => {
                const before = await controlsOf(phone.page);
                await fillPanel(game, 0, rows);
                await expect(phone.get('reduction')).toHaveCount(rows);
                await expectWhollyInView(game, 'reduction');
                await expectTidy(game);
                await test.info().attach('game', { body: await phone.page.screenshot(), contentType: 'image/png' });

                await game.stop();
                await expectTidy(game);
                await fillPanel(game, rows, 11);
                await expect(phone.text(/\d+ more/)).toBeVisible();
                expect(await controlsOf(phone.page)).toEqual(expect.arrayContaining(before));
            });

            test('clock, panel and Start/Stop stay in view with the pad open', async ({ phone, game }) => {
                await fillPanel(game, 0, 4);
                await game.openPad('home', 88);
                await expectWhollyInView(game, 'clock', 'clock-toggle', 'reduction', 'pad-message', 'pad-extend');
                await expectTidy(game);
                await test.info().attach('pad', { body: await phone.page.screenshot(), contentType: 'image/png' });
                await game.stop();
            });
        });
    }
}
