import { lastPeriod, periodEndMs } from './periods';
import type { Game } from './records';
import { floorToSecond } from './time';

/** `signalled` is a period that has run out but whose end is not confirmed. It is never stored: time alone brings it. */
export type Phase = 'beforeGame' | 'running' | 'stopped' | 'signalled' | 'break' | 'fullTime' | 'finished';

/** Playing time as if the period had no end. */
export const uncappedTimeMs = (game: Game, now: number) =>
    game.clockElapsedMs + (game.clockRunningSince === undefined ? 0 : Math.max(0, now - game.clockRunningSince));

export const playingTimeMs = (game: Game, now: number) => Math.min(uncappedTimeMs(game, now), periodEndMs(game));

/** The second on the display. Entries take it and countdowns use it, so that all digits change together. */
export const currentSecondMs = (game: Game, now: number) => floorToSecond(playingTimeMs(game, now));

export function phaseOf(game: Game, now: number): Phase {
    if (game.status === 'finished') return 'finished';
    if (game.status === 'halftime') return game.period >= lastPeriod(game) ? 'fullTime' : 'break';
    if (uncappedTimeMs(game, now) >= periodEndMs(game)) return 'signalled';
    if (game.status === 'draft') return 'beforeGame';
    return game.status === 'running' ? 'running' : 'stopped';
}

/** True from the creation of a game, or the start of a period, until that period's end is confirmed. */
export const isPeriodOpen = (game: Game) => game.status !== 'halftime' && game.status !== 'finished';

export const wasAbandoned = (game: Game) =>
    game.status === 'finished' &&
    game.finishedFrom !== undefined &&
    (game.period < lastPeriod(game) || game.clockElapsedMs < periodEndMs(game));

export const stoodForMs = (game: Game, now: number) => Math.max(0, now - (game.clockStoppedAt ?? now));
