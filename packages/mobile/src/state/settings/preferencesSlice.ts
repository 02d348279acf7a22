import { DEFAULT_SETTINGS, settingsSchema, versionedFormat, withSettingsChanged, type Settings } from '@handball/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../store';

const KEY = 'settings';
const settingsFormat = versionedFormat(1, settingsSchema);

export const preferencesSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: { settingsSet: (_, { payload }: PayloadAction<Settings>) => payload },
});

const { settingsSet } = preferencesSlice.actions;

export const restoreSettings =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _, { vault }) => {
        const settings = await vault.read(KEY, settingsFormat.decode);
        if (settings) dispatch(settingsSet(settings));
    };

/** Stores settings as they are, stamps included. Resolves to whether they are stored yet. */
export const storeSettings =
    (settings: Settings): AppThunk<Promise<boolean>> =>
    (dispatch, _, { vault }) => {
        const stored = vault.write(KEY, settingsFormat, settings);
        dispatch(settingsSet(settings));
        return stored;
    };

export const changeSettings =
    (change: Partial<Settings>): AppThunk =>
    (dispatch, getState, { context }) => {
        const { now } = context();
        void dispatch(storeSettings(withSettingsChanged(getState().settings, change, now)));
    };
