import { addGoal, clockText, createMatch, punish, SENIOR_PRESET, startClock } from '@handball/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { deviceReducers } from '../../state/deviceState';
import { act, runMatch } from '../../state/gameThunks';
import { openSession } from '../openSession';

const SETUP = { homeName: 'Lions', awayName: 'Tigers', homeColor: '#ffffff', awayColor: '#000000', presetSnapshot: SENIOR_PRESET };
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
let session;
let services;
let heard;

async function launch() {
    session?.close();
    heard = [];
    session = openSession({
        device: 'phone',
        storagePrefix: 'test/',
        createStore(extraArgument) {
            services = extraArgument;
            return configureStore({ reducer: deviceReducers, middleware: (defaults) => defaults({ thunk: { extraArgument } }) });
        },
        onAlerts: (_, alerts) => heard.push(...alerts.map(({ kind }) => kind)),
    });
    await session.ready;
}

const tap = (action) => session.store.dispatch(act(action));
const clock = () => session.ticker.read(clockText);

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00Z') });
    jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
    await AsyncStorage.clear();
    await launch();
    session.store.dispatch(runMatch(createMatch(SETUP, true, services.context()), Date.now()));
    tap(startClock);
    await wait(0);
    jest.clearAllMocks();
});

afterEach(() => {
    session.close();
    jest.useRealTimers();
});

test('a running clock wakes once a second, and tells neither the store nor storage', async () => {
    const [onTick, onState] = [jest.fn(), jest.fn()];
    session.ticker.subscribe(onTick);
    session.store.subscribe(onState);
    await wait(60);
    expect(clock()).toBe('1:00');
    expect(onTick).toHaveBeenCalledTimes(60);
    expect(onState).not.toHaveBeenCalled();
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('an action is written before the tap returns', () => {
    tap(addGoal('home'));
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test('two suspensions that end together give one chime and one buzz', async () => {
    tap(punish('suspension', { team: 'home', who: 7 }));
    tap(punish('suspension', { team: 'away', who: 4 }));
    await wait(125);
    expect(heard).toEqual(['reductionsEnded']);
    expect(jest.mocked(createAudioPlayer).mock.results[0].value.play).toHaveBeenCalledTimes(1);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('a launch reads only the live game, catches up, and replays no alert', async () => {
    tap(punish('suspension', { team: 'home', who: 7 }));
    await wait(10);
    session.close();
    await wait(200);
    await launch();
    await wait(1);
    expect(clock()).toBe('3:31');
    expect(heard).toEqual([]);
    expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
});

test('a device clock set back neither rewinds nor stalls the game, also after a restart', async () => {
    await wait(100);
    jest.setSystemTime(Date.now() - 3_600_000);
    await wait(5);
    expect(clock()).toBe('1:45');
    await launch();
    expect(clock()).toBe('1:45');
});

test('a device clock set back while the app was closed resumes from the last entry', async () => {
    await wait(100);
    tap(addGoal('home'));
    await wait(0);
    session.close();
    jest.setSystemTime(Date.now() - 3_600_000);
    await launch();
    await wait(5);
    expect(clock()).toBe('1:45');
});
