import type { Context, Moment } from '@handball/shared';
import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { GameShelf } from '../storage/gameShelf';
import type { StorageHealth, Vault } from '../storage/vault';
import { currentGameSlice } from './currentGameSlice';
import { storageHealthSlice } from './storageHealthSlice';

/** The slices that both apps' stores hold. */
export const deviceReducers = { currentGame: currentGameSlice.reducer, storageHealth: storageHealthSlice.reducer };

export interface DeviceState {
    currentGame: Moment | null;
    storageHealth: StorageHealth;
}

/** The thunks' way to the world. */
export interface Services {
    vault: Vault;
    games: GameShelf;
    /** The time, and a source of ids, for one action. Take it before reading the state: reading the time can change the game. */
    context(): Context;
}

export type DeviceDispatch = ThunkDispatch<DeviceState, Services, UnknownAction>;
export type DeviceThunk<Result = void> = ThunkAction<Result, DeviceState, Services, UnknownAction>;

export interface DeviceStore {
    getState(): DeviceState;
    dispatch: DeviceDispatch;
    subscribe(listener: () => void): () => void;
}

/** The unfinished game that this device runs. There is at most one. */
export const selectLiveMatch = ({ currentGame }: DeviceState) =>
    currentGame && currentGame.match.game.status !== 'finished' ? currentGame.match : undefined;
