import { abandonGame, addGoal, listingOf, statisticsOf, valueAxis } from '../..';
import { gameAt, newGame, suspend } from '../../game/__tests__/support/testGame';

const BASE = { ...newGame().game, status: 'finished', finishedFrom: 'halftime', period: 2, clockElapsedMs: 3_600_000 };

const played = (start: Date, { goals = 50, suspensions = 4, disqualifications = 0 } = {}) => ({
    game: { ...BASE, startsAt: start.toISOString(), homeGoals: goals - 20, awayGoals: 20 },
    totals: { suspensions, disqualifications },
});
const day = (number: number) => new Date(2020, 0, number, 18);
const every = (days: number, count: number) =>
    Array.from({ length: count }, (_, index) => played(day(1 + Math.floor(index * days))));

test('there are none without a game that was played and finished', () => {
    const calledOff = newGame();
    calledOff.tap(abandonGame);
    expect(statisticsOf([])).toBeUndefined();
    expect(statisticsOf([calledOff, newGame(), gameAt('10:00')].map(({ match }) => listingOf(match)))).toBeUndefined();
});

test('an abandoned game counts as it stood, and a third suspension as both punishments', () => {
    const game = gameAt('1:00');
    game.tap(addGoal('home'));
    for (const time of ['5:00', '10:00', '15:00']) game.playTo(time).tap(suspend('away', 11));
    game.tap(abandonGame);
    expect(statisticsOf([listingOf(game.match), played(day(1))])).toMatchObject({
        overall: { games: 2, goalsPerGame: 25.5, suspensionsPerGame: 3.5, disqualifications: 1 },
        abandoned: 1,
    });
});

test('one game stands in the middle', () => {
    expect(statisticsOf([played(day(1))]).points).toMatchObject([{ position: 0.5, goalsPerGame: 50, start: day(1) }]);
});

test('a few games are shown one by one, oldest first, with running totals', () => {
    const { step, points } = statisticsOf([
        played(day(90), { goals: 60, disqualifications: 2 }),
        played(day(1), { goals: 40, disqualifications: 1 }),
        played(day(2), { goals: 45 }),
    ]);
    expect(step).toBe('game');
    expect(points).toMatchObject([
        { position: 0, goalsPerGame: 40, disqualifications: 1 },
        { position: 0.5, goalsPerGame: 45, disqualifications: 1 },
        { position: 1, goalsPerGame: 60, disqualifications: 3 },
    ]);
});

test.each([
    [30, 0, 'day'],
    [30, 1, 'day'],
    [40, 7, 'week'],
    [100, 7, 'month'],
    [1000, 3.65, 'quarter'],
    [1000, 10, 'year'],
])('%i games, %d days apart, go by the %s', (count, days, expected) => {
    const { step, points } = statisticsOf(every(days, count));
    expect(step).toBe(expected);
    expect(points.length).toBeLessThanOrEqual(44);
    expect(points.at(-1)).toMatchObject({ games: count, goalsPerGame: 50 });
});

test('a week ends on Sunday, and weeks without a game keep their room on the axis', () => {
    const [sunday, monday, tenWeeksOn] = [day(5), day(6), day(5 + 70)];
    const { points } = statisticsOf([
        ...Array(24).fill(played(sunday)),
        played(monday, { goals: 30 }),
        played(day(12)),
        played(tenWeeksOn),
    ]);
    expect(points).toMatchObject([
        { position: 0, games: 24 },
        { position: 0.1, games: 26, goalsPerGame: 40 },
        { position: 1, games: 27 },
    ]);
});

test.each([
    [0, [0, 1]],
    [0.4, [0, 1]],
    [3, [0, 1, 2, 3]],
    [7.5, [0, 2, 4, 6, 8]],
    [57, [0, 20, 40, 60]],
    [1000, [0, 500, 1000]],
])('the axis up to %d is %j', (highest, ticks) => {
    expect(valueAxis(highest)).toEqual({ top: ticks.at(-1), ticks });
});
