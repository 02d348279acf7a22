import { changesOfPush, gameIdOf } from './mergeRecords';
import { readPush } from './readPush';
import { isLocalReceipt, SyncFailure, type SyncApi } from './syncApi';
import { MAX_PUSH_BYTES, PULL_PAGE_SIZE, recordKey, type SyncRecord } from './syncRecord';

export interface SyncSwitches {
    /** Awaited before each call is served. */
    delay?: () => Promise<unknown>;
    /** `beforeApplying` loses the request; `afterApplying` loses only the answer. */
    fail?: 'beforeApplying' | 'afterApplying';
    refuse?: 401 | 403;
}

interface Store {
    records: Map<string, SyncRecord>;
    stamps: Map<string, number>;
}

const overTheWire = (value: unknown): unknown => JSON.parse(JSON.stringify(value));

/** The sync server's stand-in, in memory. Set its `switches` at any time. */
export function createMemorySync(): SyncApi & { switches: SyncSwitches } {
    const switches: SyncSwitches = {};
    const stores = new Map<string, Store>();
    const devices = new Map<string, { token: string; store: Store }>();
    let counter = 0;

    async function serve<T>(answer: () => T): Promise<T> {
        await switches.delay?.();
        if (switches.fail === 'beforeApplying') throw new SyncFailure(0, 'No connection');
        if (switches.refuse) throw new SyncFailure(switches.refuse, 'Refused');
        const result = answer();
        if (switches.fail) throw new SyncFailure(0, 'No answer');
        return result;
    }

    function storeOf(token: string): Store {
        const device = [...devices.values()].find((known) => known.token === token);
        if (!device) throw new SyncFailure(401, 'The token is not known');
        return device.store;
    }

    function issueToken(receipt: string, deviceId: string) {
        if (!isLocalReceipt(receipt)) throw new SyncFailure(403, 'The purchase could not be verified');
        const store = stores.get(receipt) ?? { records: new Map(), stamps: new Map() };
        stores.set(receipt, store);
        const token = `token-${++counter}`;
        devices.set(`${receipt} ${deviceId}`, { token, store });
        return token;
    }

    function apply({ records, stamps }: Store, sent: SyncRecord[]) {
        const body = JSON.stringify({ records: sent });
        if (new TextEncoder().encode(body).length > MAX_PUSH_BYTES) throw new SyncFailure(413, 'A push is at most 1 MB');
        const changes = changesOfPush(records, readPush(JSON.parse(body)));
        for (const record of changes.records) {
            records.set(recordKey(record), record);
            stamps.set(recordKey(record), ++counter);
        }
        for (const [key, record] of records) {
            if (changes.deletedGameIds.some((id) => id === gameIdOf(record))) records.delete(key);
        }
    }

    function pageOf({ records, stamps }: Store, since: number) {
        const newer = [...records]
            .map(([key, record]) => ({ record, stamp: stamps.get(key) ?? 0 }))
            .filter(({ stamp }) => stamp > since)
            .sort((a, b) => a.stamp - b.stamp);
        const page = newer.slice(0, PULL_PAGE_SIZE);
        return {
            records: page.map(({ record }) => overTheWire(record)),
            cursor: page[page.length - 1]?.stamp ?? since,
            more: newer.length > page.length,
        };
    }

    return {
        switches,
        requestToken: (receipt, deviceId) => serve(() => issueToken(receipt, deviceId)),
        push: (token, records) => serve(() => apply(storeOf(token), records)),
        pull: (token, since) => serve(() => pageOf(storeOf(token), since)),
        erase: (token) => serve(() => storeOf(token).records.clear()),
    };
}
