import { createMatch, SENIOR_PRESET } from '@handball/shared';
import { configureStore } from '@reduxjs/toolkit';
import { deviceReducers } from '../../../state/deviceState';
import { act, restoreLiveGame, runMatch } from '../../../state/gameThunks';
import { createGameShelf } from '../../../storage/gameShelf';
import { createVault } from '../../../storage/vault';
import { linkSlice } from '../../linkSlice';
import { createLoopback } from '../../loopback';
import { startPhoneEnd } from '../../phoneEnd';
import { startWatchEnd } from '../../watchEnd';

const SETUP = { homeName: 'Lions', awayName: 'Otters', homeColor: '#ffffff', awayColor: '#000000', presetSnapshot: SENIOR_PRESET };

/** An app without its screens, on storage in memory that outlasts a launch. */
class App {
    disk = new Map();
    diskIsFull = false;
    store;
    games;
    services;
    close = () => {};
    private ids = 0;

    constructor(
        private device,
        private now,
        private startEnd
    ) {}

    async launch() {
        this.close();
        const { disk, device } = this;
        const backend = {
            getItem: async (key) => disk.get(key) ?? null,
            setItem: async (key, text) => (this.diskIsFull ? Promise.reject(new Error('Full')) : void disk.set(key, text)),
            removeItem: async (key) => void disk.delete(key),
            getAllKeys: async () => [...disk.keys()],
            multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
        };
        const vault = createVault(backend, '', () => {});
        this.games = createGameShelf(vault);
        const newId = () => `${device}-${++this.ids}`.padEnd(36, '-');
        this.services = { vault, games: this.games, context: () => ({ now: this.now(), device, newId }) };
        this.store = configureStore({
            reducer: { ...deviceReducers, watchLink: linkSlice.reducer },
            middleware: (defaults) =>
                defaults({ thunk: { extraArgument: this.services }, immutableCheck: false, serializableCheck: false }),
        });
        await this.store.dispatch(restoreLiveGame());
        const stop = this.startEnd(this.store, this.services);
        this.close = () => [stop, vault.close].forEach((end) => end());
    }

    get match() {
        return this.store.getState().currentGame?.match;
    }

    get synced() {
        return this.store.getState().watchLink.synced;
    }

    tap(...actions) {
        for (const action of actions) this.store.dispatch(act(action));
    }

    newGame(changedRules = {}) {
        const match = createMatch(
            { ...SETUP, presetSnapshot: { ...SENIOR_PRESET, ...changedRules } },
            true,
            this.services.context()
        );
        this.store.dispatch(runMatch(match, this.now()));
        return match.game.id;
    }
}

/** A phone and a watch, joined by the loopback. */
export async function createPair({ now = () => Date.now(), watchAheadMs = 0, tier = { paid: true } } = {}) {
    const link = createLoopback();
    const phone = new App('phone', now, (store, services) => startPhoneEnd(link.phone, store, services, () => tier.paid));
    const watch = new App(
        'watch',
        () => now() + watchAheadMs,
        (store, services) => startWatchEnd(link.watch, store, services)
    );
    await phone.launch();
    await watch.launch();
    return { link, phone, watch, close: () => [phone, watch].forEach((app) => app.close()) };
}
