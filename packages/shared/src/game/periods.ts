import type { Game } from './records';
import { MINUTE, SECOND } from './time';

const EXTRA_HALF_MS = 5 * MINUTE;

/** Playing time is continuous, so each period ends where the next begins. Period 0 ends at 0:00. */
export function periodEndMs(game: Game, period = game.period): number {
    const { periods, halfLengthSec } = game.presetSnapshot;
    return Math.min(period, periods) * halfLengthSec * SECOND + Math.max(0, period - periods) * EXTRA_HALF_MS;
}

export const periodStartMs = (game: Game, period = game.period) => periodEndMs(game, period - 1);

export const lastPeriod = (game: Game) => game.presetSnapshot.periods + 2 * game.extraTimes;

/** 1 to 4 in extra time; 0 or less in normal time. */
export const extraHalfOf = (game: Game, period = game.period) => period - game.presetSnapshot.periods;

export const extraTimesBegun = (game: Game) => Math.max(0, Math.ceil(extraHalfOf(game) / 2));

/** The period that holds a playing time. A boundary belongs to two: `preferred` if it is one of them, else the earlier. */
export function periodAt(game: Game, gameTimeMs: number, preferred: number): number {
    if (gameTimeMs >= periodStartMs(game, preferred) && gameTimeMs <= periodEndMs(game, preferred)) return preferred;
    let period = 1;
    while (gameTimeMs > periodEndMs(game, period)) period++;
    return period;
}

/** The break after the game's present period (2:1, 2:2). */
export function breakLengthMs(game: Game): number {
    const nextExtraHalf = extraHalfOf(game, game.period + 1);
    if (nextExtraHalf <= 0) return 10 * MINUTE;
    return nextExtraHalf % 2 === 1 ? 5 * MINUTE : MINUTE;
}

/** What the hall's clock shows at a playing time in, or after, the present period. */
export function displayedMs(game: Game, gameTimeMs: number): number {
    if (!game.periodsFromZero) return gameTimeMs;
    const inNextPeriod = gameTimeMs > periodEndMs(game) && game.period < lastPeriod(game);
    return gameTimeMs - periodStartMs(game, inNextPeriod ? periodAt(game, gameTimeMs, game.period) : game.period);
}

export const fromDisplayedMs = (game: Game, shownMs: number) => shownMs + (game.periodsFromZero ? periodStartMs(game) : 0);
