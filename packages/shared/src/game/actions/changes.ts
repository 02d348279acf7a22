import { currentSecondMs } from '../clock';
import { entriesOf, isEntry, isPunishment, latestFromOtherDevice, reductionStartOf } from '../log';
import type { Clock, Game, GameEvent, Match } from '../records';
import type { Refusal, Turn } from './action';

/** Deleted entries count too. It keeps a stored game well under the 2 MB that Android reads as one value. */
export const MAX_ENTRIES = 5000;

export const refusalIfLogFull = ({ events }: Match): Refusal | undefined =>
    events.length >= MAX_ENTRIES && events.filter(isEntry).length >= MAX_ENTRIES
        ? { code: 'logFull', limit: MAX_ENTRIES }
        : undefined;

/** Logs an event, by default at the second on the display. */
export function withEvent(match: Match, turn: Turn, facts: Pick<GameEvent, 'type'> & Partial<GameEvent>): Match {
    const event: GameEvent = {
        id: facts.id ?? turn.newId(),
        gameId: match.game.id,
        period: match.game.period,
        gameTimeMs: currentSecondMs(match.game, turn.now),
        createdAt: turn.now,
        updatedAt: turn.stamp,
        order: turn.stamp === turn.now ? undefined : turn.stamp,
        deviceOrigin: turn.device,
        sawUpTo: latestFromOtherDevice(match, turn.device),
        deleted: false,
        ...facts,
    };
    return { ...match, events: [...match.events, event] };
}

/** Changes events by id. */
export function withChanges(match: Match, turn: Turn, changes: ReadonlyMap<string, Partial<GameEvent>>): Match {
    if (changes.size === 0) return match;
    const change = (event: GameEvent) =>
        changes.has(event.id) ? { ...event, ...changes.get(event.id), updatedAt: turn.stamp } : event;
    return { ...match, events: match.events.map(change) };
}

export const withSameChange = (match: Match, turn: Turn, events: GameEvent[], change: Partial<GameEvent>) =>
    withChanges(match, turn, new Map(events.map(({ id }) => [id, change])));

export const withChange = (match: Match, turn: Turn, event: GameEvent | undefined, change: Partial<GameEvent>) =>
    withSameChange(match, turn, event ? [event] : [], change);

export const withClock = (match: Match, turn: Turn, change: Partial<Clock>): Match => ({
    ...match,
    game: { ...match.game, ...change, clockUpdatedAt: turn.stamp },
});

const NO_STOPPAGE = { clockStoppedAt: undefined, timeouts: undefined, interruptedAtMs: undefined };

export const runningFrom = (clockElapsedMs: number, since: number): Partial<Clock> => ({
    ...NO_STOPPAGE,
    status: 'running',
    clockElapsedMs,
    clockRunningSince: since,
});

export const standingAt = (clockElapsedMs: number, status: Clock['status'], since: number): Partial<Clock> => ({
    ...NO_STOPPAGE,
    status,
    clockElapsedMs,
    clockRunningSince: undefined,
    clockStoppedAt: since,
});

/** Sets the clock and logs its new anchor, to the millisecond, so that the log can retrace playing time. */
export function withAnchor(match: Match, turn: Turn, change: Partial<Clock>, event: Pick<GameEvent, 'type'> & Partial<GameEvent>) {
    const moved = withClock(match, turn, change);
    return withEvent(moved, turn, { gameTimeMs: moved.game.clockElapsedMs, ...event });
}

export const oneMoreJump = ({ game }: Match) => ({ clockJumps: game.clockJumps + 1 });

/** No entry and no reduction may start after the clock, or a remainder would exceed its length. */
export function pulledBackToClock(entry: GameEvent, game: Game, now: number): Partial<GameEvent> | undefined {
    const second = currentSecondMs(game, now);
    const startMs = reductionStartOf(entry);
    if (entry.gameTimeMs <= second && startMs <= second && entry.period <= game.period) return undefined;
    const gameTimeMs = Math.min(entry.gameTimeMs, second);
    const startOffsetMs = Math.min(startMs, second) - gameTimeMs || undefined;
    return { gameTimeMs, startOffsetMs, period: Math.min(entry.period, game.period) };
}

export function withNothingAhead(match: Match, turn: Turn): Match {
    const changes = new Map<string, Partial<GameEvent>>();
    for (const entry of entriesOf(match)) {
        const change = pulledBackToClock(entry, match.game, turn.now);
        if (change) changes.set(entry.id, change);
    }
    return withChanges(match, turn, changes);
}

/** Whatever stands in the log before the throw-off came before it, also once a mistaken Start is taken back (16:11). */
export function withThrowOffMarked(match: Match, turn: Turn): Match {
    if (match.game.status !== 'draft' || match.game.clockElapsedMs > 0) return match;
    const unmarked = entriesOf(match).filter((entry) => isPunishment(entry) && !entry.beforeThrowOff);
    return withSameChange(match, turn, unmarked, { beforeThrowOff: true });
}
