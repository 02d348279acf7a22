import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface LinkStatus {
    /** The other device has been heard from. */
    paired: boolean;
    /** The other device has stored, and acknowledged, all that this one has for it. */
    synced: boolean;
    /** On the watch: the phone has said that it is on the free tier. */
    locked: boolean;
}

const initialState: LinkStatus = { paired: false, synced: false, locked: false };

export const linkSlice = createSlice({
    name: 'watchLink',
    initialState,
    reducers: {
        linkStatusChanged: (state, { payload }: PayloadAction<Partial<LinkStatus>>) => void Object.assign(state, payload),
    },
});

export const { linkStatusChanged } = linkSlice.actions;
