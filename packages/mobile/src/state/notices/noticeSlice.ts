import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const NOTICE_MS = 8000;

/** The app's one passing message. It is an object so that the same text, shown again, starts its time afresh. */
export const noticeSlice = createSlice({
    name: 'notice',
    initialState: null as { text: string } | null,
    reducers: {
        noticeShown: (_, { payload }: PayloadAction<string>) => ({ text: payload }),
        noticeEnded: () => null,
    },
});

export const { noticeShown, noticeEnded } = noticeSlice.actions;
