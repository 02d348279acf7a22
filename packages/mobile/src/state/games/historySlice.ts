import { matchStored, selectLiveMatch } from '@handball/device';
import { listingOf, startOf, type Listing, type Match } from '@handball/shared';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../store';
import { gameDeleted } from './discardGame';

interface HistoryState {
    /** Read when a list first needs it, never at launch. */
    loaded: boolean;
    byId: Record<string, Listing>;
}

const initialState: HistoryState = { loaded: false, byId: {} };

// The live game is shown from its own slice, so a tap costs the same however long the history is.
const isListed = (match: Match, before?: Match) => match.game.status === 'finished' || !before;

export const historySlice = createSlice({
    name: 'history',
    initialState,
    reducers: {
        historyRead(state, { payload }: PayloadAction<Listing[]>) {
            // What was stored while the list was being read is the newer.
            return {
                loaded: true,
                byId: { ...Object.fromEntries(payload.map((listing) => [listing.game.id, listing])), ...state.byId },
            };
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(matchStored, (state, { payload: { match, before } }) => {
                if (isListed(match, before)) state.byId[match.game.id] = listingOf(match);
            })
            .addCase(gameDeleted, (state, { payload: { id } }) => {
                delete state.byId[id];
            }),
});

export const loadHistory =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { games }) => {
        if (!getState().history.loaded) dispatch(historySlice.actions.historyRead(await games.list()));
    };

/** Every stored game but the live one, newest first. */
export const selectPastGames = createSelector(
    [(state: RootState) => state.history.byId, (state: RootState) => selectLiveMatch(state)?.game.id],
    (byId, liveId) =>
        Object.values(byId)
            .filter(({ game }) => game.id !== liveId)
            .map((listing) => ({ listing, at: startOf(listing.game).getTime() }))
            .sort((a, b) => b.at - a.at || b.listing.game.createdAt.localeCompare(a.listing.game.createdAt))
            .map(({ listing }) => listing)
);
