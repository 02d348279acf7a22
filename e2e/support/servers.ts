import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buildWithSync, ROOT, SYNC_PORT, SYNC_WEB_DIR } from './syncBuild';

export type Server = Awaited<ReturnType<typeof startServer>>;

/** Runs one of the project's servers, and waits for the line that gives its address. */
export async function startServer(nodeArgs: string[], env: Record<string, string>) {
    const child = spawn(process.execPath, nodeArgs, {
        cwd: ROOT,
        env: { ...process.env, HOST: '127.0.0.1', ...env },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    process.on('exit', () => child.kill());
    const exited = once(child, 'exit');
    const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
    const url = /http:\S+/.exec(String(greeting))?.[0];
    if (!url) throw new Error(`${nodeArgs.at(-1)} did not start.`);
    return {
        url,
        async close() {
            child.kill();
            await exited;
        },
    };
}

export function serveAppWithSync() {
    buildWithSync();
    return startServer(['scripts/serve.mjs'], { PORT: '0', WEB_DIR: SYNC_WEB_DIR });
}

/** The real sync server on its embedded database, at the address that the build with sync calls. */
export const startSyncServer = (dataDir: string) =>
    startServer(['--import', 'tsx', 'packages/api/src/server.ts'], {
        PORT: SYNC_PORT,
        DATA_DIR: dataDir,
        DATABASE_URL: '',
        ACCEPT_LOCAL_RECEIPTS: '1',
    });
