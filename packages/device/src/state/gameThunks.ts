import { followDeviceClock, perform, unseenStepBackMs, type Action, type Match, type Refusal } from '@handball/shared';
import { createAction } from '@reduxjs/toolkit';
import { currentGameSet } from './currentGameSlice';
import type { DeviceThunk } from './deviceState';

/** Follows every write of a game, for whatever keeps a list or a copy of them. Only the current game has a `before`. */
export const matchStored = createAction<{ match: Match; before?: Match }>('games/matchStored');

/** Writes a game and makes it the one that this device runs. The write starts before anything is drawn. */
export const runMatch =
    (match: Match, now: number): DeviceThunk =>
    (dispatch, getState, { games }) => {
        const current = getState().currentGame?.match;
        const before = current?.game.id === match.game.id ? current : undefined;
        // The mark goes first: one that points at nothing is harmless, and a game without one would not open at launch.
        if (!before) void games.markLive(match.game.id);
        void games.save(match);
        dispatch(currentGameSet({ match, now }));
        dispatch(matchStored({ match, before }));
    };

/** Does one thing to the current game, or says why not. */
export const act =
    (action: Action): DeviceThunk<Refusal | undefined> =>
    (dispatch, getState, services) => {
        const context = services.context();
        const current = getState().currentGame;
        if (!current) return { code: 'notNow' };
        const { match, refusal } = perform(current.match, action, context);
        if (match) dispatch(runMatch(match, context.now));
        return refusal;
    };

/** Asks a rule about the current game at this very moment. */
export const readNow =
    <T>(read: (match: Match, now: number) => T): DeviceThunk<T | undefined> =>
    (_, getState, services) => {
        const { now } = services.context();
        const current = getState().currentGame;
        return current ? read(current.match, now) : undefined;
    };

export const restoreLiveGame =
    (): DeviceThunk<Promise<void>> =>
    async (dispatch, _, { games, context }) => {
        const match = await games.loadLive();
        if (!match) return;
        const { now } = context();
        dispatch(currentGameSet({ match, now }));
        // Had the device's clock been set back while the app was closed, the game would stand until it caught up.
        const stepMs = unseenStepBackMs(match, now);
        if (stepMs > 0) dispatch(act(followDeviceClock(stepMs)));
    };
