import { mergeMatch, type GameChanges, type Match } from '@handball/shared';
import type { GameShelf } from '../storage/gameShelf';
import { currentGameSet } from './currentGameSlice';
import type { DeviceThunk } from './deviceState';
import { matchStored } from './gameThunks';

const lastInLine = new WeakMap<GameShelf, Promise<unknown>>();

/** Two merges that both read a stored game before either wrote it would lose one's changes. */
function inTurn<T>(games: GameShelf, work: () => Promise<T>): Promise<T> {
    const done = (lastInLine.get(games) ?? Promise.resolve()).then(work, work);
    lastInLine.set(games, done);
    return done;
}

/**
 * Merges another device's changes into a game, current or stored, and resolves to whether they are now in storage.
 * It never makes another game the current one.
 */
export const receiveChanges =
    (gameId: string, incoming: GameChanges): DeviceThunk<Promise<boolean>> =>
    (dispatch, getState, { games, context }) => {
        function currentMatch() {
            const match = getState().currentGame?.match;
            return match?.game.id === gameId ? match : undefined;
        }

        // Nothing is awaited between reading the game and replacing it, so no tap can fall in between.
        async function mergeInto(stored?: Match) {
            const { now } = context();
            const current = currentMatch();
            const before = current ?? stored;
            const match = mergeMatch(before, incoming, now);
            if (match?.game.id !== gameId) return false;
            // Also when nothing changed: an earlier write of the same changes may have failed.
            const saved = games.save(match);
            if (match === before) return saved;
            if (current) dispatch(currentGameSet({ match, now }));
            dispatch(matchStored({ match, before: current }));
            return saved;
        }

        return currentMatch() ? mergeInto() : inTurn(games, async () => mergeInto(await games.load(gameId)));
    };
