import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createHttpSyncApi } from '../../../mobile/src/services/sync/httpSyncApi';
import released from './fixtures/release-0.1.json';
import { deviceOn, goal } from './support/records';
import { newDataDir, startServer } from './support/serverProcess';

// In a process of its own, since PGlite does not load inside Jest.
const RESTORE = `
    const database = await (await import('@electric-sql/pglite')).PGlite.create(process.argv[1]);
    await database.exec(fs.readFileSync('fixtures/release-0.1.sql', 'utf8'));
    await database.close();`;

test('a database of release 0.1 opens whole, and its tokens, cursors and receipts still work', async () => {
    const DATA_DIR = newDataDir();
    execFileSync(process.execPath, ['--input-type=module', '-e', `import fs from 'node:fs';${RESTORE}`, DATA_DIR], {
        cwd: __dirname,
    });
    const server = await startServer({ DATA_DIR, DATABASE_URL: '' });
    try {
        const api = createHttpSyncApi(server.url);
        expect(await api.pull(released.token, 0)).toEqual({ records: released.records, cursor: released.cursor, more: false });
        await (await deviceOn(api, released.receipt)).push(goal('new'));
        expect((await api.pull(released.token, released.cursor)).records).toEqual([goal('new')]);
    } finally {
        await server.stop();
        fs.rmSync(DATA_DIR, { recursive: true });
    }
});
