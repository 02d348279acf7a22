import { laterOf } from '@handball/shared';
import { groupsOf } from '@handball/shared/src/groups';
import { gameIdOf, mergeSettings, syncRecordSchema, type SyncRecord } from '@handball/shared/src/sync';
import { entryNameOf } from '../../services/sync/cloudContents';
import { storeSettings } from '../settings/preferencesSlice';
import { storeReview } from '../study/reviewsSlice';
import { NotStored, type Connection } from './connection';
import { reviewsOf, sharedSettingsOf } from './localRecords';
import { receiveGame } from './receiveGame';

/** Merges the records of one game, one review or the settings, and resolves to whether they are in storage. */
async function receive(connection: Connection, records: [SyncRecord, ...SyncRecord[]]): Promise<boolean> {
    const { store } = connection;
    const [record] = records;
    if (record.kind === 'settings') {
        const merged = mergeSettings(sharedSettingsOf(connection), record.data);
        return store.dispatch(storeSettings({ ...store.getState().settings, ...merged }));
    }
    if (record.kind === 'review') {
        const own = (await reviewsOf(connection))[record.id];
        return store.dispatch(storeReview(own ? laterOf(own, record.data) : record.data));
    }
    return receiveGame(connection, gameIdOf(record) ?? record.id, records);
}

/** Resolves to false if the page holds something that only a later version of the app can read or overwrite. */
async function receivePage(connection: Connection, page: unknown[]): Promise<boolean> {
    const records = page.flatMap((record) => syncRecordSchema.safeParse(record).data ?? []);
    let whole = records.length === page.length;
    records.forEach(connection.cloud.remember);
    for (const group of groupsOf(records, entryNameOf)) {
        if (await receive(connection, group)) continue;
        if (connection.store.getState().storageHealth.saveFailing) throw new NotStored();
        whole = false;
    }
    return whole;
}

/** Pulls all that is new. The cursor moves after each page, once that page is stored. */
export async function pullChanges(connection: Connection) {
    const { api, token, link } = connection;
    for (let more = true; more;) {
        const { cursor, rereadFrom } = link.read();
        const page = await api.pull(token, cursor);
        const whole = await receivePage(connection, page.records);
        if (page.cursor !== cursor)
            await link.change({ cursor: page.cursor, rereadFrom: whole ? rereadFrom : (rereadFrom ?? cursor) });
        more = page.more;
    }
}
