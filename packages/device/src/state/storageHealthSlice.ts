import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageHealth } from '../storage/vault';

const initialState: StorageHealth = { saveFailing: false, damaged: 0, newer: 0 };

export const storageHealthSlice = createSlice({
    name: 'storageHealth',
    initialState,
    reducers: {
        storageHealthChanged: (state, { payload }: PayloadAction<Partial<StorageHealth>>) => ({ ...state, ...payload }),
    },
});

export const { storageHealthChanged } = storageHealthSlice.actions;
