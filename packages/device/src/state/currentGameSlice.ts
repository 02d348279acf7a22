import type { Moment } from '@handball/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * The game that this device runs, or ran last. `now` is the time of its latest action or milestone:
 * everything but the ticking digits is the same from then until the next one.
 */
export const currentGameSlice = createSlice({
    name: 'currentGame',
    initialState: null as Moment | null,
    reducers: {
        currentGameSet: (_, { payload }: PayloadAction<Moment | null>) => payload,
        milestoneReached(state, { payload }: PayloadAction<number>) {
            if (state) state.now = payload;
        },
    },
});

export const { currentGameSet, milestoneReached } = currentGameSlice.actions;
