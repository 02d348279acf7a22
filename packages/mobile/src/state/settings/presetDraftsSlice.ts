import type { TypedPreset } from '@handball/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unsaved presets, by the id that their form was opened with. A browser's Back cannot be held up by a question, so they outlive it. */
export const presetDraftsSlice = createSlice({
    name: 'presetDrafts',
    initialState: {} as Partial<Record<string, TypedPreset>>,
    reducers: {
        presetTyped(state, { payload }: PayloadAction<{ id: string; form: TypedPreset }>) {
            state[payload.id] = payload.form;
        },
        presetDraftEnded(state, { payload: id }: PayloadAction<string>) {
            delete state[id];
        },
    },
});

export const { presetTyped, presetDraftEnded } = presetDraftsSlice.actions;
