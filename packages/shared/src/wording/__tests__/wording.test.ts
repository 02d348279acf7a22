import * as rules from '../..';
import { gameAt, newGame, redCard, suspend } from '../../game/__tests__/support/testGame';

test.each([
    [2, 1, '1st half'],
    [2, 2, '2nd half'],
    [2, 3, 'Extra time, 1st half'],
    [2, 6, 'Extra time 2, 2nd half'],
    [1, 1, 'Period 1'],
    [3, 3, 'Period 3'],
    [4, 2, 'Period 2'],
    [4, 5, 'Extra time, 1st half'],
])('in a game of %i periods, period %i reads "%s"', (periods, period, label) => {
    expect(rules.periodLabel(newGame({ periods }).game, period)).toBe(label);
});

test('only the middle break of four periods is half time', () => {
    const g = newGame({ periods: 4, halfLengthSec: 600 });
    const labels = ['10:00', '20:00', '30:00', '40:00'].map((end) =>
        rules.stageLabel(g.playTo(end).tap(rules.endPeriod).game, g.now)
    );
    expect(labels).toEqual(['Break', 'Half time', 'Break', 'Full time']);
});

test.each([
    [120, 1, '2 min'],
    [120, 2, '4 min'],
    [90, 1, '1:30'],
    [30, 2, '1 min'],
])('%i s × %i reads "%s"', (suspensionSec, lengths, label) => {
    expect(rules.suspensionLabel(newGame({ suspensionSec }).game, lengths)).toBe(label);
});

test.each([
    [7, 'No suspension so far', []],
    [7, '1 suspension', [suspend]],
    [7, '2 suspensions: the next disqualifies', [suspend, suspend]],
    [7, '3 suspensions, out of the game', [suspend, suspend, suspend]],
    [7, 'Red card', [redCard]],
    ['official', '2 suspensions', [suspend, suspend]],
])('the pad can say of %s: "%s"', (who, text, punishments) => {
    const g = gameAt('1:00').tap(...punishments.map((punish) => punish('home', who)));
    expect(rules.standingText(rules.offenderOf(g.match, 'home', who))).toBe(text);
});

test('a clock rounds down and a countdown rounds up', () => {
    expect([0, 59_999, 3_600_000, -5].map(rules.formatClock)).toEqual(['0:00', '0:59', '60:00', '0:00']);
    expect([0, 1, 59_001].map(rules.formatCountdown)).toEqual(['0:00', '0:01', '1:00']);
});
