import { pulledBackToClock } from '../game/actions/changes';
import { hadSeen, isEntry, orderOf } from '../game/log';
import { MARK_HOLDS_MS } from '../game/padMark';
import { periodAt } from '../game/periods';
import type { Game, GameEvent, Match } from '../game/records';
import { floorToSecond } from '../game/time';
import { anchorsOf, anchorUnder, secondShown, winningAnchors } from './clockHistory';

type Change = Partial<GameEvent> | undefined;

/** When the whistle went: a punishment dates from the opening of the pad. Absent when the time was set by hand. */
function wallTimeOf(game: Game, entry: GameEvent, madeOn: GameEvent | undefined): number | undefined {
    if (entry.retimed) return entry.retimed.toMs === entry.gameTimeMs ? entry.retimed.wallTime : undefined;
    const lagMs = secondShown(game, madeOn, entry.createdAt) - entry.gameTimeMs;
    return lagMs >= 0 && lagMs < MARK_HOLDS_MS ? Math.max(0, entry.createdAt - lagMs) : undefined;
}

function movedToWinningClock(game: Game, entry: GameEvent, anchors: GameEvent[], winners: GameEvent[]): Change {
    const [latest] = winners;
    // The device whose clock won has already put right whatever it knew of.
    if (!latest || (hadSeen(latest, entry) && !entry.retimed)) return undefined;
    const madeOn = anchorUnder(entry, anchors);
    const wallTime = wallTimeOf(game, entry, madeOn);
    if (wallTime === undefined) return undefined;

    // What one device had seen of the other orders them for certain; only the rest goes by their clocks, which may disagree.
    const inForce = winners.find((anchor) => hadSeen(entry, anchor) || (!hadSeen(anchor, entry) && anchor.createdAt <= wallTime));
    const shownMs = inForce === madeOn && !entry.retimed ? entry.gameTimeMs : secondShown(game, inForce, wallTime);
    // A clock that was set back afterwards takes the entry with it.
    const later = winners.slice(0, inForce && winners.indexOf(inForce)).filter((anchor) => !hadSeen(anchor, entry));
    const toMs = Math.min(shownMs, ...later.map((anchor) => floorToSecond(anchor.gameTimeMs)));
    const period = periodAt(game, toMs, inForce?.period ?? 1);
    if (toMs === entry.gameTimeMs && period === entry.period) return undefined;
    const beforeThrowOff = inForce ? undefined : entry.beforeThrowOff;
    return { gameTimeMs: toMs, period, startOffsetMs: undefined, beforeThrowOff, retimed: { wallTime, toMs } };
}

// A step of one makes the same new version on every device, and lets a referee's later edit win over it.
const revised = (entry: GameEvent, change: Change) => (change ? { ...entry, ...change, updatedAt: entry.updatedAt + 1 } : entry);

/** Puts the entries that were made on a clock that lost on the merged one, and leaves none ahead of it. */
export function retimedLog(match: Match, now: number): GameEvent[] {
    const { game, events } = match;
    const anchors = anchorsOf(match);
    const winners = winningAnchors(game, anchors);
    const isShared = events.some(({ deviceOrigin }) => deviceOrigin !== game.deviceOrigin);
    return events.map((event) => {
        // An entry that is newer than the game's record may stand on a clock that has yet to arrive.
        if (event.deleted || !isEntry(event) || orderOf(event) > game.updatedAt) return event;
        const moved = isShared ? revised(event, movedToWinningClock(game, event, anchors, winners)) : event;
        // A device whose own time is behind must not pull in what was right when it was entered.
        return revised(moved, pulledBackToClock(moved, game, Math.max(now, moved.updatedAt)));
    });
}
