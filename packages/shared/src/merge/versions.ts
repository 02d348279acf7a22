import { clockSchema, type Clock, type Game, type GameEvent } from '../game/records';
import { compareContent, sameContent } from './content';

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

const displayOf = ({ periodsFromZero, displayChosenAt }: Game) => ({ periodsFromZero, displayChosenAt });

const MERGED_APART = Object.fromEntries([...CLOCK_FIELDS, 'periodsFromZero', 'displayChosenAt'].map((field) => [field, undefined]));

// The goals are recounted after a merge, so they must not decide a tie between the other fields.
const detailsOf = (game: Game) => [{ ...game, ...MERGED_APART, homeGoals: 0, awayGoals: 0 }, game.homeGoals, game.awayGoals];

/** Two versions of one game: the clock from the latest clock action, the display from its latest choice, the rest by `updatedAt`. */
export function mergeGame(a: Game, b: Game): Game {
    const latest = (stamp: 'clockUpdatedAt' | 'displayChosenAt' | 'updatedAt', partOf: (game: Game) => unknown) =>
        ((a[stamp] ?? 0) - (b[stamp] ?? 0) || compareContent(partOf(a), partOf(b))) >= 0 ? a : b;
    const clock = latest('clockUpdatedAt', clockOf);
    const display = latest('displayChosenAt', displayOf);
    const details = latest('updatedAt', detailsOf);
    const isWhole = clock === details && sameContent(displayOf(display), displayOf(details));
    return isWhole ? details : { ...details, ...clockOf(clock), ...displayOf(display) };
}
