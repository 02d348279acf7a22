// Builds every app into WEB_DIR. With --if-stale it does nothing when the source is unchanged since the last build.
import fs from 'node:fs';
import path from 'node:path';
import { APPS, WEB_DIR } from './lib/apps.mjs';
import { runExpo } from './lib/expo.mjs';
import { tempDir } from './lib/temp-dir.mjs';
import { sourceFingerprint } from './web/fingerprint.mjs';

const STAMP = '.fingerprint';

async function build(fingerprint) {
    // Imported here because Workbox takes a second or two to load, which a fresh build need not wait for.
    const { writeServiceWorker } = await import('./web/write-service-worker.mjs');
    const staging = tempDir();
    for (const app of APPS) {
        const dir = path.join(staging, app.base);
        runExpo(app, ['export', '--platform', 'web', '--output-dir', dir]);
        await writeServiceWorker(app, dir);
    }
    fs.writeFileSync(path.join(staging, STAMP), fingerprint);
    fs.rmSync(WEB_DIR, { recursive: true, force: true });
    fs.cpSync(staging, WEB_DIR, { recursive: true });
    console.log(`Built ${WEB_DIR}`);
}

const existing = fs.existsSync(WEB_DIR) ? fs.readdirSync(WEB_DIR) : [];
if (existing.length > 0 && !existing.includes(STAMP)) {
    console.error(`${WEB_DIR} holds files that are not a web build. Empty it, or set WEB_DIR to another folder.`);
    process.exit(1);
}

const fingerprint = sourceFingerprint();
const isFresh = existing.length > 0 && fs.readFileSync(path.join(WEB_DIR, STAMP), 'utf8') === fingerprint;
if (!(isFresh && process.argv.includes('--if-stale'))) await build(fingerprint);
