import { currentSecondMs } from './clock';
import { entriesOf, findEntry } from './log';
import { extraHalfOf, periodEndMs } from './periods';
import type { Match, Team } from './records';
import { MINUTE, SECOND } from './time';

export type TimeoutAdvice = 'thirdInHalf' | 'secondInLastFive' | 'inExtraTime';

export const timeoutsOf = (match: Match, team: Team) =>
    entriesOf(match).filter((entry) => entry.type === 'timeout' && entry.team === team);

export const timeoutsLeft = (match: Match, team: Team) =>
    Math.max(0, match.game.presetSnapshot.timeoutsPerTeam - timeoutsOf(match, team).length);

/** The team time-out that the present stoppage is for, also once its countdown is over. */
export function currentTimeout(match: Match): { team: Team; endsAt: number } | undefined {
    const { timeouts, presetSnapshot } = match.game;
    const timeout = timeouts?.filter(({ key }) => findEntry(match, key)).pop();
    const entry = timeout && findEntry(match, timeout.key);
    return entry && { team: entry.team, endsAt: timeout.since + presetSnapshot.timeoutSec * SECOND };
}

/** The limits of 2:10 and Clarification 3. National rules differ, so they advise and never refuse. */
export function timeoutAdvice(match: Match, team: Team, now: number): TimeoutAdvice | undefined {
    const { game } = match;
    if (game.presetSnapshot.periods !== 2 || game.presetSnapshot.timeoutsPerTeam > 3) return undefined;
    if (extraHalfOf(game) > 0) return 'inExtraTime';
    const taken = timeoutsOf(match, team);
    if (taken.filter(({ period }) => period === game.period).length >= 2) return 'thirdInHalf';
    const lastFiveMs = periodEndMs(game, 2) - 5 * MINUTE;
    const inLastFive = (gameTimeMs: number) => gameTimeMs >= lastFiveMs;
    if (inLastFive(currentSecondMs(game, now)) && taken.some(({ gameTimeMs }) => inLastFive(gameTimeMs))) return 'secondInLastFive';
    return undefined;
}
