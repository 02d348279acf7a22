import { platformLink, startPhoneEnd, type Services } from '@handball/device';
import type { PhoneStore } from '../store';

export const startWatchLink = (store: PhoneStore, services: Services) =>
    platformLink ? startPhoneEnd(platformLink, store, services, () => store.getState().settings.isPaid) : undefined;
