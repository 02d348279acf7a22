import { receiveChanges, selectLiveMatch } from '@handball/device';
import { gameEventSchema, versionedFormat } from '@handball/shared';
import type { SyncRecord } from '@handball/shared/src/sync';
import { discardGame } from '../games/discardGame';
import type { Connection } from './connection';
import { findMatch } from './localRecords';

const HELD = 'sync/held/';
const heldFormat = versionedFormat(1, gameEventSchema.array());

async function receiveDeletion(connection: Connection, id: string): Promise<boolean> {
    const { store, services, outbox, link } = connection;
    const { keptGameIds } = link.read();
    if (keptGameIds.includes(id)) return true;
    const isHere = await findMatch(connection, id);
    if (selectLiveMatch(store.getState())?.game.id === id) {
        await link.change({ keptGameIds: [...keptGameIds, id] });
        return true;
    }
    if (isHere) await store.dispatch(discardGame(id));
    void services.vault.remove(HELD + id);
    // `discardGame` does not wait for storage, and the cursor must.
    const removed = await services.games.remove(id);
    const entry = outbox.ofGame(id);
    if (entry) outbox.settle(entry);
    return removed;
}

/** Takes in the pulled records of one game, and resolves to whether they are in storage. */
export async function receiveGame(connection: Connection, id: string, records: SyncRecord[]): Promise<boolean> {
    const { store, services, outbox } = connection;
    const game = records.find((record) => record.kind === 'game')?.data;
    if (game === null) return receiveDeletion(connection, id);

    const held = (await services.vault.read(HELD + id, heldFormat.decode)) ?? [];
    const pulled = records.flatMap((record) => (record.kind === 'event' ? [record.data] : []));
    const events = [...new Map([...held, ...pulled].map((event) => [event.id, event])).values()];
    if (outbox.ofGame(id)?.deletedAt !== undefined) return true;
    // Events often come a page before their game, and wait for it in storage.
    if (!game && !(await findMatch(connection, id))) return services.vault.write(HELD + id, heldFormat, events);

    const stored = await store.dispatch(receiveChanges(id, { game, events }));
    if (stored && held.length > 0) void services.vault.remove(HELD + id);
    return stored;
}
