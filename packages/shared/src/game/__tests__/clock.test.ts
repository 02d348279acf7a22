import * as rules from '../..';
import { gameAt, ms, newGame, redCard, suspend } from './support/testGame';

const { startClock, stopClock, endPeriod, endPeriodEarly, startExtraTime, finishGame, abandonGame, reopenGame, addGoal } = rules;

describe('playing time', () => {
    test('goes on while the app is dead', () => {
        const g = newGame().tap(startClock).wait(10).restart().wait(20);
        expect([g.clock, g.phase]).toEqual(['0:30', 'running']);
    });

    test('loses no fraction of a second over many stoppages', () => {
        const g = newGame();
        for (let i = 0; i < 100; i++) g.tap(startClock).wait(0.7).tap(stopClock()).wait(3.3);
        expect(g.clock).toBe('1:10');
    });

    test('runs on from 30:00 in the second half', () => {
        expect(gameAt('30:00').tap(endPeriod).wait(600).tap(startClock).wait(5).clock).toBe('30:05');
    });

    test('never passes the end of the period, also when the app was dead at that moment', () => {
        const g = gameAt('29:00').tap(suspend('home', 7)).restart().wait(600);
        expect([g.clock, g.phase, g.panel]).toEqual(['30:00', 'signalled', ['home 7 1:00']]);
    });

    test('does not run backwards with the device clock, nor does a time-out', () => {
        const g = gameAt('10:00').tap(suspend('home', 7)).wait(20).wait(-3600).tap(rules.followDeviceClock(3_600_000)).wait(5);
        expect([g.clock, g.panel]).toEqual(['10:25', ['home 7 1:35']]);
        g.tap(rules.callTimeout('away')).wait(20).wait(-500).tap(rules.followDeviceClock(500_000));
        expect(g.listen(45)).toEqual(['30 timeoutEnding', '40 timeoutOver']);
        expect(g.log).toEqual(['10:00 home #7 1st suspension', '10:25 away Team time-out']);
    });

    test('picks up at the last entry when the device clock was set back while the app was closed', () => {
        const g = gameAt('10:00').tap(suspend('home', 7)).wait(20);
        expect(rules.unseenStepBackMs(g.match, g.now)).toBe(0);
        g.restart().wait(-3600);
        g.tap(rules.followDeviceClock(rules.unseenStepBackMs(g.match, g.now))).wait(5);
        expect([g.clock, g.panel, rules.unseenStepBackMs(g.match, g.now)]).toEqual(['10:05', ['home 7 1:55'], 0]);
    });

    test('a stopped clock knows how long it has stood', () => {
        const g = gameAt('5:00').tap(stopClock()).wait(42).tap(addGoal('home'));
        expect([g.clock, rules.stoodForMs(g.game, g.now)]).toEqual(['5:00', 42_000]);
    });
});

describe('the end of a period', () => {
    test('entries belong to the period until its end is confirmed, and 30:00 belongs to both halves', () => {
        const g = gameAt('30:00').wait(8).tap(addGoal('home'), endPeriod, startClock, addGoal('away'));
        expect(g.log).toEqual(['30:00 home Goal', '30:00 away Goal']);
        expect(rules.halfTimeScoreOf(g.match)).toEqual({ home: 1, away: 0 });
    });

    test('ending early counts the period as played in full', () => {
        const g = gameAt('29:00').tap(suspend('home', 7)).wait(20).tap(endPeriodEarly);
        expect([g.clock, g.phase, g.panel]).toEqual(['30:00', 'break', ['home 7 1:00']]);
    });

    test('nothing starts by itself, however long the break overruns', () => {
        const g = gameAt('30:00').wait(15).tap(endPeriod).wait(700);
        expect([g.phase, rules.stoodForMs(g.game, g.now) - rules.breakLengthMs(g.game)]).toEqual(['break', 100_000]);
    });

    test('breaks last 10:00 at half time, 5:00 before extra time and 1:00 inside it', () => {
        const g = newGame();
        const breaks = ['30:00', '60:00', '65:00', '70:00', '75:00'].map((end) => {
            g.playTo(end).tap(endPeriod).attempt(startExtraTime);
            return `${rules.stageLabel(g.game, g.now)} ${rules.formatClock(rules.breakLengthMs(g.game))}`;
        });
        const extraTime = ['Before extra time 5:00', 'Extra time break 1:00'];
        expect(breaks).toEqual(['Half time 10:00', ...extraTime, ...extraTime]);
    });

    test('extra time is played at most twice', () => {
        const g = gameAt('80:00').wait(60).tap(endPeriod);
        expect([g.clock, g.may(startExtraTime), g.may(startClock), g.may(finishGame)]).toEqual(['80:00', false, false, true]);
    });

    test('a game can still be finished in the break before extra time, but not inside it', () => {
        expect(rules.wasAbandoned(gameAt('60:00').tap(endPeriod, startExtraTime, finishGame).game)).toBe(false);
        expect(gameAt('65:00').tap(endPeriod).may(finishGame)).toBe(false);
    });
});

describe('finishing', () => {
    test('abandoning keeps the time reached', () => {
        const g = gameAt('17:23').tap(abandonGame).wait(500);
        expect([g.clock, rules.wasAbandoned(g.game), rules.halfTimeScoreOf(g.match)]).toEqual(['17:23', true, undefined]);
    });

    test('a game can be reopened for an hour', () => {
        const g = gameAt('60:00').tap(endPeriod, finishGame).wait(3599.999);
        expect([g.may(reopenGame), g.wait(0.001).may(reopenGame)]).toEqual([true, false]);
    });

    test('a reopened game stands where it ended', () => {
        expect(gameAt('60:00').tap(endPeriod, finishGame, reopenGame).phase).toBe('fullTime');
        const g = gameAt('17:00').tap(suspend('away', 3)).wait(30).tap(abandonGame).wait(900).tap(reopenGame);
        expect([g.phase, g.clock, g.panel]).toEqual(['stopped', '17:30', ['away 3 1:30']]);
    });
});

describe('taking back a clock action', () => {
    test('"Stopped by mistake" resumes as if Stop had not happened, as a new clock action', () => {
        const g = gameAt('10:00').tap(suspend('home', 7), stopClock());
        const stoppedAt = g.game.clockUpdatedAt;
        g.wait(29).tap(rules.resumeAfterMistake);
        expect([g.phase, g.clock, g.panel]).toEqual(['running', '10:29', ['home 7 1:31']]);
        expect(g.game.clockUpdatedAt).toBeGreaterThan(stoppedAt);
    });

    test('"Stopped by mistake" lapses after 30 s, a correction or a team time-out', () => {
        const stopped = () => gameAt('10:00').tap(stopClock());
        const games = [
            stopped().wait(30),
            stopped().tap(rules.correctClock({ byMs: 1000 })),
            stopped().tap(rules.callTimeout('home')),
        ];
        expect(games.map((g) => g.may(rules.resumeAfterMistake))).toEqual([false, false, false]);
    });

    test('taking back an early end returns to the time reached, with what was entered in the break', () => {
        const g = gameAt('24:00').tap(suspend('home', 7)).wait(60).tap(endPeriodEarly, suspend('away', 2), rules.takeBackPeriodEnd);
        expect([g.phase, g.clock, g.panel]).toEqual(['stopped', '25:00', ['home 7 1:00', 'away 2 2:00']]);
    });

    test('taking back the end of a half that never began returns to before the game', () => {
        const g = newGame().tap(endPeriodEarly, rules.takeBackPeriodEnd, redCard('home', 7));
        expect([g.phase, g.onCourt]).toEqual(['beforeGame', [7, 7]]);
    });

    test('taking back the start of a half returns to the break and gives back the time served', () => {
        const g = gameAt('29:30').tap(suspend('home', 7)).playTo('30:00').tap(endPeriod).wait(100).tap(startClock).wait(40);
        g.tap(rules.takeBackPeriodStart);
        expect([g.phase, g.clock, g.panel]).toEqual(['break', '30:00', ['home 7 1:30']]);
        expect(rules.stoodForMs(g.game, g.now)).toBe(140_000);
    });

    test('a red card after a mistaken first Start costs no place once that Start is taken back', () => {
        const g = gameAt('0:20').tap(redCard('home', 7), rules.takeBackPeriodStart);
        expect([g.phase, g.tap(startClock).onCourt]).toEqual(['beforeGame', [7, 7]]);
    });

    test('a correction goes with the start that is taken back, so Undo cannot move the next one', () => {
        const g = gameAt('31:00').tap(rules.correctClock({ byMs: -ms('0:10') }), rules.takeBackPeriodStart, startClock);
        expect(g.may(rules.undo)).toBe(false);
    });
});
