import type { Services } from '@handball/device';
import type { SyncApi } from '@handball/shared/src/sync';
import type { CloudContents } from '../../services/sync/cloudContents';
import type { CloudLink } from '../../services/sync/cloudLink';
import type { Outbox } from '../../services/sync/outbox';
import type { PhoneStore } from '../store';

/** The phone's side of sync. */
export interface Phone {
    store: PhoneStore;
    services: Services;
    outbox: Outbox;
}

/** What an upload and a download work with. */
export interface Connection extends Phone {
    api: Pick<SyncApi, 'push' | 'pull'>;
    token: string;
    link: CloudLink;
    cloud: CloudContents;
}

/** The device's own storage took no write. */
export class NotStored extends Error {}
