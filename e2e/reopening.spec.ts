import fc from 'fast-check';
import type { Step } from '../packages/shared/tools/replayFile';
import { planReplay } from '../packages/shared/tools/replayPlan';
import { clockText } from './support/game';
import { makeMove } from './support/replay';
import { expect, test } from './support/test';

const SEED = 2026;
const ENTRIES = 60;
const CLOSINGS = 50;
const WORDS = { goal: 'Goal', suspend: 'suspension', timeout: 'time-out' };

const draw = <T>(arbitrary: fc.Arbitrary<T>, count: number) => fc.sample(fc.noBias(arbitrary), { seed: SEED, numRuns: count });
const drawDistinct = (count: number, min: number, max: number) =>
    draw(fc.uniqueArray(fc.integer({ min, max }), { minLength: count, maxLength: count }), 1)[0].sort((a, b) => a - b);

/** Mostly goals; every sixth entry is a suspension, and each team has one time-out. */
function inventSteps(): Step[] {
    const teams = draw(fc.constantFrom('home', 'away'), ENTRIES);
    return drawDistinct(ENTRIES, 1, 3599).map((t, index) => {
        const facts = { t, period: t <= 1800 ? 1 : 2, team: teams[index] };
        if (index % 6 === 5) return { ...facts, do: 'suspend', shirt: index };
        if (index === 20 || index === 40) return { ...facts, do: 'timeout', team: index === 20 ? 'home' : 'away' };
        return { ...facts, do: 'goal' };
    });
}

test(`a match closed and reopened at ${CLOSINGS} random points keeps every entry once and the clock exact`, async ({
    phone,
    game,
}) => {
    test.setTimeout(300_000);
    const steps = inventSteps();
    const moves = planReplay({ halfLengthSec: 1800, extraHalves: 0, steps, checks: [] });
    const closings = drawDistinct(CLOSINGS, 0, moves.length - 1);
    const shares = draw(fc.integer({ min: 1, max: 99 }), moves.length);
    await game.create();

    for (const [index, move] of moves.entries()) {
        if (!closings.includes(index)) {
            await makeMove(game, move);
        } else if (move.kind === 'wait') {
            // Closed for a part of the wait, and still not a millisecond off at its end.
            const closedSec = (move.forSec * shares[index]) / 100;
            await phone.reopen({ after: closedSec });
            await game.expectClock(clockText(move.untilSec - move.forSec + Math.floor(closedSec)), 'running');
            await phone.skip(move.forSec - closedSec - 0.001);
            await game.expectClock(clockText(move.untilSec - 1));
            await phone.wait(0.001);
            await game.expectClock(clockText(move.untilSec));
        } else {
            await makeMove(game, move);
            const shown = await phone.get('clock').innerText();
            await phone.reopen();
            await game.expectClock(shown);
        }
    }

    const goalsOf = (team: string) => steps.filter((step) => step.do === 'goal' && step.team === team).length;
    await game.expectClock('60:00');
    await game.expectScore(goalsOf('home'), goalsOf('away'));
    await game.expectTimeoutsLeft(2, 2);
    const log = await game.readLog();
    expect(log).toHaveLength(ENTRIES);
    for (const step of steps) {
        const rows = log.filter((row) => row.startsWith(`${clockText(step.t)} `));
        expect(rows).toEqual([expect.stringContaining(WORDS[step.do])]);
        expect(rows[0]).toContain(step.team === 'home' ? 'Lions' : 'Otters');
    }
});
