import { z } from 'zod/v3';
import { gameEventSchema, gameSchema } from '../game/records';
import { epochMsSchema, idSchema } from '../input/schemas';
import { sharedSettingsSchema } from '../settings/settings';
import { reviewStateSchema } from '../study/reviewState';

export const SETTINGS_ID = 'settings';
export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BYTES = 1024 * 1024;
export const PULL_PAGE_SIZE = 1000;

const envelope = z.object({ id: idSchema, updatedAt: epochMsSchema, deleted: z.boolean() });

const recordSchema = z.discriminatedUnion('kind', [
    // A deleted game keeps nothing but its id.
    envelope.extend({ kind: z.literal('game'), data: gameSchema.nullable() }),
    envelope.extend({ kind: z.literal('event'), data: gameEventSchema }),
    envelope.extend({ kind: z.literal('settings'), data: sharedSettingsSchema }),
    envelope.extend({ kind: z.literal('review'), data: reviewStateSchema }),
]);

export type SyncRecord = z.infer<typeof recordSchema>;

function idInside({ kind, id, deleted, data }: SyncRecord): string | undefined {
    if (data === null) return deleted ? id : undefined;
    return kind === 'settings' ? id : kind === 'review' ? data.questionId : data.id;
}

/** The envelope and its data say the same afterwards, so a merge may read either. */
function agreed(record: SyncRecord): SyncRecord {
    const { updatedAt } = record;
    if (record.kind === 'game') {
        const { deleted, data } = record;
        return {
            ...record,
            data: deleted || !data ? null : { ...data, updatedAt, clockUpdatedAt: data.clockUpdatedAt || updatedAt },
        };
    }
    if (record.kind === 'event') {
        const deleted = record.deleted || record.data.deleted;
        return { ...record, deleted, data: { ...record.data, updatedAt, deleted } };
    }
    return { ...record, data: { ...record.data, updatedAt } } as SyncRecord;
}

/** Fields that are not in a record's schema, such as a purchase receipt, are dropped. */
export const syncRecordSchema = recordSchema
    .refine((record) => idInside(record) === record.id, { path: ['data'], message: 'Must be the record that id names' })
    .transform(agreed);

export const recordKey = ({ kind, id }: Pick<SyncRecord, 'kind' | 'id'>) => `${kind}/${id}`;
