import type { TypedSetup } from '@handball/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the referee has changed on New game. It outlives the screen, so that going back loses nothing. */
export const setupFormSlice = createSlice({
    name: 'setupForm',
    initialState: {} as Partial<TypedSetup>,
    reducers: {
        setupTyped: (state, { payload }: PayloadAction<Partial<TypedSetup>>) => ({ ...state, ...payload }),
        setupUsed: () => ({}),
    },
});

export const { setupTyped, setupUsed } = setupFormSlice.actions;
