import { currentSecondMs } from './clock';
import { HIGHEST_SHIRT, type Game, type Who } from './records';
import { SECOND } from './time';

export const MARK_HOLDS_MS = 30 * SECOND;

/** The clock at the moment "+2 min" was tapped: the punishment dates from then, not from when its number is typed. */
export interface PadMark {
    gameTimeMs: number;
    clockJumps: number;
    clockUpdatedAt: number;
}

export const markSecond = (game: Game, now: number): PadMark => ({
    gameTimeMs: currentSecondMs(game, now),
    clockJumps: game.clockJumps,
    clockUpdatedAt: game.clockUpdatedAt,
});

/** The marked second, or the current one after 30 s of play, a correction or a change of period. */
export function padSecondMs(game: Game, mark: PadMark | undefined, now: number): number {
    const current = currentSecondMs(game, now);
    if (!mark || mark.clockJumps !== game.clockJumps || current - mark.gameTimeMs >= MARK_HOLDS_MS) return current;
    return Math.min(mark.gameTimeMs, current);
}

/** The shirt after one more digit. A leading 0 adds nothing, and a digit that would pass 99 is ignored. */
export function shirtAfterDigit(who: Who | undefined, digit: number): number | undefined {
    const typed = typeof who === 'number' ? who : 0;
    const next = typed * 10 + digit;
    return (next > HIGHEST_SHIRT ? typed : next) || undefined;
}

export const shirtAfterErase = (who: Who | undefined) => (typeof who === 'number' && Math.floor(who / 10)) || undefined;
