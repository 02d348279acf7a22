const path = require('node:path');
const expoPreset = require('jest-expo/jest-preset');

// A zone with daylight saving, the same on every machine.
process.env.TZ = 'Europe/Berlin';

const testMatch = ['**/__tests__/**/*.test.[jt]s?(x)'];
// Jest runs CommonJS, so import() has to become a require().
const plugins = ['@babel/plugin-transform-dynamic-import'];

const nodeProject = (name) => ({
    displayName: name,
    rootDir: path.join(__dirname, 'packages', name),
    testEnvironment: 'node',
    testMatch,
    transform: {
        '\\.ts$': [
            'babel-jest',
            { presets: ['@babel/preset-typescript'], plugins: [...plugins, '@babel/plugin-transform-modules-commonjs'] },
        ],
    },
});

// These ship ES modules to React Native, so Jest has to transform them too.
const ES_MODULES = 'react-redux|@reduxjs/toolkit|immer';

const appProject = (name) => ({
    displayName: name,
    rootDir: path.join(__dirname, 'packages', name),
    preset: 'jest-expo',
    testMatch,
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            {
                configFile: false,
                presets: ['babel-preset-expo'],
                plugins,
                caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
            },
        ],
    },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${ES_MODULES}|`)),
    setupFiles: [path.join(__dirname, 'jest.setup.js')],
});

module.exports = {
    testTimeout: 60_000,
    projects: [nodeProject('shared'), nodeProject('api'), appProject('device'), appProject('mobile'), nodeProject('watch')],
};
