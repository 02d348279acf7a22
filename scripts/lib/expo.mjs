import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { projectDir } from './apps.mjs';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Headless keeps Expo from downloading its DevTools, but also hides the QR code, so a terminal goes without it.
const SELF_CONTAINED = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
};

export function runExpo(app, args, env = {}) {
    const { status } = spawnSync(process.execPath, [CLI, ...args], {
        cwd: projectDir(app),
        env: { ...SELF_CONTAINED, ...env, ...process.env },
        stdio: 'inherit',
    });
    if (status !== 0) throw new Error(`"expo ${args[0]}" failed for packages/${app.name}.`);
}

/** Every export uses the same optimisations, so the phone runs what the browser tests ran. */
export function exportApp(app, args) {
    runExpo(app, ['export', ...args], { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' });
}
