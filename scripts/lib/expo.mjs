import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { projectDir } from './apps.mjs';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Keeps Expo from calling home and from downloading its DevTools.
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function runExpo(app, args) {
    const { status } = spawnSync(process.execPath, [CLI, ...args], {
        cwd: projectDir(app),
        env: { ...SELF_CONTAINED, ...process.env },
        stdio: 'inherit',
    });
    if (status !== 0) throw new Error(`"expo ${args[0]}" failed for packages/${app.name}.`);
}
