import { Client } from 'pg';
import { createHttpSyncApi } from '../../../mobile/src/services/sync/httpSyncApi';
import { deviceOn, goal, goals, newReceipt } from './support/records';
import { POSTGRES_URL, startServer } from './support/serverProcess';

// PGlite serves one process, so these need `.ci/with-postgres`.
(POSTGRES_URL ? describe : describe.skip)('two servers on one PostgreSQL', () => {
    let servers, apis;
    beforeAll(async () => {
        servers = await Promise.all([startServer(), startServer()]);
        apis = servers.map(({ url }) => createHttpSyncApi(url));
    });
    afterAll(() => Promise.all(servers.map((server) => server.stop())));

    test('pulls that run beside pushes miss nothing, and the latest version wins', async () => {
        const receipt = newReceipt();
        const devices = (count) => Promise.all(Array.from({ length: count }, (_, index) => deviceOn(apis[index % 2], receipt)));
        const [writers, readers] = [await devices(6), await devices(2)];
        const pushed = new Set(['contested']);
        let writing = true;

        const reading = readers.map(async (reader) => {
            const seen = new Map();
            const catchUp = async () => (await reader.pull()).forEach((record) => seen.set(record.id, record));
            for (let pulls = 0; writing && pulls < 2000; pulls++) await catchUp();
            await catchUp();
            return seen;
        });
        await Promise.all(
            writers.map(async (writer, index) => {
                for (let round = 0; round < 25; round++) {
                    // Small pushes would overtake large ones if nothing ordered them.
                    const batch = goals(index < 2 ? 200 : 1, `w${index}-${round}-`);
                    batch.forEach(({ id }) => pushed.add(id));
                    await writer.push(...batch, goal('contested', round * 10 + index));
                }
            })
        ).finally(() => (writing = false));

        for (const seen of await Promise.all(reading)) {
            expect([...pushed].filter((id) => !seen.has(id))).toEqual([]);
            expect(seen.get('contested').updatedAt).toBe(245);
        }
    });

    test('neither a token nor a receipt is stored', async () => {
        const receipt = newReceipt();
        const { token } = await deviceOn(apis[0], receipt, 'known-device');
        const client = new Client(POSTGRES_URL);
        await client.connect();
        const stored = JSON.stringify((await client.query('SELECT * FROM purchases JOIN devices ON id = purchase_id')).rows);
        await client.end();
        expect(['known-device', token, receipt].map((text) => stored.includes(text))).toEqual([true, false, false]);
    });
});
