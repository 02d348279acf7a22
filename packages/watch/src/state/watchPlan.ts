import { platformLink, startWatchEnd, type SessionPlan } from '@handball/device';
import { createWatchStore, type WatchStore } from './store';

export const WATCH_PLAN: SessionPlan<WatchStore> = {
    device: 'watch',
    storagePrefix: 'handball-watch/',
    createStore: createWatchStore,
    start: (store, services) => (platformLink ? startWatchEnd(platformLink, store, services) : () => undefined),
};
