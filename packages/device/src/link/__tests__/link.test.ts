import { abandonGame, addGoal, entriesOf, punish, startClock, stopClock } from '@handball/shared';
import { currentGameSet } from '../../state/currentGameSlice';
import { receiveChanges } from '../../state/receiveChanges';
import { readMessage } from '../messages';
import { createPair } from './support/pair';

const wait = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);
const suspend = (who) => punish('suspension', { team: 'home', who });
const shirtsIn = (match) => entriesOf(match).map(({ shirt }) => shirt);
let link, phone, watch, tier, gameId;

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00Z') });
    tier = { paid: true };
    ({ link, phone, watch } = await createPair({ tier }));
    gameId = phone.newGame();
    phone.tap(startClock);
    await wait(10);
});

afterEach(() => jest.clearAllTimers());

async function reconnect() {
    link.reconnect();
    await wait();
}

test('a link with nothing to do keeps no timer', () => {
    expect([phone.synced, watch.synced, watch.match.game.status]).toEqual([true, true, 'running']);
    expect(jest.getTimerCount()).toBe(0);
});

test('a change sends only the event that it made', async () => {
    for (let goals = 0; goals < 20; goals++) phone.tap(addGoal('home'));
    await wait();
    const sent = [];
    link.setFate((text) => (sent.push(readMessage(text)), [0]));
    phone.tap(addGoal('away'));
    await wait();
    watch.tap(suspend(7));
    await wait();
    const events = sent.flatMap(({ live, unsent = [] }) => [...(live?.events ?? []), ...unsent.flatMap((copy) => copy.events)]);
    expect(events.map(({ type }) => type)).toEqual(['goal', 'suspension']);
});

test('the watch is not synced until the acknowledgement arrives, and retries for it', async () => {
    link.setFate((text) => (readMessage(text).kind === 'reply' ? [] : [0]));
    watch.tap(suspend(7));
    await wait(10);
    expect([shirtsIn(phone.match), watch.synced]).toEqual([[7], false]);
    link.setFate(() => [0]);
    await wait(60);
    expect([shirtsIn(phone.match), watch.synced]).toEqual([[7], true]);
});

test('what the phone could not store is not acknowledged', async () => {
    phone.diskIsFull = true;
    watch.tap(suspend(7));
    await wait(30);
    expect(watch.synced).toBe(false);
    phone.diskIsFull = false;
    await phone.launch();
    await wait();
    expect([shirtsIn(phone.match), watch.synced]).toEqual([[7], true]);
});

test('what the watch could not store is not acknowledged', async () => {
    watch.diskIsFull = true;
    phone.tap(suspend(7));
    await wait(30);
    expect(phone.synced).toBe(false);
    watch.diskIsFull = false;
    await wait(60);
    expect(phone.synced).toBe(true);
});

test('entries of an old game reach it after a restart, while the watch takes up the new one', async () => {
    link.disconnect();
    watch.tap(suspend(7));
    await wait(5);
    phone.tap(abandonGame);
    const nextId = phone.newGame();
    await wait(5);
    watch.tap(stopClock());
    await watch.launch();
    await reconnect();
    const old = await phone.games.load(gameId);
    expect([old.game.status, shirtsIn(old)]).toEqual(['finished', [7]]);
    expect([phone.match.game.id, watch.match.game.id, watch.synced]).toEqual([nextId, nextId, true]);
    expect(await watch.games.load(gameId)).toBeUndefined();
});

test('an entry made just as the new game arrives is not lost', async () => {
    link.setFate(() => [1000]);
    phone.tap(abandonGame);
    phone.newGame();
    await wait(2.5);
    watch.tap(suspend(7));
    await wait(20);
    expect(shirtsIn(await phone.games.load(gameId))).toEqual([7]);
    expect(shirtsIn(watch.match)).toEqual([]);
});

test('a game finished on the watch is kept there until the phone has it', async () => {
    link.disconnect();
    watch.tap(suspend(7), abandonGame);
    await watch.launch();
    await reconnect();
    expect([phone.match.game.status, shirtsIn(phone.match)]).toEqual(['finished', [7]]);
    expect(await watch.games.list()).toEqual([]);
});

test('a game deleted on the phone does not come back', async () => {
    link.disconnect();
    watch.tap(suspend(7));
    await phone.games.remove(gameId);
    phone.store.dispatch(currentGameSet(null));
    await reconnect();
    expect([await phone.games.list(), await watch.games.list(), watch.match, watch.synced]).toEqual([[], [], undefined, true]);
});

test('the free tier is sent no game, but takes what the watch still holds', async () => {
    link.disconnect();
    watch.tap(suspend(7));
    tier.paid = false;
    await phone.launch();
    await reconnect();
    expect([shirtsIn(phone.match), watch.match, watch.store.getState().watchLink.locked]).toEqual([[7], undefined, true]);
});

test('a watch that lost its storage is sent the whole game', async () => {
    phone.tap(suspend(7));
    await wait();
    watch.disk.clear();
    await watch.launch();
    await wait();
    expect(shirtsIn(watch.match)).toEqual([7]);
});

test('a damaged message, or one from a later version, changes nothing', async () => {
    const before = [phone.match, watch.match];
    for (const text of ['', '{"version":1,"data":{"kind":"request"}}', '{"version":2,"data":{"kind":"nudge"}}']) {
        link.phone.send(text);
        link.watch.send(text);
    }
    await wait();
    expect([phone.match, watch.match, watch.synced]).toEqual([...before, true]);
});

test('two merges into a stored game at once both last, and it does not become the live one', async () => {
    link.disconnect();
    watch.tap(suspend(7), suspend(8));
    const nextId = phone.newGame();
    const merges = entriesOf(watch.match).map((event) => phone.store.dispatch(receiveChanges(gameId, { events: [event] })));
    expect(await Promise.all(merges)).toEqual([true, true]);
    expect([shirtsIn(await phone.games.load(gameId)), phone.match.game.id]).toEqual([[7, 8], nextId]);
});
