import * as rules from '../..';
import { extend, gameAt, newGame, redCard, setClock, suspend } from './support/testGame';

const { startClock, stopClock, endPeriod } = rules;
const twiceSuspended = () => gameAt('2:00').tap(suspend('away', 11)).playTo('6:00').tap(suspend('away', 11)).playTo('10:00');

describe('a suspension', () => {
    test('is listed by return, and costs its own team a place', () => {
        const g = gameAt('5:00').tap(suspend('home', 7)).wait(30).tap(suspend('away', 4));
        expect([g.panel, g.onCourt, g.phase]).toEqual([['home 7 1:30', 'away 4 2:00'], [6, 6], 'running']);
    });

    test('runs from the displayed second up to but not including its end', () => {
        const g = gameAt('5:00').wait(0.9).tap(suspend('home', 7)).wait(119.099);
        expect([g.panel, g.onCourt]).toEqual([['home 7 0:01'], [6, 7]]);
        expect([g.wait(0.001).panel, g.onCourt]).toEqual([[], [7, 7]]);
    });

    test('freezes with the clock', () => {
        const g = gameAt('5:00').tap(suspend('home', 7)).wait(40).tap(rules.callTimeout('home')).wait(30);
        expect([g.panel, g.phase]).toEqual([['home 7 1:20'], 'stopped']);
    });

    test.each([
        ['29:30', '1:30', '30:00'],
        ['28:30', '0:30', '30:00'],
        ['59:15', '1:15', '60:00'],
    ])('given at %s has %s left in the next period', (given, left, end) => {
        const g = gameAt(given).tap(suspend('home', 9)).playTo(end).tap(endPeriod).wait(600);
        g.attempt(rules.startExtraTime);
        expect(g.tap(startClock).panel).toEqual([`home 9 ${left}`]);
    });

    test('ties are listed in order of entry', () => {
        const g = gameAt('5:00').tap(suspend('away', 9), suspend('home', 2), suspend('away', 1));
        expect(g.panel).toEqual(['away 9 2:00', 'home 2 2:00', 'away 1 2:00']);
    });

    test("follows the game's own rules, and never takes a team below 0", () => {
        const g = gameAt('1:00', { playersOnCourt: 3, suspensionSec: 60 }).tap(...[1, 2, 3, 4].map((n) => suspend('home', n)));
        expect([g.onCourt, g.panel.length, g.wait(60).onCourt]).toEqual([[0, 3], 4, [3, 3]]);
    });

    test.each([0, 100, -1, 7.5, NaN])('is refused for shirt %s', (shirt) => {
        expect(gameAt('1:00').attempt(suspend('home', shirt))).toEqual({ code: 'noSuchShirt' });
    });
});

describe('a third suspension', () => {
    test('raises the banner, shows a disqualification and costs one place for 2:00', () => {
        const g = twiceSuspended().tap(suspend('away', 11));
        expect([g.bannerIsUp, g.onCourt, g.panel]).toEqual([true, [7, 6], ['away 11 2:00']]);
        expect(g.log[2]).toBe('10:00 away #11 3rd suspension — disqualification');
        expect(g.rows[0]).toMatchObject({ playerCount: 3, playerReturns: false });
        expect(g.match.events.map(({ type }) => type)).not.toContain('disqualification');
    });

    test('keeps its banner over a restart until it is acknowledged', () => {
        const g = twiceSuspended().tap(suspend('away', 11));
        expect([g.restart().bannerIsUp, g.tap(rules.acknowledgeThird).restart().bannerIsUp]).toEqual([true, false]);
    });

    test('is counted for each team and shirt apart', () => {
        expect(twiceSuspended().tap(suspend('home', 11), suspend('away', 1)).bannerIsUp).toBe(false);
    });

    test.each([suspend, redCard])('blocks every further punishment (%#)', (punish) => {
        const g = twiceSuspended().tap(suspend('away', 11));
        expect(rules.refusalText(g.attempt(punish('away', 11)))).toBe('Player already disqualified');
    });

    test.each([0, 1, 2])('is lifted by deleting suspension %i, and its banner returns with it', (line) => {
        const g = twiceSuspended().tap(suspend('away', 11), rules.acknowledgeThird);
        g.tap(rules.deleteEntry(g.keyAt(line)));
        expect([g.bannerIsUp, g.may(suspend('away', 11)), g.tap(rules.undo).bannerIsUp]).toEqual([false, true, true]);
    });
});

describe('a direct red card', () => {
    test('disqualifies and costs one place, which the team fills up', () => {
        const g = gameAt('10:00').tap(redCard('home', 5));
        expect([g.panel, g.bannerIsUp, g.may(suspend('home', 5))]).toEqual([['home 5 2:00'], false, false]);
        expect(g.rows[0]).toMatchObject({ redCard: true, playerReturns: false });
    });

    test.each([5, 'official'])('for %s before the first throw-off costs no place, but does just after it', (who) => {
        expect(newGame().tap(redCard('home', who), startClock).onCourt).toEqual([7, 7]);
        expect(newGame().tap(startClock, redCard('home', who)).onCourt).toEqual([6, 7]);
    });

    test('in the break is served in the second half', () => {
        const g = gameAt('30:00').tap(endPeriod, redCard('home', 5)).wait(600);
        expect(g.playTo('31:59').panel).toEqual(['home 5 0:01']);
    });
});

describe('the same player punished again', () => {
    test('in the same second loses one place for 4:00, and both suspensions count', () => {
        const g = gameAt('10:00').tap(stopClock(), suspend('home', 7)).wait(25).tap(suspend('home', 7));
        expect([g.panel, g.onCourt, g.rows[0].playerCount]).toEqual([['home 7 4:00'], [6, 7], 2]);
    });

    test.each([suspend, redCard])('in the same second never loses it for longer (%#)', (punish) => {
        const g = gameAt('10:00').tap(suspend('home', 7), suspend('home', 7), punish('home', 7));
        expect([g.panel, g.may(suspend('home', 7)), g.may(extend('home', 7))]).toEqual([['home 7 4:00'], false, false]);
    });

    test('later, while still out, loses a second place at once', () => {
        const g = gameAt('10:00').tap(suspend('home', 7)).wait(90);
        expect(rules.reductionBeingServed(g.match, { team: 'home', who: 7 }, g.now)).toBeDefined();
        expect([g.tap(suspend('home', 7)).panel, g.onCourt]).toEqual([
            ['home 7 0:30', 'home 7 2:00'],
            [5, 7],
        ]);
        expect(g.rows.map(({ playerReturns }) => playerReturns)).toEqual([false, true]);
    });

    test('a correction never joins two reductions', () => {
        const g = gameAt('10:00').tap(suspend('home', 7)).wait(20).tap(suspend('home', 7), setClock('9:50'));
        expect(g.panel).toEqual(['home 7 2:00', 'home 7 2:00']);
    });

    test.each([
        ['5:00', false, '4:00'],
        ['20:00', true, '3:50'],
        ['5:00', true, '3:50'],
    ])('a correction to %s (keeping remainders: %s) never splits a doubled one', (to, keep, left) => {
        const g = gameAt('10:00').tap(suspend('home', 7)).wait(10).tap(extend('home', 7), setClock(to, keep));
        expect(g.panel).toEqual([`home 7 ${left}`]);
    });

    test('does not join a served suspension that a correction moved into the same second', () => {
        const g = gameAt('10:00').tap(suspend('home', 7)).playTo('13:00').tap(setClock('9:30', true), suspend('home', 7));
        expect(g.panel).toEqual(['home 7 2:00']);
    });
});

describe('"Make it 4 min"', () => {
    test('doubles the reduction from its start when the clock was left running, and counts as a suspension', () => {
        const g = gameAt('10:00').tap(suspend('home', 7)).wait(15).tap(extend('home', 7));
        expect([g.panel, g.log[1]]).toEqual([['home 7 3:45'], '10:15 home #7 2nd suspension, 4 min in all']);
    });

    test('can be the third suspension', () => {
        const g = gameAt('2:00').tap(suspend('home', 7)).playTo('10:00').tap(suspend('home', 7), extend('home', 7));
        expect([g.bannerIsUp, g.panel]).toEqual([true, ['home 7 4:00']]);
    });

    test('is no suspension for a player who is already disqualified', () => {
        const g = twiceSuspended().tap(suspend('away', 11), extend('away', 11));
        expect([g.panel, rules.punishmentTotals(g.match)]).toEqual([['away 11 4:00'], { suspensions: 3, disqualifications: 1 }]);
    });

    test('is offered only for a single running reduction, until Start is tapped', () => {
        const offered = (...actions) =>
            gameAt('10:00')
                .tap(suspend('home', 7), ...actions)
                .may(extend('home', 7));
        expect([offered(stopClock()), offered(setClock('10:05'))]).toEqual([true, true]);
        expect([offered(stopClock(), startClock), offered(extend('home', 7)), offered(setClock('12:00'))]).toEqual([
            false,
            false,
            false,
        ]);
        expect(gameAt('30:00').tap(suspend('home', 7), endPeriod, startClock).may(extend('home', 7))).toBe(false);
        expect(gameAt('10:00').may(extend('home', 7))).toBe(false);
    });
});

describe('a team official', () => {
    const bench = { team: 'home', who: 'official' };

    test('costs one place each time, with no count, banner or doubling', () => {
        const g = gameAt('10:00').tap(...Array(3).fill(suspend('home', 'official')), redCard('home', 'official'));
        expect([g.panel, g.bannerIsUp, g.may(extend('home', 'official'))]).toEqual([
            Array(4).fill('home official 2:00'),
            false,
            false,
        ]);
        expect(g.rows[2]).toMatchObject({ playerCount: 0, playerReturns: false });
        expect(g.may(redCard('home', 'official'))).toBe(true);
    });

    test("draws advice from the bench's second suspension on", () => {
        const g = gameAt('10:00').tap(suspend('away', 'official'), suspend('home', 7));
        expect(rules.benchAlreadySuspended(g.match, bench)).toBe(false);
        expect(rules.benchAlreadySuspended(g.tap(suspend('home', 'official')).match, bench)).toBe(true);
    });

    test('has a suspension replaced by a red card in the same second, if it is the same person', () => {
        const g = gameAt('10:00').tap(suspend('home', 'official'));
        expect(rules.suspensionOfSameBench(g.match, bench, g.now + 1000)).toBeUndefined();
        g.tap(rules.editEntry(rules.keyOf(rules.suspensionOfSameBench(g.match, bench, g.now)), { type: 'disqualification' }));
        expect([g.onCourt, g.rows[0].redCard]).toEqual([[6, 7], true]);
    });
});

describe('the pad', () => {
    test.each([
        ['29.9 s of play', '10:00', (g) => g.wait(29.9)],
        ['a long stoppage', '10:00', (g) => g.wait(2).tap(stopClock()).wait(300)],
        ['30 s of play', '10:30', (g) => g.wait(30)],
        ['a correction', '10:05', (g) => g.tap(setClock('10:05'))],
    ])('opened at 10:00 dates a punishment, after %s, from %s', (_, expected, meanwhile) => {
        const g = gameAt('10:00');
        const pad = g.openPad();
        expect(meanwhile(g).tap(suspend('home', 7, pad)).log).toEqual([`${expected} home #7 1st suspension`]);
    });

    test('takes the current second after a change of period', () => {
        const g = gameAt('29:55');
        const pad = g.openPad();
        expect(g.playTo('30:02').tap(suspend('home', 7, pad)).panel).toEqual(['home 7 2:00']);
    });

    test("Stop stops the clock at the pad's second", () => {
        const g = gameAt('10:00').wait(0.4);
        const pad = g.openPad();
        g.wait(6).tap(stopClock(pad), suspend('home', 7, pad));
        expect([g.clock, g.panel]).toEqual(['10:00', ['home 7 2:00']]);
        expect(g.wait(4).tap(rules.resumeAfterMistake).clock).toBe('10:10');
    });

    test.each([
        ['0', undefined],
        ['07', 7],
        ['10', 10],
        ['100', 10],
        ['99', 99],
    ])('reads the keys %s as shirt %s', (keys, shirt) => {
        expect([...keys].map(Number).reduce(rules.shirtAfterDigit, undefined)).toBe(shirt);
    });

    test('erases one digit at a time', () => {
        expect([23, 2, 'official', undefined].map(rules.shirtAfterErase)).toEqual([2, undefined, undefined, undefined]);
    });
});
