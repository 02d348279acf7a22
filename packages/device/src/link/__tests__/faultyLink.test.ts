import * as rules from '@handball/shared';
import fc from 'fast-check';
import { createPair } from './support/pair';

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const lastKey = (match) => rules.timelineOf(match).at(-1)?.key ?? 'none';

const TAPS = {
    start: () => rules.startClock,
    stop: () => rules.stopClock(),
    endPeriod: () => rules.endPeriodEarly,
    takeBackStart: () => rules.takeBackPeriodStart,
    mistake: () => rules.resumeAfterMistake,
    nudge: ({ shirt }) => rules.correctClock({ byMs: (shirt - 2) * 10_000 }),
    goal: ({ team }) => rules.addGoal(team),
    timeout: ({ team }) => rules.callTimeout(team),
    suspend: ({ team, shirt }) => rules.punish('suspension', { team, who: shirt }),
    edit: ({ team }, match) => rules.editEntry(lastKey(match), { team }),
    delete: (_, match) => rules.deleteEntry(lastKey(match)),
    undo: () => rules.undo,
};

const step = fc.record({
    name: fc.constantFrom(...Object.keys(TAPS), 'start', 'start', 'stop', 'suspend', 'suspend', 'relaunch', 'part', 'rejoin'),
    device: fc.constantFrom('phone', 'watch'),
    team: fc.constantFrom('home', 'away'),
    shirt: fc.integer({ min: 1, max: 3 }),
    seconds: fc.constantFrom(0, 0, 0.3, 2, 11, 70),
});

const scenario = fc.record({
    steps: fc.array(step, { maxLength: 50, size: 'max' }),
    fates: fc.array(fc.array(fc.constantFrom(0, 0, 40, 900, 20_000), { maxLength: 2 }), { minLength: 7, maxLength: 23 }),
    watchAheadMs: fc.constantFrom(0, 0, 700, -4000),
});

const sharedPart = ({ game, events }) => rules.contentOf([game, [...events].sort((a, b) => a.id.localeCompare(b.id))]);

async function play({ steps, fates, watchAheadMs }) {
    jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00Z') });
    const pair = await createPair({ watchAheadMs });
    const { link, phone, watch } = pair;
    let sent = 0;
    const faulty = () => fates[sent++ % fates.length];
    const [made, deleted] = [new Set(), new Set()];
    phone.newGame({ halfLengthSec: 300 });
    await wait(0);
    link.setFate(faulty);

    for (const move of steps) {
        const app = pair[move.device];
        if (move.name === 'relaunch') await app.launch();
        else if (move.name === 'part') link.disconnect();
        else if (move.name === 'rejoin') link.setFate(faulty);
        else {
            const before = new Set(app.match.events);
            app.tap(TAPS[move.name](move, app.match));
            for (const event of app.match.events.filter((one) => !before.has(one))) (event.deleted ? deleted : made).add(event.id);
        }
        await wait(move.seconds);
    }
    // Neither end is told that the link is good again: retries have to find it out.
    link.setFate(() => [0]);
    await wait(150);
    pair.close();
    return { phone, watch, made, deleted };
}

test('over a link that drops, delays, repeats and reorders, both end with one game, nothing lost and nothing doubled', async () => {
    await fc.assert(
        fc.asyncProperty(scenario, async (moves) => {
            const { phone, watch, made, deleted } = await play(moves);
            const { game, events } = phone.match;
            expect([phone.synced, watch.synced]).toEqual([true, true]);
            expect(sharedPart(watch.match)).toBe(sharedPart(phone.match));
            expect(sharedPart(await watch.games.load(game.id))).toBe(sharedPart(await phone.games.load(game.id)));
            expect(events.map(({ id }) => id).sort()).toEqual([...made].sort());

            const entries = rules.entriesOf(phone.match);
            const standing = events.filter((event) => rules.isEntry(event) && !deleted.has(event.id));
            expect(entries.filter(({ id }) => deleted.has(id))).toEqual([]);
            expect(entries.map(rules.keyOf).sort()).toEqual([...new Set(standing.map(rules.keyOf))].sort());
            expect(game.homeGoals + game.awayGoals).toBe(entries.filter(({ type }) => type === 'goal').length);
            expect(entries.filter(({ gameTimeMs }) => gameTimeMs > rules.playingTimeMs(game, Date.now()))).toEqual([]);
        }),
        { seed: 6, numRuns: 200 }
    );
}, 200_000);
