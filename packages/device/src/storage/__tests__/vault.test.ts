import { versionedFormat } from '@handball/shared';
import { z } from 'zod/v3';
import { createVault } from '../vault';

const format = versionedFormat(1, z.string());

function setUp(stored = {}) {
    const disk = { rows: new Map<string, string>(Object.entries(stored)), full: false, unreadable: new Set() };
    const backend = {
        async getItem(key) {
            if (disk.unreadable.has(key)) throw new Error('Row too big');
            return disk.rows.get(key) ?? null;
        },
        async setItem(key, text) {
            if (disk.full) throw new Error('Disk full');
            disk.rows.set(key, text);
        },
        removeItem: async (key) => void disk.rows.delete(key),
        getAllKeys: async () => [...disk.rows.keys()],
        multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await backend.getItem(key)])),
    };
    const health = { saveFailing: false, damaged: 0, newer: 0 };
    return { disk, health, vault: createVault(backend, 'app/', (change) => Object.assign(health, change)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a failed write is reported, can be read meanwhile, and its latest value is stored once there is room', async () => {
    const { disk, health, vault } = setUp();
    disk.full = true;
    await vault.write('game/a', format, 'first');
    await vault.write('game/a', format, 'second');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(health.saveFailing).toBe(true);
    expect(await vault.readAll('game/', format.decode)).toEqual(['second']);

    disk.full = false;
    await jest.advanceTimersByTimeAsync(3000);
    expect(health.saveFailing).toBe(false);
    expect(format.decode(disk.rows.get('app/game/a'))).toEqual({ value: 'second' });
});

test('the warning stays while any one key is unsaved', async () => {
    const { disk, health, vault } = setUp();
    disk.full = true;
    await vault.write('a', format, 'waiting');
    disk.full = false;
    await vault.write('b', format, 'stored');
    expect(health.saveFailing).toBe(true);
});

test('a damaged record is kept aside and counted once, and the others open', async () => {
    const { disk, health, vault } = setUp({ 'app/game/a': '{"version":1,"da', 'app/game/b': format.encode('whole') });
    expect(await vault.readAll('game/', format.decode)).toEqual(['whole']);
    await vault.write('game/a', format, 'new');
    await vault.readAll('game/', format.decode);
    expect([...disk.rows.values()]).toContain('{"version":1,"da');
    expect(health.damaged).toBe(1);
});

test('a damaged record that cannot be copied aside stays where it is', async () => {
    const { disk, health, vault } = setUp({ 'app/a': 'broken' });
    disk.full = true;
    await vault.read('a', format.decode);
    disk.full = false;
    await vault.write('a', format, 'new');
    expect([...disk.rows]).toEqual([['app/a', 'broken']]);
    expect(health.damaged).toBe(1);
});

test('a record from a newer version is neither overwritten nor removed', async () => {
    const newer = '{"version":2,"data":{}}';
    const { disk, health, vault } = setUp({ 'app/a': newer });
    expect(await vault.read('a', format.decode)).toBeUndefined();
    await vault.write('a', format, 'older');
    await vault.remove('a');
    expect([...disk.rows]).toEqual([['app/a', newer]]);
    expect(health.newer).toBe(1);
});

test('a row that the device cannot read does not hide the others', async () => {
    const { disk, health, vault } = setUp({ 'app/game/a': 'huge', 'app/game/b': format.encode('whole') });
    disk.unreadable.add('app/game/a');
    expect(await vault.readAll('game/', format.decode)).toEqual(['whole']);
    expect(health.damaged).toBe(1);
});

test('a closed vault writes nothing, not even what it still owed', async () => {
    const { disk, vault } = setUp();
    disk.full = true;
    await vault.write('a', format, 'owed');
    vault.close();
    disk.full = false;
    await vault.write('b', format, 'late');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(disk.rows.size).toBe(0);
});
