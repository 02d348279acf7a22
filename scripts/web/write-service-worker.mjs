import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { APPS } from '../lib/apps.mjs';

/** Writes `sw.js` into an app's exported folder, caching every file in it. */
export async function writeServiceWorker(app, dir) {
    const { manifestEntries, warnings } = await getManifest({
        globDirectory: dir,
        globPatterns: ['**/*'],
        // The default skips node_modules, which is where Expo puts the fonts.
        globIgnores: ['metadata.json'],
        maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    });
    // Workbox only warns about a file it leaves out, and the app would then fail offline.
    if (warnings.length > 0) throw new Error(warnings.join('\n'));

    const nestedApps = APPS.map(({ base }) => base).filter((base) => base !== app.base && base.startsWith(app.base));
    await build({
        entryPoints: [path.join(import.meta.dirname, 'service-worker.js')],
        outfile: path.join(dir, 'sw.js'),
        bundle: true,
        minify: true,
        define: { FILES: JSON.stringify(manifestEntries), NESTED_APPS: JSON.stringify(nestedApps) },
    });
}
