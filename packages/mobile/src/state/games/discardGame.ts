import { currentGameSet } from '@handball/device';
import { freeGameReturned } from '@handball/shared';
import { createAction } from '@reduxjs/toolkit';
import { changeSettings } from '../settings/preferencesSlice';
import type { AppThunk } from '../store';

/** Follows every deletion of a game, for whatever keeps a list or a copy of them. */
export const gameDeleted = createAction<{ id: string }>('games/gameDeleted');

/** Removes a game for good, and gives its free slot back if it was never played. */
export const discardGame =
    (id: string): AppThunk<Promise<void>> =>
    async (dispatch, getState, { games }) => {
        const { currentGame, settings } = getState();
        const current = currentGame?.match.game.id === id ? currentGame.match : undefined;
        // Only a game that this device counted can give a slot back, so no other has to be read first.
        const match = current ?? (settings.freeGameIds.includes(id) ? await games.load(id) : undefined);
        void games.remove(id);
        if (current) dispatch(currentGameSet(null));
        dispatch(gameDeleted({ id }));
        const change = match && freeGameReturned(getState().settings, match);
        if (change) dispatch(changeSettings(change));
    };
