import fc from 'fast-check';
import * as rules from '../../..';
import { extend, newGame, redCard, suspend, type TestGame } from './testGame';

const team = fc.constantFrom('home', 'away');
const who = fc.constantFrom(7, 7, 7, 9, 'official');
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const percent = fc.integer({ min: 0, max: 100 });
const move = (weight, names, fields = {}) => ({ weight, arbitrary: fc.record({ name: fc.constantFrom(...names), ...fields }) });

/** Moves that Undo takes back. */
const UNDOABLE = [
    move(2, ['addGoal', 'takeBackGoal', 'callTimeout', 'callTimeout'], { team }),
    move(7, ['suspend', 'suspend', 'suspend', 'redCard', 'extend'], { team, who, padOpen: fc.boolean() }),
    move(1, ['delete'], { line: fc.nat(30) }),
    move(3, ['edit'], {
        line: fc.nat(30),
        team: maybe(team),
        who: maybe(who),
        type: maybe(fc.constantFrom('suspension', 'disqualification')),
        percent: maybe(percent),
    }),
    move(1, ['nudge'], { byMs: fc.constantFrom(-10_000, -1000, 1000, 10_000), keepRemainders: fc.boolean() }),
    move(2, ['setClock'], { percent, keepRemainders: fc.boolean() }),
];

const OTHERS = [
    move(8, ['wait'], { seconds: fc.constantFrom(0.001, 0.4, 1, 2.7, 9, 29.999, 30, 61, 119.5, 700, 3600) }),
    move(7, ['startClock', 'startClock', 'endPeriod']),
    move(2, ['stop'], { padOpen: fc.boolean() }),
    move(3, ['undo']),
    move(3, ['openPad', 'openPad', 'restart', 'resumeAfterMistake', 'acknowledgeThird', 'startExtraTime', 'deviceClockBack']),
    move(2, ['endPeriodEarly', 'takeBackPeriodEnd', 'takeBackPeriodStart', 'finishGame', 'reopenGame', 'reopenGame']),
    move(1, ['abandonGame', 'reopenGame', 'reopenGame', 'reopenGame', 'reopenGame']),
];

export const undoableMove = fc.oneof(...UNDOABLE);

export const anyGame = fc.record({
    format: fc.constantFrom(
        {},
        { halfLengthSec: 300 },
        { halfLengthSec: 90, periods: 4, suspensionSec: 300, playersOnCourt: 3 },
        { halfLengthSec: 200, periods: 1, suspensionSec: 30, timeoutSec: 15 }
    ),
    moves: fc.array(fc.oneof(...UNDOABLE, ...OTHERS), { maxLength: 80, size: 'max' }),
});

export function actionOf(g: TestGame, move, pad?) {
    const { name, team, who, type, keepRemainders } = move;
    const mark = move.padOpen ? pad : undefined;
    const between = (from, to) => rules.floorToSecond(from + ((to - from) * move.percent) / 100);
    const key = g.log.length > 0 ? g.keyAt(move.line % g.log.length || 0) : 'none';
    const gameTimeMs = move.percent === undefined ? undefined : between(0, rules.playingTimeMs(g.game, g.now));
    const actions = {
        suspend: () => suspend(team, who, mark),
        redCard: () => redCard(team, who, mark),
        extend: () => extend(team, who, mark),
        stop: () => rules.stopClock(mark),
        delete: () => rules.deleteEntry(key),
        edit: () => rules.editEntry(key, { team, who, type, gameTimeMs }),
        nudge: () => rules.correctClock({ byMs: move.byMs, keepRemainders }),
        setClock: () =>
            rules.correctClock({ toMs: between(rules.periodStartMs(g.game), rules.periodEndMs(g.game)), keepRemainders }),
    };
    return actions[name]?.() ?? (team ? rules[name](team) : rules[name]);
}

/** Plays the moves, ignoring those that the rules refuse, and calls `after` after each. */
export function play({ format, moves }, after: (g: TestGame, move) => void = () => {}) {
    const g = newGame(format);
    let pad;
    for (const move of moves) {
        if (move.name === 'wait') g.wait(move.seconds);
        else if (move.name === 'openPad') pad = g.openPad();
        else if (move.name === 'restart') g.restart();
        else if (move.name === 'deviceClockBack') g.wait(-90).attempt(rules.followDeviceClock(90_000));
        else g.attempt(actionOf(g, move, pad));
        after(g, move);
    }
    return g;
}
