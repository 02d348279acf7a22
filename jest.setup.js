jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('expo-audio', () => {
    const createPlayer = () => ({ play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}), remove: jest.fn() });
    return {
        createAudioPlayer: jest.fn(createPlayer),
        useAudioPlayer: jest.fn(createPlayer),
        setAudioModeAsync: jest.fn(async () => {}),
    };
});

// jest-expo's own stand-in returns undefined for every id.
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn(() => require('node:crypto').randomUUID()) }));
