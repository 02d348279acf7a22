import { phaseOf, wasAbandoned } from '../game/clock';
import { extraHalfOf } from '../game/periods';
import type { Game, Team, Who } from '../game/records';
import type { Score } from '../game/score';
import { formatClock, SECOND } from '../game/time';

export const SIDE_LABELS: Record<Team, string> = { home: 'Home', away: 'Away' };

export const teamName = (game: Game, team: Team) => (team === 'home' ? game.homeName : game.awayName);
export const teamColor = (game: Game, team: Team) => (team === 'home' ? game.homeColor : game.awayColor);
export const whoLabel = (who: Who) => (who === 'official' ? 'Official' : `#${who}`);
export const personLabel = (game: Game, { team, who }: { team: Team; who: Who }) => `${teamName(game, team)} ${whoLabel(who)}`;

const GLANCE_LENGTH = 16;
const isGlanceable = (game: Game, team: Team) => teamName(game, team).length <= GLANCE_LENGTH;

/** For a line that may be cut short: two long names can begin alike, so the side comes first. */
export const leadingTeamLabel = (game: Game, team: Team) =>
    (isGlanceable(game, team) ? '' : `${SIDE_LABELS[team]} · `) + teamName(game, team);

/** For a message that has to fit whole: the side stands in for a long name. */
export const briefTeamLabel = (game: Game, team: Team) => (isGlanceable(game, team) ? teamName(game, team) : SIDE_LABELS[team]);
export const briefPersonLabel = (game: Game, { team, who }: { team: Team; who: Who }) =>
    `${briefTeamLabel(game, team)} ${whoLabel(who)}`;

export const scoreLabel = ({ home, away }: Score) => `${home} : ${away}`;
export const ordinal = (n: number) => `${n}${['st', 'nd', 'rd'][n - 1] ?? 'th'}`;
export const countOf = (n: number, noun: string) => `${n} ${noun}${n === 1 ? '' : 's'}`;

/** "2 min", or "4 min" for a doubled reduction, in this game's rules. */
export function suspensionLabel(game: Game, lengths = 1): string {
    const seconds = game.presetSnapshot.suspensionSec * lengths;
    return seconds % 60 === 0 ? `${seconds / 60} min` : formatClock(seconds * SECOND);
}

export function periodLabel(game: Game, period = game.period): string {
    const extraHalf = extraHalfOf(game, period);
    if (extraHalf > 0) return `Extra time${extraHalf > 2 ? ' 2' : ''}, ${ordinal(2 - (extraHalf % 2))} half`;
    return game.presetSnapshot.periods === 2 ? `${ordinal(period)} half` : `Period ${period}`;
}

function breakLabel(game: Game): string {
    const nextExtraHalf = extraHalfOf(game, game.period + 1);
    if (nextExtraHalf > 0) return nextExtraHalf % 2 === 1 ? 'Before extra time' : 'Extra time break';
    return game.period === game.presetSnapshot.periods / 2 ? 'Half time' : 'Break';
}

/** Where the game stands: its period, or the break that it is in. */
export function stageLabel(game: Game, now: number): string {
    const phase = phaseOf(game, now);
    if (phase === 'break') return breakLabel(game);
    return phase === 'fullTime' ? 'Full time' : periodLabel(game);
}

/** What a stored game's score stands for. */
export function endingLabel(game: Game): string {
    if (game.status !== 'finished') return 'Not finished';
    return wasAbandoned(game) ? `Abandoned at ${formatClock(game.clockElapsedMs)}` : 'Final score';
}
