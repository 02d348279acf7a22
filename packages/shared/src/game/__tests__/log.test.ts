import * as rules from '../..';
import { gameAt, ms, redCard, setClock, suspend } from './support/testGame';

const { addGoal, takeBackGoal, undo, editEntry, deleteEntry } = rules;

describe('goals', () => {
    test('all count, also in the same millisecond, with a running score', () => {
        const g = gameAt('1:00').tap(addGoal('home'), addGoal('away'), addGoal('home'));
        expect(rules.timelineOf(g.match).map(({ score }) => rules.scoreLabel(score))).toEqual(['1 : 0', '1 : 1', '2 : 1']);
        expect(g.game).toMatchObject({ homeGoals: 2, awayGoals: 1 });
    });

    test("minus takes back that team's latest, and never goes below 0", () => {
        const g = gameAt('1:00').tap(addGoal('home')).wait(60).tap(addGoal('home'), addGoal('away'), takeBackGoal('home'));
        expect(g.log).toEqual(['1:00 home Goal', '2:00 away Goal']);
        expect([g.tap(takeBackGoal('away')).may(takeBackGoal('away')), g.score]).toEqual([false, '1 : 0']);
    });
});

describe('Undo', () => {
    test('names each step, takes back only that, and repeats', () => {
        const g = gameAt('1:00').tap(addGoal('away'), suspend('home', 7), redCard('away', 'official'), takeBackGoal('away'));
        g.tap(editEntry(g.keyAt(0), { who: 8 }), setClock('1:30'), rules.callTimeout('home'));
        const labels = [];
        for (; g.may(undo); g.tap(undo)) labels.push(rules.undoOffer(g.match).label);
        expect(labels).toEqual([
            'Undo time-out, Home',
            'Undo clock correction',
            'Undo suspension edit, Home #8',
            'Undo goal removal, Away',
            'Undo red card, Away Official',
            'Undo suspension, Home #7',
            'Undo goal, Away',
        ]);
        expect([g.log, g.clock, rules.undoOffer(g.match)]).toEqual([[], '1:00', undefined]);
    });

    test('never starts or stops the clock', () => {
        expect(gameAt('1:00').tap(addGoal('home'), rules.stopClock(), undo).phase).toBe('stopped');
        expect(gameAt('1:00').tap(rules.callTimeout('home'), undo).phase).toBe('stopped');
        expect(gameAt('1:00').tap(rules.callTimeout('home'), rules.startClock, undo).phase).toBe('running');
    });

    test('restores a deleted entry under a new id, in its place and with its doubling', () => {
        const g = gameAt('1:00').tap(suspend('home', 7), suspend('home', 7));
        const [{ id }] = rules.entriesOf(g.match);
        const log = g.log;
        g.tap(deleteEntry(g.keyAt(0)));
        expect(g.panel).toEqual(['home 7 2:00']);
        expect([g.restart().tap(undo).panel, g.log]).toEqual([['home 7 4:00'], log]);
        expect(g.match.events.find((event) => event.id === id).deleted).toBe(true);
    });

    test('of an edit leaves alone what a later correction did to the entry', () => {
        const g = gameAt('28:00').tap(suspend('home', 7));
        g.tap(editEntry(g.keyAt(0), { who: 8 }), setClock('29:30', true))
            .playTo('30:00')
            .tap(rules.endPeriod, undo);
        expect(g.panel).toEqual(['home 7 1:30']);
    });
});

describe('an edit', () => {
    test.each([
        [{ team: 'away' }, 'away 7 1:00', '#7 1st suspension'],
        [{ who: 'official' }, 'home official 1:00', 'Official suspension'],
        [{ gameTimeMs: ms('9:30') }, 'home 7 0:30', '#7 1st suspension'],
        [{ type: 'disqualification' }, 'home 7 1:00', '#7 red card — disqualification'],
    ])('of %j shows in the panel and the log', (edit, row, text) => {
        const g = gameAt('10:00').tap(suspend('home', 7)).wait(60);
        const before = rules.entriesOf(g.match)[0];
        expect([g.tap(editEntry(g.keyAt(0), edit)).panel, g.log]).toEqual([[row], [expect.stringContaining(text)]]);
        expect(rules.entriesOf(g.match)[0].updatedAt).toBeGreaterThan(before.updatedAt);
    });

    test('moves a goal to the other team and into the first half', () => {
        const g = gameAt('40:00').tap(addGoal('home'));
        g.tap(editEntry(g.keyAt(0), { team: 'away', gameTimeMs: ms('12:00') }));
        expect([g.score, rules.halfTimeScoreOf(g.match)]).toEqual(['0 : 1', { home: 0, away: 1 }]);
    });

    test('that makes a third suspension raises the banner', () => {
        const g = gameAt('1:00')
            .tap(suspend('home', 7))
            .playTo('5:00')
            .tap(suspend('home', 8))
            .playTo('9:00')
            .tap(suspend('home', 7));
        expect(g.tap(editEntry(g.keyAt(1), { who: 7 })).bannerIsUp).toBe(true);
    });

    test('that puts a punishment after a disqualification has it flagged and not counted', () => {
        const g = gameAt('1:00').tap(redCard('home', 7)).playTo('9:00').tap(suspend('home', 8));
        g.tap(editEntry(g.keyAt(1), { who: 7 }));
        expect([g.onCourt, g.log[1]]).toEqual([[7, 7], '9:00 home #7 suspension: not counted, already disqualified']);
    });

    test.each([0, 1])('that dates one of two suspensions (%i) long before the other makes them two reductions', (line) => {
        const g = gameAt('10:00').tap(rules.stopClock(), suspend('home', 7), suspend('home', 7));
        g.tap(editEntry(g.keyAt(line), { gameTimeMs: ms('3:00') }));
        expect([g.panel, g.log]).toEqual([['home 7 2:00'], ['3:00 home #7 1st suspension', '10:00 home #7 2nd suspension']]);
    });

    test('of a few seconds moves a doubled reduction as one', () => {
        const g = gameAt('10:00').tap(suspend('home', 7), suspend('home', 7));
        expect(g.tap(editEntry(g.keyAt(0), { gameTimeMs: ms('9:55') })).panel).toEqual(['home 7 3:55']);
    });

    test('of the shirt parts a doubled reduction', () => {
        const g = gameAt('10:00').tap(suspend('home', 7), suspend('home', 7)).wait(30).tap(setClock('15:00', true));
        expect(g.tap(editEntry(g.keyAt(1), { who: 8 })).panel).toEqual(['home 7 1:30', 'home 8 1:30']);
    });

    test('is refused for a time still to come, a shirt that cannot exist, or an entry that is gone', () => {
        const g = gameAt('10:00').tap(suspend('home', 7));
        const edits = [
            editEntry(g.keyAt(0), { gameTimeMs: ms('10:01') }),
            editEntry(g.keyAt(0), { who: 100 }),
            editEntry('gone', {}),
        ];
        expect(edits.map((edit) => rules.refusalText(g.attempt(edit)))).toEqual([
            'Enter a time from 0:00 to 10:00',
            'Enter a shirt number, 1–99',
            'That entry is no longer in the log',
        ]);
    });
});

test('past the entry limit new entries are refused, and the clock, edits and storage still work', () => {
    const g = gameAt('10:00').tap(addGoal('home'));
    const [goal] = rules.entriesOf(g.match);
    const copies = Array.from({ length: rules.MAX_ENTRIES - 2 }, (_, n) => ({ ...goal, id: `copy-${n}` }));
    g.match = { ...g.match, events: [...g.match.events, ...copies] };
    g.tap(suspend('home', 7));
    for (const action of [addGoal('away'), suspend('away', 2), rules.callTimeout('home')]) {
        expect(rules.refusalText(g.attempt(action))).toBe('Not recorded: a game holds at most 5000 entries');
    }
    g.tap(rules.stopClock(), rules.startClock, editEntry(g.keyAt(0), { team: 'away' })).restart();
    expect([g.score, g.onCourt]).toEqual(['4998 : 1', [6, 7]]);
});
