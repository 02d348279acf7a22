import fc from 'fast-check';
import * as rules from '../..';
import { anyGame, play } from '../../game/__tests__/support/moves';
import { gameAt, newGame, redCard, setClock, suspend, TestGame } from '../../game/__tests__/support/testGame';

const { addGoal, contentOf, mergeEvent, mergeGame, mergeMatch, startClock } = rules;
const stop = rules.stopClock();

class Watch extends TestGame {
    get context() {
        const { now, newId } = super.context;
        return { now, device: 'watch', newId: () => `watch-${newId()}` };
    }
}

function apart(phone = gameAt('10:00')) {
    const watch = Object.assign(new Watch(), { now: phone.now, match: mergeMatch(undefined, phone.match, phone.now) });
    const wait = (seconds) => [phone, watch].forEach((device) => device.wait(seconds));
    function meet() {
        for (const [to, from] of [
            [phone, watch],
            [watch, phone],
            [phone, watch],
        ])
            to.match = mergeMatch(to.match, from.match, to.now);
        expect(contentOf(watch.game)).toBe(contentOf(phone.game));
        expect(watch.log).toEqual(phone.log);
    }
    return { phone, watch, wait, meet };
}

describe('versions', () => {
    const stamp = fc.integer({ min: 1, max: 3 });
    const { match } = gameAt('1:00').tap(addGoal('home'));
    const event = fc
        .record({ updatedAt: stamp, deleted: fc.boolean(), gameTimeMs: stamp })
        .map((change) => ({ ...match.events[1], ...change }));
    const game = fc
        .record({
            updatedAt: stamp,
            clockUpdatedAt: stamp,
            homeGoals: stamp,
            displayChosenAt: stamp,
            periodsFromZero: fc.boolean(),
            venue: fc.constantFrom('A', undefined),
            clockRunningSince: fc.constantFrom(5, undefined),
        })
        .map((change) => ({ ...match.game, ...change }));
    const backwards = (record) => Object.fromEntries(Object.entries(record).reverse());

    test.each([
        ['events', mergeEvent, event],
        ['games', mergeGame, game],
    ])('%s merge alike in any order, however often', (_, merge, version) => {
        fc.assert(
            fc.property(version, version, version, (a, b, c) => {
                const both = merge(a, b);
                expect(both).toEqual(merge(b, backwards(a)));
                expect(merge(both, c)).toEqual(merge(a, merge(b, c)));
                expect(merge(both, backwards(b))).toBe(both);
            }),
            { seed: 6, numRuns: 500 }
        );
    });

    test('a game that one device played alone arrives unchanged', () => {
        fc.assert(
            fc.property(anyGame, (moves) => {
                const { match, now } = play(moves);
                expect(mergeMatch(match, match, now)).toBe(match);
                expect(mergeMatch(undefined, match, 0).events).toEqual(match.events);
            }),
            { seed: 6, numRuns: 300 }
        );
    });

    test('a goal from the phone survives a later Stop on the watch', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(addGoal('home'));
        wait(5);
        watch.tap(stop);
        meet();
        expect([phone.phase, phone.clock, phone.score, watch.game.homeGoals]).toEqual(['stopped', '10:05', '1 : 0', 1]);
    });

    test('the choice of display survives a later Stop on the watch', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(rules.chooseDisplay(true));
        wait(5);
        watch.tap(stop);
        meet();
        expect(watch.game.periodsFromZero).toBe(true);
    });

    test('deleted beats a later edit', () => {
        const { phone, watch, wait, meet } = apart(gameAt('10:00').tap(addGoal('home')));
        phone.tap(rules.takeBackGoal('home'));
        wait(5);
        watch.tap(rules.editEntry(watch.keyAt(0), { team: 'away' }));
        meet();
        expect(phone.log).toEqual([]);
    });

    test('an edit made after seeing the other version wins, though its device is an hour behind', () => {
        const { phone, watch, meet } = apart(gameAt('10:00').tap(stop));
        watch.wait(3600).tap(suspend('home', 7));
        meet();
        phone.tap(rules.editEntry(phone.keyAt(0), { who: 8 }));
        meet();
        expect(watch.panel).toEqual(['home 8 2:00']);
    });

    test('an entry that both devices brought back counts once', () => {
        const { phone, watch, meet } = apart(gameAt('10:00').tap(addGoal('home')));
        for (const device of [phone, watch]) device.tap(rules.takeBackGoal('home'), rules.undo);
        meet();
        expect(phone.score).toBe('1 : 0');
    });

    test('entries that arrive before their clock keep their time', () => {
        const { phone, watch } = apart(gameAt('10:00').tap(stop));
        watch.playTo('15:00').tap(suspend('home', 7));
        phone.now = watch.now;
        phone.match = mergeMatch(phone.match, { events: watch.match.events }, phone.now);
        phone.match = mergeMatch(phone.match, { game: watch.game, events: [] }, phone.now);
        expect(phone.panel).toEqual(['home 7 2:00']);
    });
});

describe('an entry on the clock that lost', () => {
    test('goes to where the phone stopped', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(stop);
        wait(30);
        watch.tap(suspend('home', 7));
        wait(20);
        meet();
        expect([watch.clock, watch.panel]).toEqual(['10:00', ['home 7 2:00']]);
    });

    test('serves only what was played since', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(stop);
        wait(30);
        watch.tap(suspend('home', 7));
        wait(10);
        phone.tap(startClock);
        wait(15);
        watch.tap(suspend('away', 4));
        wait(5);
        meet();
        expect([phone.clock, phone.panel]).toEqual(['10:20', ['home 7 1:40', 'away 4 1:55']]);
    });

    test('moves forward when its own clock had stood', () => {
        const { phone, watch, wait, meet } = apart();
        watch.tap(stop);
        wait(20);
        watch.tap(startClock);
        wait(10);
        watch.tap(suspend('home', 7));
        wait(30);
        phone.tap(stop);
        meet();
        expect([phone.clock, phone.panel]).toEqual(['11:00', ['home 7 1:30']]);
    });

    test('dates from the opening of the pad', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(stop);
        wait(20);
        phone.tap(startClock);
        wait(10);
        const mark = watch.openPad();
        wait(6);
        watch.tap(suspend('home', 7, mark));
        meet();
        expect(phone.log).toEqual(['10:10 home #7 1st suspension']);
    });

    test('follows a correction that set the clock back', () => {
        const { phone, watch, wait, meet } = apart();
        watch.tap(suspend('home', 7));
        wait(5);
        phone.tap(setClock('9:00'));
        wait(90);
        meet();
        expect(phone.panel).toEqual(['home 7 0:30']);
    });

    test('follows the phone into the second half', () => {
        const { phone, watch, meet } = apart();
        watch.now = phone.playTo('35:00').now;
        watch.tap(suspend('home', 7));
        meet();
        expect(phone.panel).toEqual(['home 7 2:00']);
        expect(phone.rows[0].entry.period).toBe(2);
    });

    test('costs a place, though the phone had missed the throw-off', () => {
        const { phone, watch, wait, meet } = apart(newGame());
        watch.tap(startClock);
        wait(60);
        phone.tap(redCard('away', 3));
        meet();
        expect(phone.panel).toEqual(['away 3 2:00']);
    });

    test('moves back when its own clock wins after all', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(stop);
        wait(30);
        watch.tap(suspend('home', 7));
        phone.match = mergeMatch(phone.match, watch.match, phone.now);
        wait(10);
        watch.tap(stop);
        meet();
        expect([phone.clock, phone.panel]).toEqual(['10:40', ['home 7 1:50']]);
    });

    test('keeps a time that the referee then types', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(stop);
        wait(30);
        watch.tap(suspend('home', 7));
        meet();
        phone.tap(rules.editEntry(phone.keyAt(0), { gameTimeMs: 590_000 }));
        meet();
        expect(watch.panel).toEqual(['home 7 1:50']);
    });

    test('is left alone when the Stop was taken back', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(stop);
        wait(10);
        watch.tap(suspend('home', 7));
        wait(5);
        phone.tap(rules.resumeAfterMistake);
        meet();
        expect(phone.panel).toEqual(['home 7 1:55']);
    });
});

describe('the same suspension on both devices', () => {
    function enteredTwice(seconds, start?) {
        const pair = apart(start);
        pair.phone.tap(suspend('home', 7));
        pair.wait(seconds);
        pair.watch.tap(suspend('home', 7));
        pair.meet();
        return pair;
    }

    test('counts once within 15 s, and can be counted after all', () => {
        const { phone, watch, meet } = enteredTwice(15);
        expect(phone.restart().panel).toEqual(['home 7 1:45']);
        expect(phone.log[1]).toBe('10:15 home #7 suspension: also entered on the watch, counted once');
        phone.tap(rules.countTwin(phone.keyAt(1)));
        meet();
        expect(watch.panel).toEqual(['home 7 1:45', 'home 7 2:00']);
        expect(phone.tap(rules.undo).panel).toEqual(['home 7 1:45']);
    });

    test('counts twice after 15 s', () => {
        expect(enteredTwice(15.001).phone.panel).toHaveLength(2);
    });

    test('counts twice when one had seen the other', () => {
        const { phone, watch, wait, meet } = apart();
        phone.tap(suspend('home', 7));
        meet();
        wait(5);
        watch.tap(suspend('home', 7));
        meet();
        expect(phone.panel).toHaveLength(2);
    });

    test('is doubled by a further offence that only the watch has', () => {
        const { phone, watch, meet } = apart(gameAt('10:00').tap(stop));
        phone.tap(suspend('home', 7));
        watch.tap(suspend('home', 7), suspend('home', 7));
        meet();
        expect(phone.panel).toEqual(['home 7 4:00']);
    });

    test('is no third suspension', () => {
        expect(enteredTwice(3, gameAt('5:00').tap(suspend('home', 7)).playTo('10:00')).phone.bannerIsUp).toBe(false);
    });

    test('a third that only the merge reveals raises the banner on both', () => {
        const { phone, watch } = enteredTwice(200, gameAt('5:00').tap(suspend('home', 7)).playTo('10:00'));
        expect([phone.bannerIsUp, watch.bannerIsUp]).toEqual([true, true]);
    });
});
