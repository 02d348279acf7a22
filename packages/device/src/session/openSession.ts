import { followDeviceClock, type Alert, type Device, type Moment } from '@handball/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { signal } from '../signals/signal';
import type { DeviceStore, Services } from '../state/deviceState';
import { act, restoreLiveGame } from '../state/gameThunks';
import { storageHealthChanged } from '../state/storageHealthSlice';
import { createGameShelf } from '../storage/gameShelf';
import { createVault } from '../storage/vault';
import { startTicker, type Ticker } from '../time/ticker';
import { createWallClock } from '../time/wallClock';

/** What tells one app from the other. */
export interface SessionPlan<Store extends DeviceStore> {
    device: Device;
    /** Begins every storage key, so that two apps in one browser keep apart. */
    storagePrefix: string;
    createStore(services: Services): Store;
    /** Reads what the first screen needs besides the live game. */
    restore?(store: Store): Promise<unknown>;
    /** Starts work that goes on beside the screens, and returns what ends it. */
    start?(store: Store, services: Services): () => void;
    onAlerts?(store: Store, alerts: Alert[], moment: Moment): void;
}

export interface Session<Store> {
    store: Store;
    ticker: Ticker;
    /** Resolves once the live game is read. */
    ready: Promise<void>;
    /** After this the session neither writes nor signals. */
    close(): void;
}

/** One run of an app: its store, storage and clock, joined. */
export function openSession<Store extends DeviceStore>(plan: SessionPlan<Store>): Session<Store> {
    const vault = createVault(AsyncStorage, plan.storagePrefix, (health) => store.dispatch(storageHealthChanged(health)));
    const readClock = createWallClock((byMs) => store.dispatch(act(followDeviceClock(byMs))));
    const services: Services = {
        vault,
        games: createGameShelf(vault),
        context: () => ({ now: readClock(), device: plan.device, newId: randomUUID }),
    };
    const store: Store = plan.createStore(services);
    const ticker = startTicker(store, readClock, (alerts, moment) => {
        signal(alerts);
        plan.onAlerts?.(store, alerts, moment);
    });

    let closed = false;
    let stop: (() => void) | undefined;
    const ready = Promise.all([store.dispatch(restoreLiveGame()), plan.restore?.(store)]).then(() => {
        if (!closed) stop = plan.start?.(store, services);
    });

    function close() {
        closed = true;
        stop?.();
        ticker.stop();
        vault.close();
    }
    return { store, ticker, ready, close };
}
