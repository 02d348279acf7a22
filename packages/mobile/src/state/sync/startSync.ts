import { selectLiveMatch, type Services } from '@handball/device';
import type { SyncApi } from '@handball/shared/src/sync';
import { AppState } from 'react-native';
import { createOutbox } from '../../services/sync/outbox';
import { noticeShown } from '../notices/noticeSlice';
import type { PhoneStore, RootState } from '../store';
import type { SyncClient } from './syncClient';
import { startSchedule, type RoundEnd, type SyncSchedule } from './syncSchedule';
import { eraseEnded, syncBegunAnew, syncReported } from './syncSlice';
import { trackChanges } from './trackChanges';

const receiptInUse = ({ settings }: RootState) =>
    settings.isPaid && settings.syncEnabled ? settings.purchaseReceiptId : undefined;

/** Keeps this device in step with a server while the settings say so, and returns what ends that. */
export function startSync(store: PhoneStore, services: Services, server: string | SyncApi): () => void {
    const phone = { store, services, outbox: createOutbox(services.vault) };
    let client: SyncClient | undefined;
    let schedule: SyncSchedule | undefined;
    let lastInLine: Promise<unknown> = Promise.resolve();
    let retryRejected = false;

    /** One at a time, so that no upload can land after an erasure. The client is a large chunk, loaded when first needed. */
    function withClient<T>(work: (client: SyncClient) => Promise<T>): Promise<T> {
        const done = lastInLine.then(async () =>
            work((client ??= await (await import('./syncClient')).openSyncClient(phone, server)))
        );
        lastInLine = done.catch(() => undefined);
        return done;
    }

    function follow(receipt: string | undefined, fromScratch: boolean) {
        schedule?.stop();
        schedule = undefined;
        if (!receipt) return;
        const isWanted = () => schedule === own;
        const runRound = async (opened: SyncClient): Promise<RoundEnd> => {
            const round = { receipt, fromScratch, retryRejected, isWanted };
            fromScratch = retryRejected = false;
            const report = await opened.sync(round);
            if (isWanted()) store.dispatch(syncReported(report));
            if (report.phase === 'synced') return opened.hasUnsent() ? 'moreToSend' : 'done';
            return report.phase === 'paused' ? 'paused' : 'failed';
        };
        function notLoaded(): RoundEnd {
            store.dispatch(syncReported({ phase: 'unreachable' }));
            return 'failed';
        }
        const own = startSchedule(
            () => withClient(runRound).catch(notLoaded),
            () => selectLiveMatch(store.getState()) !== undefined
        );
        schedule = own;
    }

    async function erase(receipt = '') {
        const outcome = await withClient((opened) => opened.erase(receipt)).then(
            () => 'The cloud copy was erased',
            (error: Error) => `The cloud copy was not erased. ${error.message}`
        );
        store.dispatch(eraseEnded());
        store.dispatch(noticeShown(outcome));
    }

    let seen = store.getState();
    function onStoreChange() {
        const [before, now] = [seen, store.getState()];
        seen = now;
        if (receiptInUse(now) !== receiptInUse(before)) {
            follow(receiptInUse(now), true);
            store.dispatch(syncBegunAnew());
        }
        if (now.sync.requests !== before.sync.requests) {
            retryRejected = true;
            schedule?.runNow();
        }
        if (now.sync.erasing && !before.sync.erasing) void erase(now.settings.purchaseReceiptId);
    }

    const stopTracking = trackChanges(phone, () => schedule?.runSoon());
    const unsubscribe = store.subscribe(onStoreChange);
    const foreground = AppState.addEventListener('change', (status) => status === 'active' && schedule?.wake());
    follow(receiptInUse(seen), false);

    return () => {
        follow(undefined, false);
        stopTracking();
        unsubscribe();
        foreground.remove();
    };
}
