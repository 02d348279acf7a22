import { act, openSession } from '@handball/device';
import { addGoal, SENIOR_PRESET, startClock } from '@handball/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { beginGame, endLiveGame } from '../../../games/lifecycleThunks';
import { PHONE_PLAN } from '../../../phonePlan';
import { changeSettings } from '../../../settings/preferencesSlice';
import { startSync } from '../../startSync';
import { syncRequested } from '../../syncSlice';

export const RECEIPT = 'local-11111111-1111-1111-1111-111111111111';
export const OTHER_RECEIPT = 'local-22222222-2222-2222-2222-222222222222';
const SETUP = { homeName: 'Lions', awayName: 'Otters', homeColor: '#ffffff', awayColor: '#000000', presetSnapshot: SENIOR_PRESET };

export const wait = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** The phone app without its screens. `calls` holds each request that it has made. */
export class TestPhone {
    calls = [];
    /** Replaces calls of the server for this phone alone. */
    overrides = {};

    constructor(name, server) {
        this.prefix = `${name}/`;
        const logged =
            (call) =>
            (...args) => {
                this.calls.push({ call, args });
                return (this.overrides[call] ?? server[call])(...args);
            };
        this.api = Object.fromEntries(['requestToken', 'push', 'pull', 'erase'].map((call) => [call, logged(call)]));
    }

    /** Ends the app without warning, if it runs, and starts it. */
    async launch() {
        this.session?.close();
        const start = (store, services) => startSync(store, (this.services = services), this.api);
        this.session = openSession({ ...PHONE_PLAN, storagePrefix: this.prefix, start });
        await this.session.ready;
        await wait();
    }

    get state() {
        return this.session.store.getState();
    }

    get pushed() {
        return this.calls.flatMap(({ call, args }) => (call === 'push' ? args[1] : []));
    }

    async run(thunk) {
        const result = await this.session.store.dispatch(thunk);
        await wait();
        return result;
    }

    set = (change) => this.run(changeSettings(change));
    turnOn = (receipt = RECEIPT) => this.set({ isPaid: true, purchaseReceiptId: receipt, syncEnabled: true });
    sync = () => this.run(syncRequested());
    goal = () => this.run(act(addGoal('home')));
    finish = () => this.run(endLiveGame());
    load = (id) => this.services.games.load(id);
    homeGoals = async (id) => (await this.load(id))?.game.homeGoals;

    async throwOff(goals = 0) {
        const id = await this.run(beginGame(SETUP));
        await this.run(act(startClock));
        for (let scored = 0; scored < goals; scored++) this.session.store.dispatch(act(addGoal('home')));
        return id;
    }

    async play(goals = 0) {
        const id = await this.throwOff(goals);
        await this.finish();
        return id;
    }

    async keysUnder(folder) {
        return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.prefix + folder));
    }
}
