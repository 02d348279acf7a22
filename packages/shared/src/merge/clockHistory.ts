import { byOrderOfEntry, hadSeen, isEntry, orderOf } from '../game/log';
import { periodEndMs } from '../game/periods';
import type { Game, GameEvent, Match } from '../game/records';
import { floorToSecond } from '../game/time';

// An anchor is a logged start, stop or correction: it says what a clock showed at a wall time, and whether it ran on.

const runsOn = ({ type }: GameEvent) => type === 'clockStart' || type === 'periodStart';

/** Both devices' anchors, latest first. */
export const anchorsOf = ({ events }: Match) =>
    events.filter((event) => !event.deleted && !isEntry(event)).sort((a, b) => byOrderOfEntry(b, a));

/** The anchor that a device's clock stood on when it made an event. Absent before the throw-off. */
export const anchorUnder = (event: GameEvent, anchors: GameEvent[]) =>
    anchors.find((anchor) => hadSeen(event, anchor) && (isEntry(event) || orderOf(anchor) < orderOf(event)));

/** The second that a clock set by `anchor` showed at a wall time. */
export function secondShown(game: Game, anchor: GameEvent | undefined, wallTime: number): number {
    if (!anchor) return 0;
    const endMs = periodEndMs(game, anchor.period);
    if (anchor.type === 'periodEnd') return endMs;
    return floorToSecond(Math.min(endMs, anchor.gameTimeMs + (runsOn(anchor) ? Math.max(0, wallTime - anchor.createdAt) : 0)));
}

// Not always the latest: some clock actions, such as "Stopped by mistake", log no anchor of their own.
function explains(anchor: GameEvent, game: Game): boolean {
    if (anchor.period !== game.period) return false;
    if (game.clockRunningSince !== undefined)
        return runsOn(anchor) && anchor.createdAt - anchor.gameTimeMs === game.clockRunningSince - game.clockElapsedMs;
    return !runsOn(anchor) && (anchor.type === 'periodEnd' ? periodEndMs(game) : anchor.gameTimeMs) === game.clockElapsedMs;
}

/** The anchors that led to the game's present clock, latest first. The others belong to a clock that lost. */
export function winningAnchors(game: Game, anchors: GameEvent[]): GameEvent[] {
    const history: GameEvent[] = [];
    for (let anchor = anchors.find((one) => explains(one, game)); anchor; anchor = anchorUnder(anchor, anchors))
        history.push(anchor);
    return history;
}
