import type { Game, GameEvent, Match } from '../game/records';
import { withScoreCounted } from '../game/score';
import { sameContent } from './content';
import { mergeEvent, mergeGame } from './versions';

/** What another device knows of one game: any part of its log, with or without the game's own record. */
export interface GameChanges {
    game?: Game;
    events: GameEvent[];
}

/** Returns `known` itself when `incoming` adds nothing. */
function mergeLog(known: GameEvent[], incoming: GameEvent[]): GameEvent[] {
    const byId = new Map(known.map((event) => [event.id, event]));
    for (const event of incoming) {
        const own = byId.get(event.id);
        byId.set(event.id, own ? mergeEvent(own, event) : event);
    }
    const merged = [...byId.values()];
    return merged.every((event, index) => event === known[index]) ? known : merged;
}

/** Takes another device's changes in. Returns `local` itself when they add nothing, and nothing for a log without its game. */
export function mergeMatch(local: Match | undefined, incoming: GameChanges, _now: number): Match | undefined {
    const own = local ?? (incoming.game && { game: incoming.game, events: [], undoSteps: [], acknowledged: [] });
    if (!own) return undefined;
    const game = incoming.game?.id === own.game.id ? mergeGame(own.game, incoming.game) : own.game;
    const events = mergeLog(
        own.events,
        incoming.events.filter(({ gameId }) => gameId === game.id)
    );
    const merged = withScoreCounted({ ...own, game, events });
    return local && merged.events === local.events && sameContent(merged.game, local.game) ? local : merged;
}
