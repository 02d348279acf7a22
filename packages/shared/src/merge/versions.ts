import { clockSchema, type Clock, type Game, type GameEvent } from '../game/records';
import { compareContent } from './content';

// Each merge here picks the greater in a total order, so neither the order nor the repetition of merges matters.

/** The version with the later `updatedAt`; `a` itself when they are the same. */
export const laterOf = <T extends { updatedAt: number }>(a: T, b: T): T =>
    (a.updatedAt - b.updatedAt || compareContent(a, b)) >= 0 ? a : b;

/** Two versions of one event. Deleted beats live, however late the live one was changed. */
export function mergeEvent(a: GameEvent, b: GameEvent): GameEvent {
    if (a.deleted !== b.deleted) return a.deleted ? a : b;
    return laterOf(a, b);
}

const CLOCK_FIELDS = clockSchema.keyof().options;

/** Holds every clock field, the absent ones too, so that spreading it leaves nothing of another clock. */
export const clockOf = (game: Game) => Object.fromEntries(CLOCK_FIELDS.map((field) => [field, game[field]])) as Clock;

const NO_CLOCK = Object.fromEntries(CLOCK_FIELDS.map((field) => [field, undefined]));

// The goals are recounted after a merge, so they must not decide a tie between the other fields.
const detailsOf = (game: Game) => [{ ...game, ...NO_CLOCK, homeGoals: 0, awayGoals: 0 }, game.homeGoals, game.awayGoals];

/** Two versions of one game: the clock from the latest clock action, the rest from the latest change. */
export function mergeGame(a: Game, b: Game): Game {
    const clock = (a.clockUpdatedAt - b.clockUpdatedAt || compareContent(clockOf(a), clockOf(b))) >= 0 ? a : b;
    const details = (a.updatedAt - b.updatedAt || compareContent(detailsOf(a), detailsOf(b))) >= 0 ? a : b;
    return clock === details ? clock : { ...details, ...clockOf(clock) };
}
