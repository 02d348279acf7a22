import * as rules from '../..';
import { extend, newGame, redCard, setClock, suspend } from './support/testGame';

const { addGoal, callTimeout, stopClock, endPeriod } = rules;

test('an invented cup game, with mistakes, restarts and extra time, ends on the right report', () => {
    const g = newGame().tap(redCard('away', 30));
    g.playTo('1:12').tap(addGoal('home'));
    g.playTo('4:40').tap(stopClock(), suspend('away', 11));
    g.playTo('5:10').tap(addGoal('away'), rules.undo, addGoal('home'));
    g.playTo('14:00').tap(callTimeout('away')).restart().wait(70);
    g.playTo('20:05').tap(addGoal('away'), setClock('20:02'));
    g.playTo('29:20').tap(suspend('away', 11));
    g.playTo('30:00').tap(endPeriod, suspend('home', 'official')).restart().wait(640);
    expect(g.playTo('30:30').panel).toEqual(['away 11 0:50', 'home official 1:30']);

    g.playTo('44:00').tap(suspend('home', 5)).wait(8).tap(extend('home', 5));
    g.playTo('45:00').tap(suspend('away', 17));
    g.tap(rules.editEntry(g.keyAt(-1), { who: 11 }), rules.acknowledgeThird);
    expect([g.panel, g.onCourt]).toEqual([
        ['away 11 2:00', 'home 5 3:00'],
        [6, 6],
    ]);

    g.playTo('59:30').tap(callTimeout('away'), redCard('home', 2));
    g.playTo('60:00').wait(20).tap(addGoal('away'));
    expect(g.playTo('61:00').restart().panel).toEqual(['home 2 0:30']);
    g.playTo('68:15').tap(addGoal('away')).playTo('70:00').tap(endPeriod, rules.finishGame).restart();

    expect([g.score, rules.halfTimeScoreOf(g.match), rules.wasAbandoned(g.game)]).toEqual(['2 : 3', { home: 2, away: 1 }, false]);
    expect(rules.periodScoresOf(g.match).map(rules.scoreLabel)).toEqual(['2 : 1', '0 : 1', '0 : 0', '0 : 1']);
    expect(rules.punishmentTotals(g.match)).toEqual({ suspensions: 6, disqualifications: 3 });
    expect(
        rules.disciplineOf(g.match).offenders.map((one) => `${rules.personLabel(g.game, one)}: ${rules.offenderText(one)}`)
    ).toEqual([
        'Lions #2: disqualified (red card, 59:30)',
        'Lions #5: 2 suspensions (44:00, 44:08)',
        'Otters #11: 3 suspensions (4:40, 29:20, 45:00); disqualified (third suspension, 45:00)',
        'Otters #30: disqualified (red card, 0:00)',
        'Lions Official: 1 suspension (30:00)',
    ]);
});
