// The default build has no sync server, so the tests and benchmarks of sync use a second one. Run this file to build it ahead.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(__dirname, '../..');
export const SYNC_PORT = process.env.SYNC_PORT || '4729';
export const SYNC_URL = `http://127.0.0.1:${SYNC_PORT}`;
export const SYNC_WEB_DIR = 'dist/web-sync';

export function buildWithSync() {
    execFileSync(process.execPath, [path.join(ROOT, 'scripts/build-web.mjs'), '--if-stale'], {
        env: { ...process.env, WEB_DIR: SYNC_WEB_DIR, EXPO_PUBLIC_SYNC_URL: SYNC_URL },
        stdio: 'inherit',
    });
}

if (require.main === module) buildWithSync();
