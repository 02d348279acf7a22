import { receiveChanges } from '@handball/device';
import { encodeVersioned, SENIOR_PRESET } from '@handball/shared';
import { createMemorySync, SyncFailure } from '@handball/shared/src/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { discardGame } from '../../games/discardGame';
import { selectPastGames } from '../../games/historySlice';
import { storeReview } from '../../study/reviewsSlice';
import { eraseCloudCopy } from '../eraseCloudCopy';
import { OTHER_RECEIPT, RECEIPT, TestPhone, wait } from './support/testPhone';

const REVIEW = { questionId: 'q1', easeFactor: 2.5, intervalDays: 1, repetitions: 1, dueAt: '2027-01-10T18:00:00Z', lastGrade: 2 };
const storeItem = AsyncStorage.setItem.getMockImplementation();
const never = () => new Promise(() => {});
const unreachable = () => Promise.reject(new SyncFailure(0, 'No connection'));
let server, a, b, newcomer;

const bothOn = () => Promise.all([a.turnOn(), b.turnOn()]);
const inCloud = async (receipt = RECEIPT) => (await server.pull(await server.requestToken(receipt, 'test'), 0)).records;

/** Serves a phone only the first page, and returns what lifts that. */
function cutAfterFirstPage(phone) {
    phone.overrides.pull = (token, since) => (since === 0 ? server.pull(token, since) : unreachable());
    return () => (phone.overrides = {});
}

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00Z') });
    // The store's development checks warn when a long log makes them slow.
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    AsyncStorage.setItem.mockImplementation(storeItem);
    AppState.addEventListener.mockClear();
    await AsyncStorage.clear();
    server = createMemorySync();
    [a, b, newcomer] = ['a', 'b', 'newcomer'].map((name) => new TestPhone(name, server));
    for (const phone of [a, b, newcomer]) await phone.launch();
});

afterEach(() => {
    for (const phone of [a, b, newcomer]) phone.session.close();
    jest.useRealTimers();
});

describe('turning it on and off', () => {
    test('off, or on without a purchase, makes no request', async () => {
        await a.set({ isPaid: true, purchaseReceiptId: RECEIPT });
        await b.set({ syncEnabled: true, purchaseReceiptId: RECEIPT });
        await a.play(1);
        await a.launch();
        await wait(600);
        expect([...a.calls, ...b.calls]).toEqual([]);
    });

    test('on uploads what exists, also what the outbox never noted', async () => {
        const id = await a.play(3);
        const customPresets = [{ ...SENIOR_PRESET, id: 'own', name: 'Own', builtIn: false }];
        await a.set({ refereeName: 'R. Example', customPresets });
        await a.run(storeReview({ ...REVIEW, updatedAt: 5 }));
        await AsyncStorage.multiRemove(await a.keysUnder('sync/'));
        await a.launch();
        await a.turnOn();
        await b.turnOn();
        expect((await b.load(id)).events).toEqual((await a.load(id)).events);
        expect(b.state.settings).toMatchObject({ refereeName: 'R. Example', customPresets });
        expect(b.state.reviews.byId.q1).toMatchObject(REVIEW);
        expect(await a.keysUnder('sync/outbox')).toEqual([]);
        expect(JSON.stringify(a.pushed)).not.toMatch(/local-|isPaid|syncEnabled|freeGames|appearance/);
    });

    test('off stops a round that is under way', async () => {
        await a.play(1);
        let answer;
        server.switches.delay = () => new Promise((resolve) => (answer = resolve));
        await a.turnOn();
        await a.set({ syncEnabled: false });
        answer();
        await wait(600);
        expect(a.calls.map(({ call }) => call)).toEqual(['requestToken']);
    });

    test('a game deleted while it was off does not come back', async () => {
        await bothOn();
        const id = await a.play(1);
        await b.sync();
        await a.set({ syncEnabled: false });
        await a.run(discardGame(id));
        await a.launch();
        await a.turnOn();
        await b.sync();
        expect([await a.load(id), await b.load(id)]).toEqual([undefined, undefined]);
    });

    test('another receipt gets all of this device, and all of that purchase', async () => {
        await b.turnOn(OTHER_RECEIPT);
        const older = await b.play(2);
        await a.turnOn();
        const own = await a.play(1);
        await a.turnOn(OTHER_RECEIPT);
        await b.sync();
        expect([await a.homeGoals(older), await b.homeGoals(own)]).toEqual([2, 1]);
        expect((await inCloud()).map(({ id }) => id)).not.toContain(older);
    });
});

describe('merging', () => {
    test('presets made, changed and deleted on two devices while apart all count', async () => {
        const preset = (id, name = id) => ({ ...SENIOR_PRESET, id, name, builtIn: false });
        const namesOn = (phone) => phone.state.settings.customPresets.map(({ name }) => name).sort();
        await bothOn();
        await a.set({ customPresets: [preset('kept'), preset('gone')] });
        await b.sync();
        server.switches.fail = 'beforeApplying';
        await a.set({ customPresets: [preset('kept', 'renamed'), a.state.settings.customPresets[1], preset('of-a')] });
        await wait(1);
        await b.set({ customPresets: [b.state.settings.customPresets[0], preset('of-b')] });
        server.switches.fail = undefined;
        for (const phone of [a, b, a]) await phone.sync();
        expect([namesOn(a), namesOn(b)]).toEqual(Array(2).fill(['of-a', 'of-b', 'renamed']));
        const pushes = a.pushed.length + b.pushed.length;
        await wait(600);
        expect(a.pushed.length + b.pushed.length).toBe(pushes);
    });

    test('a game that is damaged here and then changed elsewhere comes back whole', async () => {
        await bothOn();
        const id = await a.throwOff(3);
        await wait(5);
        await b.sync();
        await AsyncStorage.setItem(`b/game/${id}`, '{"version":1,"da');
        await a.goal();
        await wait(5);
        await b.sync();
        expect(await b.homeGoals(id)).toBe(4);
    });

    test("a new device's defaults overwrite nothing, and its own change joins the rest", async () => {
        await a.turnOn();
        await a.set({ refereeName: 'R. Example', signaturePng: 'AAAA' });
        await wait(10);
        await b.set({ stopClockForPunishments: true, appearance: 'dark' });
        await b.turnOn();
        await a.sync();
        const shared = { refereeName: 'R. Example', signaturePng: 'AAAA', stopClockForPunishments: true };
        expect(a.state.settings).toMatchObject({ ...shared, appearance: 'system' });
        expect(b.state.settings).toMatchObject({ ...shared, appearance: 'dark' });
    });

    test('a cleared signature is cleared everywhere', async () => {
        await bothOn();
        await a.set({ signaturePng: 'AAAA' });
        await b.sync();
        await a.set({ signaturePng: undefined });
        await b.sync();
        expect(b.state.settings.signaturePng).toBeUndefined();
    });

    test('the later review wins, whichever is sent last', async () => {
        await a.run(storeReview({ ...REVIEW, repetitions: 2, updatedAt: 9 }));
        await b.run(storeReview({ ...REVIEW, updatedAt: 5 }));
        await a.turnOn();
        await b.turnOn();
        await a.sync();
        expect([a, b].map(({ state }) => state.reviews.byId.q1.repetitions)).toEqual([2, 2]);
    });

    test('a game running elsewhere is listed with its score, beside the live one', async () => {
        await bothOn();
        const [theirs, own] = [await a.throwOff(1), await b.throwOff()];
        await wait(70);
        await a.goal();
        await wait(70);
        expect(b.state.currentGame.match.game.id).toBe(own);
        expect(selectPastGames(b.state).map(({ game }) => game)).toMatchObject([{ id: theirs, status: 'running', homeGoals: 2 }]);
        await b.launch();
        expect(b.state.currentGame.match.game.id).toBe(own);
    });

    test('a deletion spares the game that is being played, for good', async () => {
        await bothOn();
        const id = await a.throwOff(1);
        await wait(70);
        await b.run(discardGame(id));
        await wait(70);
        await a.goal();
        await a.finish();
        await a.set({ syncEnabled: false });
        await a.launch();
        await a.turnOn();
        expect(await a.homeGoals(id)).toBe(2);
        expect(a.state.sync).toMatchObject({ phase: 'synced', keptGames: 1 });
    });

    test('a damaged game is not taken for a deleted one', async () => {
        await a.turnOn();
        const id = await a.throwOff(1);
        await wait(3);
        server.switches.fail = 'beforeApplying';
        await a.finish();
        await AsyncStorage.setItem(`a/game/${id}`, '{');
        server.switches.fail = undefined;
        await a.launch();
        await b.turnOn();
        expect(await b.homeGoals(id)).toBe(1);
    });
});

describe('traffic', () => {
    test('what was pulled is not pushed back, and both devices fall quiet', async () => {
        await bothOn();
        await a.play(3);
        await a.run(discardGame(await a.play(1)));
        await a.set({ refereeName: 'R. Example' });
        await a.run(storeReview({ ...REVIEW, updatedAt: 5 }));
        await wait(120);
        expect(b.pushed).toEqual([]);
        a.calls = [];
        await wait(600);
        expect(a.calls.map(({ call }) => call)).toEqual(Array(10).fill('pull'));
    });

    test('taps make no request themselves, write the outbox once, and send only what is new', async () => {
        await a.turnOn();
        await a.throwOff(20);
        await wait(30);
        a.calls = [];
        AsyncStorage.setItem.mockClear();
        await a.goal();
        await a.goal();
        expect(a.calls).toEqual([]);
        expect(AsyncStorage.setItem.mock.calls.map(([key]) => key.split('/')[1])).toEqual(['sync', 'game', 'game']);
        await wait(30);
        expect(a.pushed.map(({ kind }) => kind)).toEqual(['event', 'event', 'game']);
    });

    test('a push that is too large goes in parts', async () => {
        const id = await a.play(9);
        a.overrides.push = (token, records) =>
            records.length > 3 ? Promise.reject(new SyncFailure(413, 'Too large')) : server.push(token, records);
        await a.turnOn();
        await b.turnOn();
        expect(await b.homeGoals(id)).toBe(9);
    });
});

describe('failures', () => {
    test.each(['beforeApplying', 'afterApplying'])('a failure %s is retried ever more slowly, and never dropped', async (fail) => {
        await bothOn();
        server.switches.fail = fail;
        a.calls = [];
        await a.set({ refereeName: 'R. Example' });
        const attempts = [];
        for (const seconds of [4, 1, 10, 20, 40, 80, 160, 300, 300]) {
            await wait(seconds);
            attempts.push(a.calls.length);
        }
        expect(attempts).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
        expect(a.state.sync.phase).toBe('unreachable');
        server.switches.fail = undefined;
        await wait(400);
        expect(b.state.settings.refereeName).toBe('R. Example');
    });

    test('coming back to the app cuts the wait short', async () => {
        server.switches.fail = 'beforeApplying';
        await a.turnOn();
        server.switches.fail = undefined;
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
        await wait();
        expect(a.state.sync.phase).toBe('synced');
    });

    test.each([401, 403])('a %i pauses sync, and asking again refills even an emptied server', async (status) => {
        await a.turnOn();
        const before = await a.play(1);
        await server.erase(await server.requestToken(RECEIPT, 'test'));
        server.switches.refuse = status;
        await a.sync();
        a.calls = [];
        const during = await a.play(2);
        await wait(900);
        expect([a.state.sync.phase, a.calls]).toEqual(['paused', []]);
        server.switches.refuse = undefined;
        await a.sync();
        await b.turnOn();
        expect([await b.homeGoals(before), await b.homeGoals(during)]).toEqual([1, 2]);
    });

    test('a rejected record is reported, blocks nothing, and is sent once it is mended', async () => {
        await a.run(storeReview({ ...REVIEW, easeFactor: 0, updatedAt: 5 }));
        const id = await a.play(1);
        await a.turnOn();
        await b.turnOn();
        expect(await b.homeGoals(id)).toBe(1);
        expect(a.state.sync).toMatchObject({ phase: 'synced', rejections: [expect.stringContaining('easeFactor')] });
        await wait(300);
        expect(a.pushed.filter(({ kind }) => kind === 'review')).toHaveLength(1);
        expect(await a.keysUnder('sync/outbox')).toEqual(['a/sync/outbox/review/q1']);
        await a.run(storeReview({ ...REVIEW, updatedAt: 6 }));
        expect(a.state.sync.rejections).toEqual([]);
    });

    test('a change made during a push is sent after it', async () => {
        await bothOn();
        let answer;
        server.switches.delay = () => new Promise((resolve) => (answer = resolve));
        await a.set({ refereeName: 'First' });
        await a.set({ refereeName: 'Second' });
        server.switches.delay = undefined;
        answer();
        await wait();
        await b.sync();
        expect(b.state.settings.refereeName).toBe('Second');
    });

    test('an app that dies during a push sends it again', async () => {
        await bothOn();
        a.overrides.push = never;
        const id = await a.play(2);
        a.overrides = {};
        await a.launch();
        await b.sync();
        expect(await b.homeGoals(id)).toBe(2);
    });

    test.each([0, 1, 2, 3])('an app that dies %i writes into a change sends whatever it stored', async (writes) => {
        await bothOn();
        a.overrides.push = never;
        AsyncStorage.setItem.mockImplementation((...item) => (writes-- > 0 ? storeItem(...item) : never()));
        await a.set({ refereeName: 'R. Example' });
        AsyncStorage.setItem.mockImplementation(storeItem);
        a.overrides = {};
        await a.launch();
        await b.sync();
        expect(b.state.settings.refereeName).toBe(a.state.settings.refereeName);
    });
});

describe('pulling', () => {
    test('events that come a page before their game outlast a restart', async () => {
        const id = await a.play(1);
        const match = await a.load(id);
        const goal = match.events.find(({ type }) => type === 'goal');
        const events = Array.from({ length: 1099 }, (_, index) => ({ ...goal, id: `goal-${index}` }));
        await a.run(receiveChanges(id, { events }));
        await a.turnOn();
        const mend = cutAfterFirstPage(b);
        await b.turnOn();
        expect(await b.load(id)).toBeUndefined();
        mend();
        await b.launch();
        expect(await b.homeGoals(id)).toBe(1100);
        expect(await b.keysUnder('sync/held')).toEqual([]);
    });

    test('the cursor waits for storage', async () => {
        await bothOn();
        const id = await a.play(2);
        AsyncStorage.setItem.mockImplementation((key, text) =>
            key.startsWith('b/game/') ? Promise.reject(new Error('Full')) : storeItem(key, text)
        );
        await b.sync();
        expect(b.state.sync.phase).toBe('notStored');
        b.session.close();
        AsyncStorage.setItem.mockImplementation(storeItem);
        await b.launch();
        expect(await b.homeGoals(id)).toBe(2);
    });

    test('a record from a later version is reported, blocks nothing, and is read after an update', async () => {
        await bothOn();
        await a.run(storeReview({ ...REVIEW, updatedAt: 5 }));
        const id = await a.play(1);
        b.overrides.pull = async (token, since) => {
            const page = await server.pull(token, since);
            return { ...page, records: page.records.map((record) => (record.kind === 'review' ? { kind: 'new' } : record)) };
        };
        await b.sync();
        await b.launch();
        expect([await b.homeGoals(id), b.state.sync.needsUpdate]).toEqual([1, true]);
        b.overrides = {};
        await b.launch();
        expect([b.state.reviews.byId.q1.repetitions, b.state.sync.needsUpdate]).toEqual([1, false]);
    });

    test('a game stored by a later version is left alone, and blocks nothing', async () => {
        await bothOn();
        const [newer, other] = [await a.play(1), await a.play(2)];
        await AsyncStorage.setItem(`b/game/${newer}`, encodeVersioned(99, {}));
        await b.sync();
        expect(await AsyncStorage.getItem(`b/game/${newer}`)).toBe(encodeVersioned(99, {}));
        expect([await b.homeGoals(other), b.state.sync.needsUpdate]).toEqual([2, true]);
    });
});

describe('erasing the cloud copy', () => {
    test('empties it, turns sync off and keeps the games, which go up again with sync', async () => {
        await a.turnOn();
        const id = await a.play(1);
        await a.run(eraseCloudCopy());
        await wait(300);
        expect(await inCloud()).toEqual([]);
        expect(a.state).toMatchObject({ settings: { syncEnabled: false }, notice: { text: 'The cloud copy was erased' } });
        await a.turnOn();
        await b.turnOn();
        expect(await b.homeGoals(id)).toBe(1);
    });

    test('waits for a push that is on its way', async () => {
        await a.turnOn();
        let arrive;
        a.overrides.push = (...args) => new Promise((resolve) => (arrive = () => resolve(server.push(...args))));
        await a.set({ refereeName: 'R. Example' });
        await a.run(eraseCloudCopy());
        arrive();
        await wait();
        expect([await inCloud(), a.state.sync.erasing]).toEqual([[], false]);
    });

    test('says so when it fails', async () => {
        await a.turnOn();
        server.switches.fail = 'beforeApplying';
        await a.run(eraseCloudCopy());
        expect(a.state.notice.text).toBe('The cloud copy was not erased. No connection');
    });

    test('leaves no half of a game that another device was running', async () => {
        await bothOn();
        const id = await b.throwOff(2);
        await wait(10);
        await a.run(eraseCloudCopy());
        await b.goal();
        await b.finish();
        await newcomer.turnOn();
        expect(await newcomer.homeGoals(id)).toBe(3);
    });
});
