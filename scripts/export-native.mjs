// Proves that the iOS and Android bundles build, which catches imports that only the web accepts.
import { APPS } from './lib/apps.mjs';
import { runExpo } from './lib/expo.mjs';
import { tempDir } from './lib/temp-dir.mjs';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

for (const app of APPS) {
    const platforms = app.platforms.flatMap((platform) => ['--platform', platform]);
    runExpo(app, ['export', ...platforms, '--output-dir', tempDir(), ...bytecode]);
}
