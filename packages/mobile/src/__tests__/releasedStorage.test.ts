import { act, openSession } from '@handball/device';
import * as rules from '@handball/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { WATCH_PLAN } from '../../../watch/src/state/watchPlan';
import { loadHistory, selectPastGames } from '../state/games/historySlice';
import { loadMatch } from '../state/games/lifecycleThunks';
import { PHONE_PLAN } from '../state/phonePlan';
import { loadReviews } from '../state/study/reviewsSlice';
// What the phone and the watch of release 0.1 stored. Never change it: every later release must open it whole.
import released from './fixtures/release-0.1.json';

let session;

async function open(plan) {
    session = openSession(plan);
    await session.ready;
    return session.store;
}

const storedData = (key) => JSON.parse(released.storage[key]).data;

const boardOf = ({ currentGame: { match, now } }) => [
    rules.clockText(match, now),
    rules.scoreLabel(rules.scoreOf(match)),
    ...rules.runningReductions(match, now).map((row) => `${row.team} ${row.who} ${rules.remainderText(match, row, now)}`),
];

beforeEach(async () => {
    jest.useFakeTimers({ now: released.savedAt });
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(released.storage));
});

afterEach(() => {
    expect(session.store.getState().storageHealth).toEqual({ saveFailing: false, damaged: 0, newer: 0 });
    session.close();
    jest.useRealTimers();
});

test.each([
    ['phone', PHONE_PLAN],
    ['watch', WATCH_PLAN],
])('the live game opens on the %s as it stood', async (_, plan) => {
    const store = await open(plan);
    expect(boardOf(store.getState())).toEqual(['5:21', '1 : 0', 'away 4 1:31', 'home 7 3:35']);
});

test('its last correction can still be undone', async () => {
    const store = await open(PHONE_PLAN);
    store.dispatch(act(rules.undo));
    expect(boardOf(store.getState())).toEqual(['5:31', '1 : 0', 'away 4 1:31', 'home 7 3:35']);
});

test('the finished games are listed and open with every entry', async () => {
    const store = await open(PHONE_PLAN);
    await store.dispatch(loadHistory());
    const listed = selectPastGames(store.getState());
    const [abandoned, played] = await Promise.all(listed.map(({ game }) => store.dispatch(loadMatch(game.id))));
    for (const { game, events } of [abandoned, played]) {
        const stored = storedData(`handball/game/${game.id}`);
        expect(game).toMatchObject(stored.game);
        expect(events.map(({ id }) => id)).toEqual(stored.events.map(([id]) => id));
    }
    expect([rules.wasAbandoned(abandoned.game), rules.scoreLabel(rules.scoreOf(abandoned))]).toEqual([true, '0 : 1']);
    expect(rules.periodScoresOf(played).map(rules.scoreLabel)).toEqual(['2 : 1', '0 : 1', '1 : 0', '0 : 0']);
    expect(rules.punishmentTotals(played)).toEqual({ suspensions: 3, disqualifications: 2 });
    expect(rules.timeoutsLeft(played, 'home')).toBe(2);
});

test('settings, presets, the signature, the purchase and study progress are all there', async () => {
    const store = await open(PHONE_PLAN);
    await store.dispatch(loadReviews());
    const { settings, reviews } = store.getState();
    expect(settings).toMatchObject(storedData('handball/settings'));
    expect(settings).toMatchObject({
        refereeName: 'A. Referee',
        isPaid: true,
        freeGamesUsed: 2,
        customPresets: [{ name: 'Cup', halfLengthSec: 1350 }],
        signaturePng: expect.stringMatching(/^iVBORw0KGgo/),
    });
    expect(Object.values(reviews.byId)).toMatchObject(['r13-15', 'r15-14'].map((id) => storedData(`handball/review/${id}`)));
});
