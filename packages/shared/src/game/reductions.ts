import { currentSecondMs } from './clock';
import { disciplineOf, type Reduction } from './punishments';
import type { Match, Team } from './records';
import { clamp } from './time';

/** The panel: earliest end first. */
export function runningReductions(match: Match, now: number): Reduction[] {
    const second = currentSecondMs(match.game, now);
    return disciplineOf(match).reductions.filter((reduction) => reduction.endGameMs > second);
}

export const remainderMs = ({ startGameMs, endGameMs }: Reduction, secondMs: number) =>
    clamp(endGameMs - secondMs, 0, endGameMs - startGameMs);

export function playersOnCourt(match: Match, team: Team, now: number): number {
    const out = runningReductions(match, now).filter((reduction) => reduction.team === team).length;
    return Math.max(0, match.game.presetSnapshot.playersOnCourt - out);
}
