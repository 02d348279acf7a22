import { deviceReducers, linkSlice, type Services } from '@handball/device';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

const reducer = combineReducers({ ...deviceReducers, watchLink: linkSlice.reducer });

export const createWatchStore = (services: Services) =>
    configureStore({ reducer, middleware: (defaults) => defaults({ thunk: { extraArgument: services } }) });

export type WatchStore = ReturnType<typeof createWatchStore>;

export const useWatchDispatch = useDispatch.withTypes<WatchStore['dispatch']>();
export const useWatchSelector = useSelector.withTypes<ReturnType<typeof reducer>>();
