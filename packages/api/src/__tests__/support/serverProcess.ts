import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const newDataDir = () => fs.mkdtempSync(path.join(os.tmpdir(), 'handball-sync-'));

/** The real server in a process of its own: on PostgreSQL if TEST_DATABASE_URL is set, else on PGlite. */
export async function startServer(settings: Record<string, string> = {}) {
    const dataDir = settings.DATA_DIR ?? newDataDir();
    const env = {
        PATH: process.env.PATH,
        PORT: '0',
        ACCEPT_LOCAL_RECEIPTS: '1',
        DATABASE_URL: POSTGRES_URL,
        DATA_DIR: dataDir,
        ...settings,
    };
    const child = spawn(process.execPath, ['--import', 'tsx', '../../server.ts'], { cwd: __dirname, env });
    const exited = once(child, 'exit');
    let log = '';
    const url = await new Promise<string>((resolve, reject) => {
        const hear = (text) => {
            log += text;
            const address = /is at (\S+)\n/.exec(log);
            if (address) resolve(address[1]);
        };
        child.stdout.on('data', hear);
        child.stderr.on('data', hear);
        child.on('close', () => reject(new Error(log)));
    });
    return {
        url,
        pid: child.pid,
        log: () => log,
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            await exited;
            if (!settings.DATA_DIR) fs.rmSync(dataDir, { recursive: true });
        },
    };
}
