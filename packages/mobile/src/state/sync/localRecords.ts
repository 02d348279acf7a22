import { sharedSettingsSchema, type Match } from '@handball/shared';
import { SETTINGS_ID, type SyncRecord } from '@handball/shared/src/sync';
import type { OutboxEntry } from '../../services/sync/outbox';
import { loadReviews } from '../study/reviewsSlice';
import type { Phone } from './connection';

export async function findMatch({ store, services }: Phone, id: string): Promise<Match | undefined> {
    const current = store.getState().currentGame?.match;
    return current?.game.id === id ? current : services.games.load(id);
}

export async function reviewsOf({ store }: Phone) {
    await store.dispatch(loadReviews());
    return store.getState().reviews.byId;
}

/** Parsing leaves out the receipt and all else that belongs to this device. */
export const sharedSettingsOf = ({ store }: Phone) => sharedSettingsSchema.parse(store.getState().settings);

const recordOf = (kind: SyncRecord['kind'], id: string, data: { updatedAt: number }, deleted = false) =>
    ({ kind, id, updatedAt: data.updatedAt, deleted, data }) as SyncRecord;

/** The present records of what an outbox entry names. */
export async function recordsOf(phone: Phone, { kind, id, deletedAt }: OutboxEntry): Promise<SyncRecord[]> {
    if (kind === 'settings') {
        const settings = sharedSettingsOf(phone);
        return settings.updatedAt > 0 ? [recordOf(kind, id, settings)] : [];
    }
    if (kind === 'review') {
        const review = (await reviewsOf(phone))[id];
        return review ? [recordOf(kind, id, review)] : [];
    }
    if (deletedAt !== undefined) return [{ kind, id, updatedAt: deletedAt, deleted: true, data: null }];
    const match = await findMatch(phone, id);
    // The game goes last, so that no device lists it before its log is whole.
    return match
        ? [...match.events.map((event) => recordOf('event', event.id, event, event.deleted)), recordOf(kind, id, match.game)]
        : [];
}

export async function everythingOn(phone: Phone): Promise<OutboxEntry[]> {
    return [
        { kind: 'settings', id: SETTINGS_ID },
        ...(await phone.services.games.list()).map(({ game }) => ({ kind: 'game' as const, id: game.id })),
        ...Object.keys(await reviewsOf(phone)).map((id) => ({ kind: 'review' as const, id })),
    ];
}
