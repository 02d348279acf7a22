import type { SessionPlan } from '@handball/device';
import { reductionsEndedText } from '@handball/shared';
import { noticeShown } from './notices/noticeSlice';
import { restoreSettings } from './settings/preferencesSlice';
import { createPhoneStore, type PhoneStore } from './store';

export const PHONE_PLAN: SessionPlan<PhoneStore> = {
    device: 'phone',
    storagePrefix: 'handball/',
    createStore: createPhoneStore,
    restore: (store) => store.dispatch(restoreSettings()),
    onAlerts(store, alerts, { match }) {
        for (const alert of alerts) {
            if (alert.kind === 'reductionsEnded') store.dispatch(noticeShown(reductionsEndedText(match.game, alert.reductions)));
        }
    },
};
