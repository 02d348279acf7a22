import fs from 'node:fs';
import request from 'supertest';
import { game, goal, newReceipt } from './support/records';
import { newDataDir, startServer } from './support/serverProcess';

const tokenFrom = ({ url }, receipt = newReceipt()) => request(url).post('/sync/token').send({ receipt, deviceId: 'phone' });

describe('a running server', () => {
    let server, token;
    const send = (method, route) => request(server.url)[method](route).auth(token, { type: 'bearer' });
    beforeAll(async () => {
        server = await startServer();
        ({ token } = (await tokenFrom(server)).body);
    });
    afterAll(() => server.stop());

    test('listens on loopback and reports its health', async () => {
        const { body, headers } = await request(server.url).get('/health');
        expect([new URL(server.url).hostname, body.status, headers['x-content-type-options']]).toEqual([
            '127.0.0.1',
            'ok',
            'nosniff',
        ]);
    });

    test.each(['post /sync/push', 'get /sync/pull', 'delete /sync'])('%s without a token gets 401', async (call) => {
        const [method, route] = call.split(' ');
        expect((await request(server.url)[method](route)).status).toBe(401);
    });

    test.each([
        ['post', '/sync/push', '{"records": [secret', /not valid JSON/],
        ['post', '/sync/push', '{"records": 1}', /"records": \[/],
        ['post', '/sync/push', '{"records": [null]}', /Record 0/],
        ['post', '/sync/token', '{"receipt": "x"}', /deviceId/],
        ['get', '/sync/pull?since=yesterday', undefined, /since/],
        ['get', '/sync/pull?since=99999999999999999999', undefined, /since/],
    ])('%s %s with %s gets a 4xx that names the cause', async (method, route, body, cause) => {
        const response = await send(method, route).type('json').send(body);
        expect([response.statusType, response.body.error]).toEqual([4, expect.stringMatching(cause)]);
    });

    test('takes a game with no fields but the required ones, and the latest wins', async () => {
        const plain = (updatedAt, status) => {
            const { clockUpdatedAt, clockJumps, extraTimes, ...data } = game('plain', updatedAt, { status, venue: null }).data;
            return { records: [{ ...game('plain', updatedAt), data }] };
        };
        for (const body of [plain(2, 'running'), plain(3, 'finished'), plain(1, 'paused')])
            await send('post', '/sync/push').send(body).expect(200);
        expect((await send('get', '/sync/pull')).body.records).toMatchObject([{ updatedAt: 3, data: { status: 'finished' } }]);
    });

    test('has logged nothing but its address', () => {
        expect(server.log()).toBe(`The sync server is at ${server.url}\n`);
    });

    test('limits how fast tokens can be asked for', async () => {
        const statuses = [];
        for (let tries = 0; tries < 125; tries++) statuses.push((await tokenFrom(server, 'guess')).status);
        expect([...new Set(statuses)]).toEqual([403, 429]);
    });
});

test('what was acknowledged survives a kill, and without a verifier every receipt is refused', async () => {
    const [DATA_DIR, receipt] = [newDataDir(), newReceipt()];
    const first = await startServer({ DATA_DIR });
    const { token } = (await tokenFrom(first, receipt)).body;
    await request(first.url)
        .post('/sync/push')
        .auth(token, { type: 'bearer' })
        .send({ records: [goal('e')] });
    await first.stop('SIGKILL');

    const second = await startServer({ DATA_DIR, ACCEPT_LOCAL_RECEIPTS: '' });
    const pulled = await request(second.url).get('/sync/pull?since=0').auth(token, { type: 'bearer' });
    const refused = await tokenFrom(second, receipt);
    await second.stop();
    fs.rmSync(DATA_DIR, { recursive: true });
    expect([pulled.body.records, refused.status]).toEqual([[goal('e')], 403]);
});

test('a bad setting stops the start and is named', async () => {
    const DATA_DIR = newDataDir();
    await expect(startServer({ DATA_DIR, PORT: 'eighty' })).rejects.toThrow(/could not start: PORT/);
    fs.rmSync(DATA_DIR, { recursive: true });
});
