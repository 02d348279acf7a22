import fc from 'fast-check';
import * as rules from '../..';
import { actionOf, anyGame, play, undoableMove } from './support/moves';
import { extend, newGame, redCard, suspend } from './support/testGame';

const SETTINGS = { seed: Number(process.env.FC_SEED ?? 2025), numRuns: Number(process.env.FC_RUNS ?? 200) };
const holds = (...property) => fc.assert(fc.property(...property), SETTINGS);
const afterEveryMove = (check) => holds(anyGame, (game) => void play(game, check));

const screenOf = (g) => ({
    phase: g.phase,
    period: g.game.period,
    playingTimeMs: rules.playingTimeMs(g.game, g.now),
    score: g.score,
    panel: g.panel,
    onCourt: g.onCourt,
    log: g.log,
    periods: rules.entriesOf(g.match).map(({ period }) => period),
    reductions: rules.disciplineOf(g.match).reductions.map(({ entry: _, ...reduction }) => reduction),
    timeout: rules.currentTimeout(g.match),
    undo: rules.undoOffer(g.match),
});

test('players on court agree with the panel, which is in order of return', () => {
    afterEveryMove((g) => {
        const out = (team) => g.panel.filter((row) => row.startsWith(team)).length;
        expect(g.onCourt).toEqual(rules.TEAMS.map((team) => Math.max(0, g.game.presetSnapshot.playersOnCourt - out(team))));
        const ends = g.rows.map(({ endGameMs }) => endGameMs);
        expect(ends).toEqual([...ends].sort((a, b) => a - b));
    });
});

test('each remainder lies within its length, and nothing stands ahead of the clock', () => {
    afterEveryMove((g) => {
        const second = rules.currentSecondMs(g.game, g.now);
        for (const { endGameMs, doubled } of g.rows) {
            expect(endGameMs - second).toBeGreaterThan(0);
            expect(endGameMs - second).toBeLessThanOrEqual(g.game.presetSnapshot.suspensionSec * (doubled ? 2000 : 1000));
        }
        const misplaced = ({ gameTimeMs, period }) =>
            gameTimeMs > Math.min(second, rules.periodEndMs(g.game, period)) || gameTimeMs < rules.periodStartMs(g.game, period);
        expect(rules.entriesOf(g.match).filter(misplaced)).toEqual([]);
    });
});

test('the clock stays inside its period', () => {
    afterEveryMove(({ game, now }) => {
        expect(rules.playingTimeMs(game, now)).toBeGreaterThanOrEqual(rules.periodStartMs(game));
        expect(rules.playingTimeMs(game, now)).toBeLessThanOrEqual(rules.periodEndMs(game));
        expect(game.period).toBeLessThanOrEqual(rules.lastPeriod(game));
        expect(game.clockRunningSince !== undefined).toBe(game.status === 'running');
    });
});

test('a punishment that is accepted in play always leaves its player serving', () => {
    holds(anyGame, fc.constantFrom(suspend, redCard, extend), (game, punish) => {
        const g = play(game);
        if (g.game.status === 'draft' || g.attempt(punish('home', 7))) return;
        expect(g.panel.filter((row) => row.startsWith('home 7'))).not.toEqual([]);
    });
});

test('an action and its undo change nothing, except that undo never starts the clock', () => {
    holds(anyGame, fc.array(undoableMove, { minLength: 1, maxLength: 8 }), (game, moves) => {
        const g = play(game);
        for (const move of moves) {
            const before = screenOf(g);
            const steps = g.match.undoSteps;
            g.attempt(actionOf(g, move));
            if (g.match.undoSteps === steps) continue;
            const stoppedByIt = before.phase === 'running' && g.phase !== 'running';
            g.tap(rules.undo);
            expect(screenOf(g)).toEqual({ ...before, phase: stoppedByIt ? 'stopped' : before.phase });
        }
    });
});

test('a run of actions is undone step by step, back to where it began', () => {
    holds(anyGame, fc.array(undoableMove, { maxLength: 12 }), (game, moves) => {
        const g = play(game);
        g.attempt(rules.stopClock());
        const before = screenOf(g);
        const depth = g.match.undoSteps.length;
        for (const move of moves) g.attempt(actionOf(g, move));
        while (g.match.undoSteps.length > depth) g.tap(rules.undo);
        expect(screenOf(g)).toEqual(before);
    });
});

test('the state after a restart equals the state before', () => {
    holds(anyGame, (game) => {
        const g = play(game);
        const [match, screen] = [g.match, screenOf(g)];
        expect(g.restart().match).toEqual(match);
        expect(screenOf(g)).toEqual(screen);
    });
});

test('until the next milestone, time alone changes no row, phase or control, and raises no alert', () => {
    const controls = [
        ...['startClock', 'endPeriod', 'endPeriodEarly', 'resumeAfterMistake', 'finishGame', 'reopenGame', 'undo'].map(
            (name) => rules[name]
        ),
        rules.stopClock(),
        rules.callTimeout('home'),
        extend('home', 7),
    ];
    const layoutOf = ({ match }, now) => ({
        phase: rules.phaseOf(match.game, now),
        rows: rules.runningReductions(match, now).map(({ key }) => key),
        timeout: rules.shownTimeout(match, now),
        tickOrigin: rules.tickOrigin(match, now),
        allowed: controls.map((action) => rules.isAllowed(match, action, now)),
    });
    afterEveryMove((g) => {
        const milestone = rules.nextMilestoneAt(g.match, g.now);
        const justBefore = Math.min(milestone - 1, g.now + 24 * 60 * rules.MINUTE);
        expect(milestone).toBeGreaterThan(g.now);
        expect(layoutOf(g, justBefore)).toEqual(layoutOf(g, g.now));
        expect(rules.alertsBetween(g, { match: g.match, now: justBefore })).toEqual([]);
    });
});

test('players on court agree with a timekeeper who counts each place down second by second', () => {
    const step = fc.record({
        play: fc.constantFrom(0, 0, 1, 20, 59, 60, 119, 120),
        stand: fc.constantFrom(0, 0, 75),
        team: fc.constantFrom('home', 'away'),
        who: fc.constantFrom(2, 3, 4, 'official'),
        red: fc.constantFrom(false, false, false, true),
    });
    holds(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
        const g = newGame({ halfLengthSec: 900, periods: 4 }).tap(rules.startClock);
        const places = [];
        const strikes = {};
        let second = 0;
        const count = (team) => Math.max(0, 7 - places.filter((place) => place.team === team && place.left > 0).length);
        for (const { play, stand, team, who, red } of steps) {
            if (stand && !g.attempt(rules.stopClock())) g.wait(stand);
            for (let played = 0; played < play; played++) {
                g.playTo(rules.formatClock(++second * 1000));
                places.forEach((place) => place.left--);
                if (`${g.onCourt}` !== `${rules.TEAMS.map(count)}`) throw new Error(`${g.onCourt} on court at ${g.clock}`);
            }
            const player = who !== 'official' && `${team} ${who}`;
            const refused = g.attempt((red ? redCard : suspend)(team, who)) !== undefined;
            expect(refused).toBe(strikes[player] >= 3);
            if (refused) continue;
            if (player) strikes[player] = (strikes[player] ?? 0) + (red ? 3 : 1);
            const justLost = player && places.find((place) => place.player === player && place.since === second);
            if (justLost) justLost.left = 240;
            else places.push({ team, player, since: second, left: 120 });
            expect(g.onCourt).toEqual(rules.TEAMS.map(count));
        }
    });
});
