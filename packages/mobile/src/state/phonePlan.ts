import type { SessionPlan } from '@handball/device';
import { reductionsEndedText } from '@handball/shared';
import { SYNC_URL } from '../services/sync/syncAddress';
import { noticeShown } from './notices/noticeSlice';
import { restoreSettings } from './settings/preferencesSlice';
import { createPhoneStore, type PhoneStore } from './store';
import { startSync } from './sync/startSync';
import { startWatchLink } from './watch/startWatchLink';

export const PHONE_PLAN: SessionPlan<PhoneStore> = {
    device: 'phone',
    storagePrefix: 'handball/',
    createStore: createPhoneStore,
    restore: (store) => store.dispatch(restoreSettings()),
    start(store, services) {
        const stops = [startWatchLink(store, services), SYNC_URL ? startSync(store, services, SYNC_URL) : undefined];
        return () => stops.forEach((stop) => stop?.());
    },
    onAlerts(store, alerts, { match }) {
        for (const alert of alerts) {
            if (alert.kind === 'reductionsEnded') store.dispatch(noticeShown(reductionsEndedText(match.game, alert.reductions)));
        }
    },
};
