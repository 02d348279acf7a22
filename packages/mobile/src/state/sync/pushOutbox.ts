import type { SyncRecord } from '@handball/shared/src/sync';
import { entryNameOf } from '../../services/sync/cloudContents';
import { nameOf, type OutboxEntry } from '../../services/sync/outbox';
import { pushRecords } from '../../services/sync/pushRecords';
import type { Connection } from './connection';
import { recordsOf } from './localRecords';

// A few games at a time, so that gathering them never keeps a tap waiting.
const BATCH_RECORDS = 400;

/** Entries that the server rejected, with its reason. They stay in the outbox. */
export type SetAside = WeakMap<OutboxEntry, string>;

const isFinishedGame = (record: SyncRecord) => record.kind === 'game' && (record.data?.status ?? 'finished') === 'finished';

/** Sends what the outbox names, and takes out of it whatever the server has confirmed. */
export async function pushOutbox(connection: Connection, setAside: SetAside) {
    const { api, token, outbox, cloud } = connection;
    let batch: { entry: OutboxEntry; records: SyncRecord[] }[] = [];
    let size = 0;

    async function send() {
        const unsent = batch.flatMap(({ records }) => records).filter(cloud.lacks);
        const rejected = new Map(await pushRecords((records) => api.push(token, records), unsent));
        unsent.filter((record) => !rejected.has(record)).forEach(cloud.remember);
        const reasons = new Map([...rejected].map(([record, reason]) => [entryNameOf(record), reason]));
        for (const { entry, records } of batch) {
            const reason = reasons.get(nameOf(entry));
            if (reason === undefined) outbox.settle(entry);
            else setAside.set(entry, reason);
            // This frees memory, and sends the game once more whole, which mends it if the cloud was erased while it ran.
            if (records.some(isFinishedGame)) cloud.forget(entry);
        }
        batch = [];
        size = 0;
    }

    for (const entry of outbox.list().filter((waiting) => !setAside.has(waiting))) {
        const records = await recordsOf(connection, entry);
        batch.push({ entry, records });
        size += records.length;
        if (size >= BATCH_RECORDS) await send();
    }
    await send();
}
