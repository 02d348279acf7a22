import { SyncFailure, type SyncApi } from '@handball/shared/src/sync';
import { createCloudContents } from '../../services/sync/cloudContents';
import { openCloudLink } from '../../services/sync/cloudLink';
import { createHttpSyncApi } from '../../services/sync/httpSyncApi';
import { NotStored, type Connection, type Phone } from './connection';
import { pullChanges } from './pullChanges';
import { everythingOn, findMatch } from './localRecords';
import type { SyncReport } from './syncSlice';
import { pushOutbox, type SetAside } from './pushOutbox';

export type SyncClient = Awaited<ReturnType<typeof openSyncClient>>;

export interface Round {
    receipt: string;
    /** Sync was just turned on: everything goes up and comes down. */
    fromScratch: boolean;
    /** Also sends what the server has rejected. */
    retryRejected: boolean;
    /** Once it is false, no further request is made. */
    isWanted(): boolean;
}

function phaseAfter(error: unknown): SyncReport['phase'] {
    if (error instanceof NotStored) return 'notStored';
    return error instanceof SyncFailure && (error.status === 401 || error.status === 403) ? 'paused' : 'unreachable';
}

/** Talks to the server at an address, or to a stand-in. Its calls must not overlap. */
export async function openSyncClient(phone: Phone, server: string | SyncApi) {
    const { services, outbox } = phone;
    const api = typeof server === 'string' ? createHttpSyncApi(server) : server;
    const link = await openCloudLink(services.vault, services.context().newId);
    let cloud = createCloudContents();
    let setAside: SetAside = new WeakMap();

    const unlink = () => link.change({ grant: undefined, cursor: 0, rereadFrom: undefined });

    /** A new token may belong to another purchase or to an emptied server, so nothing is taken as sent. */
    async function relink(receipt: string, requestToken: SyncApi['requestToken']) {
        await unlink();
        const token = await requestToken(receipt, link.read().deviceId);
        cloud = createCloudContents();
        const queued = await Promise.all((await everythingOn(phone)).map(outbox.add));
        if (queued.includes(false)) throw new NotStored();
        await link.change({ grant: { receipt, token } });
        return token;
    }

    async function exchange({ receipt, fromScratch, retryRejected, isWanted }: Round) {
        const ifWanted =
            <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
            (...args: Args) =>
                isWanted() ? call(...args) : Promise.reject(new Error('Sync was turned off'));
        if (retryRejected) setAside = new WeakMap();
        await outbox.restore();
        const { grant } = link.read();
        const token = !fromScratch && grant?.receipt === receipt ? grant.token : await relink(receipt, ifWanted(api.requestToken));
        const connection: Connection = {
            ...phone,
            api: { push: ifWanted(api.push), pull: ifWanted(api.pull) },
            token,
            link,
            cloud,
        };
        await pushOutbox(connection, setAside);
        await pullChanges(connection);

        // A game that was damaged here would come back with its latest changes alone, and so with a wrong score.
        const { damaged } = phone.store.getState().storageHealth;
        if (damaged <= (link.read().damagedSeen ?? 0)) return;
        await link.change({ cursor: 0, damagedSeen: damaged });
        await pullChanges(connection);
    }

    async function countKeptGames() {
        const matches = await Promise.all(link.read().keptGameIds.map((id) => findMatch(phone, id)));
        return matches.filter(Boolean).length;
    }

    return {
        /** One upload and one download. A failure is told in the report. */
        async sync(round: Round): Promise<SyncReport> {
            const phase = await exchange(round).then(() => 'synced' as const, phaseAfter);
            if (phase === 'paused') await unlink();
            return {
                phase,
                rejections: outbox.list().flatMap((entry) => setAside.get(entry) ?? []),
                needsUpdate: link.read().rereadFrom !== undefined,
                keptGames: await countKeptGames(),
            };
        },

        hasUnsent: () => outbox.list().some((entry) => !setAside.has(entry)),

        async erase(receipt: string) {
            await unlink();
            await api.erase(await api.requestToken(receipt, link.read().deviceId));
        },
    };
}
