import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readReplay } from '../packages/shared/tools/replayFile';
import { planReplay } from '../packages/shared/tools/replayPlan';
import type { Game } from './support/game';
import { makeMove } from './support/replay';
import { expect, test } from './support/test';

const REPLAYS_DIR = process.env.REPLAYS_DIR;
const PRESETS = { 1800: 'senior', 1500: 'youth-25', 1200: 'youth-20' };
// Between them: direct red cards, an official's suspension and both youth formats.
const MATCHES = ['match-074.json', 'match-097.json', 'match-114.json', 'match-122.json'];

async function play(game: Game, file: string) {
    const { phone } = game;
    const replay = readReplay(join(REPLAYS_DIR, file));
    const { final, halfTime, disqualified, timeoutsLeft } = replay.result;
    await game.create({ home: 'home', away: 'away', preset: PRESETS[replay.halfLengthSec] });
    for (const move of planReplay(replay)) await makeMove(game, move);

    await game.expectTimeoutsLeft(timeoutsLeft.home, timeoutsLeft.away);
    await game.finish();
    if (final) await expect(phone.get('final-score')).toHaveText(final.join(' : '));
    if (halfTime) await expect(phone.get('half-time-score')).toHaveText(halfTime.join(' : '));
    // A replay's result lists players only.
    const sentOff = phone.get('offender').filter({ hasText: 'disqualified', hasNotText: 'Official' });
    const people = disqualified.map((person) => person.replace(' ', ' #'));
    await expect(sentOff).toHaveCount(people.length);
    for (const person of people) await expect(sentOff.getByText(person, { exact: true })).toBeVisible();
}

if (REPLAYS_DIR) {
    test.describe('a real match', () => {
        test.slow();

        test('match-025.json, with the network off', async ({ phone, game }) => {
            await phone.goOffline();
            await phone.reopen();
            await play(game, 'matches/match-025.json');
        });

        for (const name of MATCHES) test(name, ({ game }) => play(game, `matches/${name}`));
    });

    test.describe('a rule case', () => {
        for (const name of readdirSync(join(REPLAYS_DIR, 'rule-cases'))) test(name, ({ game }) => play(game, `rule-cases/${name}`));
    });
} else {
    test.skip('replays are left out: set REPLAYS_DIR to the folder that holds matches/ and rule-cases/', () => {});
}
