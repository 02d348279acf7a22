import { act, runMatch, selectLiveMatch } from '@handball/device';
import {
    abandonGame,
    createMatch,
    finishGame,
    freeGameTaken,
    mayBeginGame,
    perform,
    reopenGame,
    type GameSetup,
    type Match,
} from '@handball/shared';
import { changeSettings } from '../settings/preferencesSlice';
import { setupUsed } from '../setup/setupFormSlice';
import type { AppThunk } from '../store';

/** Returns the id of the game to show: the new one, or the one that is already live. With the free games used up there is none. */
export const beginGame =
    (setup: GameSetup): AppThunk<string | undefined> =>
    (dispatch, getState, services) => {
        const context = services.context();
        const live = selectLiveMatch(getState());
        if (live) return live.game.id;
        const { settings } = getState();
        if (!mayBeginGame(settings)) return undefined;
        const match = createMatch(setup, !settings.isPaid, context);
        dispatch(runMatch(match, context.now));
        if (match.game.countsTowardFree) dispatch(changeSettings(freeGameTaken(settings, match.game.id)));
        dispatch(setupUsed());
        return match.game.id;
    };

/** Finishes the live game if it was played out, and abandons it otherwise. */
export const endLiveGame = (): AppThunk => (dispatch) => {
    const unfinished = dispatch(act(finishGame));
    if (unfinished) dispatch(act(abandonGame));
};

/** Makes a stored game the live one, reopening it if it was finished. Returns whether that was possible. */
export const takeUpGame =
    (stored: Match): AppThunk<boolean> =>
    (dispatch, getState, services) => {
        const context = services.context();
        const match = stored.game.status === 'finished' ? perform(stored, reopenGame, context).match : stored;
        if (!match || selectLiveMatch(getState())) return false;
        dispatch(runMatch(match, context.now));
        return true;
    };

export const loadMatch =
    (id: string): AppThunk<Promise<Match | undefined>> =>
    (_dispatch, _getState, { games }) =>
        games.load(id);
