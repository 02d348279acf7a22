// Proves that the iOS and Android bundles build, which catches imports that only the web accepts.
import { APPS } from './lib/apps.mjs';
import { runExpo } from './lib/expo.mjs';
import { tempDir } from './lib/temp-dir.mjs';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

for (const app of APPS) {
    runExpo(app, ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', tempDir(), ...bytecode]);
}
