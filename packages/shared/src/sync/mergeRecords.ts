import { laterOf, mergeEvent, mergeGame } from '../merge/versions';
import { mergeSettings } from './mergeSettings';
import { recordKey, type SyncRecord } from './syncRecord';

/** Two versions of one record. Returns `a` itself if `b` adds nothing. */
export function mergeRecord(a: SyncRecord, b: SyncRecord): SyncRecord {
    const withData = (data: NonNullable<SyncRecord['data']>, deleted = false) =>
        data === a.data ? a : ({ ...a, data, deleted, updatedAt: data.updatedAt } as SyncRecord);
    if (a.kind === 'event' && b.kind === 'event') {
        const event = mergeEvent(a.data, b.data);
        return withData(event, event.deleted);
    }
    if (a.deleted !== b.deleted) return a.deleted ? a : b;
    if (a.kind === 'game' && b.kind === 'game' && a.data && b.data) return withData(mergeGame(a.data, b.data));
    if (a.kind === 'settings' && b.kind === 'settings') return withData(mergeSettings(a.data, b.data), a.deleted);
    return laterOf(a, b);
}

export const gameIdOf = (record: SyncRecord) => (record.kind === 'event' ? record.data.gameId : undefined);

/**
 * What a push changes: one merged version of each record that it adds to, and the games that it deletes, whose events go too.
 * `held` must have the stored versions of the pushed records, and of the games that pushed events belong to.
 */
export function changesOfPush(held: ReadonlyMap<string, SyncRecord>, pushed: SyncRecord[]) {
    const merged = new Map<string, SyncRecord>();
    const latest = (key: string) => merged.get(key) ?? held.get(key);
    for (const record of pushed) {
        const before = latest(recordKey(record));
        const after = before ? mergeRecord(before, record) : record;
        if (after !== before) merged.set(recordKey(record), after);
    }
    const isOrphan = (record: SyncRecord) =>
        record.kind === 'event' && latest(recordKey({ kind: 'game', id: record.data.gameId }))?.deleted;
    const records = [...merged.values()].filter((record) => !isOrphan(record));
    return { records, deletedGameIds: records.filter(({ kind, deleted }) => kind === 'game' && deleted).map(({ id }) => id) };
}
