import type { SyncRecord } from './syncRecord';

export interface PulledPage {
    /** Unread, since a later version of the app may have pushed them. Read each with `syncRecordSchema`. */
    records: unknown[];
    /** The server's own stamp, to send as `since` next time. */
    cursor: number;
    more: boolean;
}

/** The sync server, or its stand-in. Every call rejects with a `SyncFailure`. */
export interface SyncApi {
    requestToken(receipt: string, deviceId: string): Promise<string>;
    push(token: string, records: SyncRecord[]): Promise<void>;
    pull(token: string, since: number): Promise<PulledPage>;
    erase(token: string): Promise<void>;
}

export interface RejectedRecord {
    /** Its place in the push. */
    index: number;
    reason: string;
}

/** Over HTTP it is the status and the body `{ error: message, rejected }`. Status 0 means that no answer came. */
export class SyncFailure extends Error {
    constructor(
        readonly status: number,
        message: string,
        readonly rejected: RejectedRecord[] = []
    ) {
        super(message);
    }
}

const LOCAL_RECEIPT = /^local-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const isLocalReceipt = (receipt: string) => LOCAL_RECEIPT.test(receipt);
