import { keyOf } from '../game/log';
import type { GameEvent, Match } from '../game/records';
import { withScoreCounted } from '../game/score';
import { groupsOf } from '../groups';
import { mergeLog, type GameChanges } from './changes';
import { sameContent } from './content';
import { retimedLog } from './retime';
import { mergeGame } from './versions';

/** Two devices that each brought back the same deleted entry gave it two ids. One of them goes again. */
function surplusCopies(events: GameEvent[]): GameEvent[] {
    const restored = events.filter(({ firstId, deleted }) => firstId !== undefined && !deleted);
    return groupsOf(restored, keyOf)
        .flatMap((copies) => copies.sort((a, b) => (a.id < b.id ? -1 : 1)).slice(1))
        .map((copy) => ({ ...copy, deleted: true, updatedAt: copy.updatedAt + 1 }));
}

/** Takes another device's changes in. Returns `local` itself when they add nothing, and nothing for a log without its game. */
export function mergeMatch(local: Match | undefined, incoming: GameChanges, now: number): Match | undefined {
    const own = local ?? (incoming.game && { game: incoming.game, events: [], undoSteps: [], acknowledged: [] });
    if (!own) return undefined;
    const game = incoming.game?.id === own.game.id ? mergeGame(own.game, incoming.game) : own.game;
    const arrived = incoming.events.filter(({ gameId }) => gameId === game.id);
    const joined = mergeLog(own.events, arrived);
    let events = mergeLog(joined, surplusCopies(joined));
    // Entries that came without their game's record may be ahead of this device's clock only because it is out of date.
    if (incoming.game) events = mergeLog(events, retimedLog({ ...own, game, events }, now));
    const merged = withScoreCounted({ ...own, game, events });
    return local && merged.events === local.events && sameContent(merged.game, local.game) ? local : merged;
}
