import { contentOf } from '@handball/shared';
import { gameIdOf, recordKey, type SyncRecord } from '@handball/shared/src/sync';
import { nameOf, type OutboxEntry } from './outbox';

export type CloudContents = ReturnType<typeof createCloudContents>;

/** The name of the outbox entry that stands for a record. */
export const entryNameOf = (record: SyncRecord) =>
    nameOf({ kind: record.kind === 'event' ? 'game' : record.kind, id: gameIdOf(record) ?? record.id });

/** What the cloud is known to hold, so that neither a pulled record nor a game's unchanged events are sent. Losing it is harmless. */
export function createCloudContents() {
    const byEntry = new Map<string, Map<string, string>>();
    return {
        remember(record: SyncRecord) {
            const contents = byEntry.get(entryNameOf(record)) ?? new Map<string, string>();
            byEntry.set(entryNameOf(record), contents.set(recordKey(record), contentOf(record.data)));
        },
        lacks: (record: SyncRecord) => byEntry.get(entryNameOf(record))?.get(recordKey(record)) !== contentOf(record.data),
        forget: (entry: OutboxEntry) => byEntry.delete(nameOf(entry)),
    };
}
