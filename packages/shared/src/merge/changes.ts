import type { Game, GameEvent } from '../game/records';
import { mergeEvent, mergeGame } from './versions';

/** What another device knows of one game: any part of its log, with or without the game's own record. */
export interface GameChanges {
    game?: Game;
    events: GameEvent[];
}

/** A game's record with all or part of its log. */
export type GameCopy = Required<GameChanges>;

const byId = (events: GameEvent[]) => new Map(events.map((event) => [event.id, event]));

/** Returns `known` itself when `incoming` adds nothing. */
export function mergeLog(known: GameEvent[], incoming: GameEvent[]): GameEvent[] {
    const versions = byId(known);
    for (const event of incoming) {
        const own = versions.get(event.id);
        versions.set(event.id, own ? mergeEvent(own, event) : event);
    }
    const merged = [...versions.values()];
    return merged.every((event, index) => event === known[index]) ? known : merged;
}

/** What a device holds once it has been given both. */
export const joinCopies = (known: GameCopy | undefined, more: GameCopy): GameCopy =>
    known ? { game: mergeGame(known.game, more.game), events: mergeLog(known.events, more.events) } : more;

/** What a device that holds `known` still lacks of `own`, if anything. */
export function changesSince(known: GameCopy | undefined, { game, events }: GameCopy): GameCopy | undefined {
    if (!known) return { game, events };
    const versions = byId(known.events);
    const lacking = events.filter((event) => {
        const theirs = versions.get(event.id);
        return !theirs || mergeEvent(theirs, event) !== theirs;
    });
    return lacking.length > 0 || mergeGame(known.game, game) !== known.game ? { game, events: lacking } : undefined;
}
