import * as rules from '../..';
import { gameAt, newGame } from './support/testGame';

const { callTimeout, timeoutsLeft } = rules;

test('a time-out stops the clock at once, uses one and never restarts the clock', () => {
    const g = gameAt('10:00').tap(callTimeout('home'));
    expect(rules.shownTimeout(g.match, g.now)).toEqual({ team: 'home', endsAt: g.now + 60_000 });
    g.restart().wait(200);
    expect([g.clock, g.phase, timeoutsLeft(g.match, 'home'), timeoutsLeft(g.match, 'away')]).toEqual(['10:00', 'stopped', 2, 3]);
    expect(rules.shownTimeout(g.match, g.now)).toBeUndefined();
});

test('the countdown runs from the whistle when advice was answered first', () => {
    const g = gameAt('10:00').tap(rules.stopClock());
    const whistle = g.now;
    expect(g.wait(8).tap(callTimeout('home', whistle)).listen(60)).toEqual(['42 timeoutEnding', '52 timeoutOver']);
});

test('none is given, or moved to a team, when none is left', () => {
    const g = gameAt('1:00', { timeoutsPerTeam: 1 }).tap(callTimeout('home'), callTimeout('away'));
    expect(g.attempt(callTimeout('home'))).toEqual({ code: 'noTimeoutLeft' });
    expect(g.attempt(rules.editEntry(g.keyAt(1), { team: 'home' }))).toEqual({ code: 'noTimeoutLeft' });
    expect(gameAt('1:00', { timeoutsPerTeam: 0 }).may(callTimeout('home'))).toBe(false);
});

test("undoing a second time-out in one stoppage gives it back and returns to the first one's countdown", () => {
    const g = gameAt('10:00').tap(callTimeout('home')).wait(20).tap(callTimeout('away'), rules.undo);
    expect([timeoutsLeft(g.match, 'away'), rules.shownTimeout(g.match, g.now)]).toEqual([
        3,
        { team: 'home', endsAt: g.now + 40_000 },
    ]);
});

test('a correction leaves the countdown running, unless it ends the period', () => {
    const g = gameAt('29:45').tap(callTimeout('home'), rules.correctClock({ byMs: 10_000 }));
    expect(rules.shownTimeout(g.match, g.now)).toBeDefined();
    expect(rules.shownTimeout(g.tap(rules.correctClock({ byMs: 10_000 })).match, g.now)).toBeUndefined();
    expect(rules.shownTimeout(g.tap(rules.undo).match, g.now)).toBeDefined();
});

test.each([
    [['5:00', '10:00'], '20:00', {}, 'thirdInHalf'],
    [['35:00', '40:00'], '50:00', {}, 'thirdInHalf'],
    [['5:00', '10:00'], '40:00', {}, undefined],
    [['55:00'], '59:00', {}, 'secondInLastFive'],
    [['54:59'], '59:00', {}, undefined],
    [['25:00'], '29:00', {}, undefined],
    [['45:00'], '49:00', { halfLengthSec: 1500 }, 'secondInLastFive'],
    [[], '61:00', {}, 'inExtraTime'],
    [['5:00', '10:00'], '20:00', { timeoutsPerTeam: 4 }, undefined],
    [['5:00', '10:00'], '20:00', { periods: 3 }, undefined],
])('after time-outs at %j, one at %s under %j draws the advice %s, and can be recorded', (taken, asked, format, advice) => {
    const g = newGame(format);
    for (const time of taken) g.playTo(time).tap(callTimeout('home'));
    expect(rules.timeoutAdvice(g.playTo(asked).match, 'home', g.now)).toBe(advice);
    expect(g.may(callTimeout('home'))).toBe(true);
});

test("one team's time-outs draw no advice for the other", () => {
    const g = gameAt('56:00').tap(callTimeout('home'), callTimeout('home'));
    expect(rules.timeoutAdvice(g.match, 'away', g.now)).toBeUndefined();
});
