import { deviceReducers, linkSlice, type Services } from '@handball/device';
import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { historySlice } from './games/historySlice';
import { noticeSlice } from './notices/noticeSlice';
import { preferencesSlice } from './settings/preferencesSlice';
import { presetDraftsSlice } from './settings/presetDraftsSlice';
import { setupFormSlice } from './setup/setupFormSlice';
import { reviewsSlice } from './study/reviewsSlice';
import { syncSlice } from './sync/syncSlice';

const reducer = combineReducers({
    ...deviceReducers,
    history: historySlice.reducer,
    notice: noticeSlice.reducer,
    settings: preferencesSlice.reducer,
    reviews: reviewsSlice.reducer,
    presetDrafts: presetDraftsSlice.reducer,
    setupForm: setupFormSlice.reducer,
    sync: syncSlice.reducer,
    watchLink: linkSlice.reducer,
});

export const createPhoneStore = (services: Services) =>
    configureStore({ reducer, middleware: (defaults) => defaults({ thunk: { extraArgument: services } }) });

export type PhoneStore = ReturnType<typeof createPhoneStore>;
export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = PhoneStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
