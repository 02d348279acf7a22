import { entriesOf } from './log';
import type { Match, Team } from './records';

export type Score = Record<Team, number>;

export function scoreOf(match: Match, fromPeriod = 1, toPeriod = Infinity): Score {
    const score = { home: 0, away: 0 };
    for (const { type, team, period } of entriesOf(match)) {
        if (type === 'goal' && period >= fromPeriod && period <= toPeriod) score[team]++;
    }
    return score;
}

/** Absent when the format has no half time, or the game ended before it. */
export function halfTimeScoreOf(match: Match): Score | undefined {
    const { period, status, finishedFrom, presetSnapshot } = match.game;
    const half = presetSnapshot.periods / 2;
    const reached = period > half || (period === half && (finishedFrom ?? status) === 'halftime');
    return Number.isInteger(half) && reached ? scoreOf(match, 1, half) : undefined;
}

export const periodScoresOf = (match: Match) =>
    Array.from({ length: match.game.period }, (_, index) => ({ period: index + 1, ...scoreOf(match, index + 1, index + 1) }));

/** A game's goal fields are a copy for lists; the log is the truth. */
export function withScoreCounted(match: Match): Match {
    const { home, away } = scoreOf(match);
    return { ...match, game: { ...match.game, homeGoals: home, awayGoals: away } };
}
