import { createMemorySync } from '@handball/shared/src/sync';
import { createHttpSyncApi } from '../../../mobile/src/services/sync/httpSyncApi';
import { deletedGame, deviceOn, game, goal, goals, newReceipt, review, settings } from './support/records';
import { startServer } from './support/serverProcess';

const standIn = async () => ({ api: createMemorySync(), stop: () => {} });
async function realServer() {
    const { url, stop } = await startServer();
    return { api: createHttpSyncApi(url), stop };
}

describe.each([
    ['the stand-in', standIn],
    ['the server', realServer],
])('%s', (_, start) => {
    let api, stop, receipt, phone, tablet;
    beforeAll(async () => ({ api, stop } = await start()));
    afterAll(() => stop());
    beforeEach(async () => {
        receipt = newReceipt();
        [phone, tablet] = [await deviceOn(api, receipt), await deviceOn(api, receipt)];
    });

    test('devices of one purchase share every kind of record, text as typed', async () => {
        const records = [
            game('g', 1000, { homeName: `'); DROP 🤾 Зенит\u0000` }),
            goal('e'),
            settings(5, { refereeName: 'Zoë' }),
            review('r01-01', 7),
        ];
        await phone.push(...records);
        expect(await tablet.pull()).toEqual(records);
    });

    test('a change made long ago and pushed now is still pulled', async () => {
        await phone.push(goal('today', 9_000_000));
        await tablet.pull();
        await phone.push(goal('last-week', 1));
        expect(await tablet.pull()).toEqual([goal('last-week', 1)]);
    });

    test('a repeated push changes nothing', async () => {
        const records = [game('g'), goal('e'), settings(5, { refereeName: 'A' }), review('q', 7), deletedGame('gone', 3)];
        await phone.push(...records);
        await tablet.pull();
        await phone.push(...records);
        expect(await tablet.pull()).toEqual([]);
    });

    test('the latest version wins, in whichever order they come, also inside one push', async () => {
        await phone.push(goal('a', 3, { team: 'away' }), goal('a', 2), review('q', 2));
        await tablet.push(goal('a', 1), review('q', 3, { intervalDays: 6 }));
        expect(await phone.pull()).toEqual([goal('a', 3, { team: 'away' }), review('q', 3, { intervalDays: 6 })]);
    });

    test('deleted beats a later live version', async () => {
        await phone.push(goal('a', 1, { deleted: true }));
        await tablet.push(goal('a', 2));
        expect(await tablet.pull()).toMatchObject([{ id: 'a', deleted: true, data: { deleted: true } }]);
    });

    test('the clock comes from the latest clock action, not the latest goal', async () => {
        await phone.push(game('g', 3000, { status: 'paused', clockElapsedMs: 5000, clockUpdatedAt: 3000 }));
        await tablet.push(game('g', 4000, { status: 'running', clockRunningSince: 2000, clockUpdatedAt: 2000 }));
        const [{ data }] = await tablet.pull();
        expect([data.status, data.clockElapsedMs, data.clockRunningSince, data.updatedAt]).toEqual([
            'paused',
            5000,
            undefined,
            4000,
        ]);
    });

    test('a deleted game leaves only its id, whatever is pushed later', async () => {
        await phone.push(game('g'), goal('a'), goal('other', 1, { gameId: 'h' }));
        await phone.push(deletedGame('g', 2000));
        await tablet.push(game('g', 3000), goal('b'));
        expect(await tablet.pull()).toEqual([goal('other', 1, { gameId: 'h' }), deletedGame('g', 2000)]);
    });

    test('settings merge field by field, and untouched defaults overwrite nothing', async () => {
        await phone.push(settings(1, { refereeName: 'A. Referee' }));
        await tablet.push(settings(2, { signaturePng: 'AAAA' }));
        await tablet.push(settings(3));
        expect(await phone.pull()).toMatchObject([{ data: { refereeName: 'A. Referee', signaturePng: 'AAAA' } }]);
    });

    test('the receipt, the tier and the toggle are never kept', async () => {
        const record = settings(1);
        await phone.push({ ...record, data: { ...record.data, purchaseReceiptId: receipt, isPaid: true, syncEnabled: true } });
        expect(await tablet.pull()).toEqual([record]);
    });

    test('pulls come in pages that miss and repeat nothing', async () => {
        await phone.push(...goals(1000, 'a'));
        await phone.push(...goals(500, 'b'));
        expect(await api.pull(tablet.token, 0)).toMatchObject({ records: { length: 1000 }, more: true });
        expect(await tablet.pull()).toEqual([...goals(1000, 'a'), ...goals(500, 'b')]);
    });

    test('a push with bad records names them all and applies nothing', async () => {
        const push = phone.push(
            goal('good'),
            goal('bad', 1, { shirt: 100 }),
            { ...goal('x'), id: 'y' },
            { ...game('g'), data: null }
        );
        await expect(push).rejects.toMatchObject({
            status: 422,
            message: expect.stringContaining('data.shirt'),
            rejected: [{ index: 1 }, { index: 2 }, { index: 3 }],
        });
        expect(await tablet.pull()).toEqual([]);
    });

    test('over 1,000 records or 1 MB is refused whole', async () => {
        const signed = settings(1, { signaturePng: 'A'.repeat(390_000) });
        await expect(phone.push(...goals(1001))).rejects.toMatchObject({
            status: 413,
            message: expect.stringContaining('1000 records'),
        });
        await expect(phone.push(signed, signed, signed)).rejects.toMatchObject({
            status: 413,
            message: expect.stringContaining('1 MB'),
        });
        expect(await tablet.pull()).toEqual([]);
    });

    test('another purchase can neither read, overwrite nor erase, even with the same ids', async () => {
        const [mine, theirs] = [await deviceOn(api, receipt, 'same'), await deviceOn(api, newReceipt(), 'same')];
        await mine.push(game('g'), goal('e'));
        expect(await theirs.pull()).toEqual([]);
        await theirs.push(goal('e', 5000, { team: 'away' }));
        await theirs.push(deletedGame('g', 5000));
        await api.erase(theirs.token);
        expect(await mine.pull()).toEqual([game('g'), goal('e')]);
    });

    test('erasing removes the data, and what is pushed afterwards reaches an old cursor', async () => {
        await phone.push(...goals(900));
        await tablet.pull();
        await api.erase(phone.token);
        expect(await phone.pull()).toEqual([]);
        await phone.push(goal('new'));
        expect(await tablet.pull()).toEqual([goal('new')]);
    });

    test('a made-up or replaced token gets 401, and an unknown receipt 403', async () => {
        const replaced = await api.requestToken(receipt, 'one');
        await api.requestToken(receipt, 'one');
        for (const token of ['made-up', replaced]) {
            await expect(api.pull(token, 0)).rejects.toMatchObject({ status: 401 });
            await expect(api.push(token, [goal('e')])).rejects.toMatchObject({ status: 401 });
            await expect(api.erase(token)).rejects.toMatchObject({ status: 401 });
        }
        await expect(api.requestToken('local-1', 'one')).rejects.toMatchObject({ status: 403 });
    });
});
