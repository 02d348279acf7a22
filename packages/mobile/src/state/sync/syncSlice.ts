import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncReport {
    phase: 'syncing' | 'synced' | 'unreachable' | 'notStored' | 'paused';
    /** Why the server would not take each change that is set aside. */
    rejections: string[];
    /** The cloud holds something that this version cannot read. */
    needsUpdate: boolean;
    /** How many games another device deleted while they were being played here. */
    keptGames: number;
}

const NOTHING_YET: SyncReport = { phase: 'syncing', rejections: [], needsUpdate: false, keptGames: 0 };

/** What Settings shows of sync, and what it asks of it. `startSync` answers. */
export const syncSlice = createSlice({
    name: 'sync',
    initialState: { ...NOTHING_YET, requests: 0, erasing: false },
    reducers: {
        syncReported: (state, { payload }: PayloadAction<Partial<SyncReport>>) => ({ ...state, ...payload }),
        syncBegunAnew: (state) => ({ ...state, ...NOTHING_YET }),
        syncRequested: (state) => ({ ...state, phase: 'syncing' as const, requests: state.requests + 1 }),
        eraseRequested: (state) => ({ ...state, erasing: true }),
        eraseEnded: (state) => ({ ...state, erasing: false }),
    },
});

export const { syncReported, syncBegunAnew, syncRequested, eraseRequested, eraseEnded } = syncSlice.actions;
