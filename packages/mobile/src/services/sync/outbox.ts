import type { Vault } from '@handball/device';
import { epochMsSchema, versionedFormat } from '@handball/shared';
import { z } from 'zod/v3';

const FOLDER = 'sync/outbox/';

const entrySchema = z.object({
    /** A game's entry stands for its events too. */
    kind: z.enum(['game', 'settings', 'review']),
    id: z.string(),
    /** Only this makes a deletion. A game that merely cannot be read must not vanish from other devices. */
    deletedAt: epochMsSchema.optional(),
});
const entryFormat = versionedFormat(1, entrySchema);

export type OutboxEntry = z.infer<typeof entrySchema>;
export type Outbox = ReturnType<typeof createOutbox>;

export const nameOf = ({ kind, id }: OutboxEntry) => `${kind}/${id}`;

/** Names what the cloud may lack. Each entry has a key of its own, so adding one costs the same however many wait. */
export function createOutbox(vault: Vault) {
    // Every change puts a new object here, which is how an upload tells that it was overtaken.
    const entries = new Map<string, OutboxEntry>();
    let restored = false;

    const write = (entry: OutboxEntry) => vault.write(FOLDER + nameOf(entry), entryFormat, entry);

    return {
        /** Resolves to false if the entry could not be stored yet. */
        async add(entry: OutboxEntry): Promise<boolean> {
            const before = entries.get(nameOf(entry));
            if (before?.deletedAt !== undefined) return true;
            entries.set(nameOf(entry), entry);
            return (before && entry.deletedAt === undefined) || write(entry);
        },

        /** Takes an entry out, unless what it names has changed again. */
        settle(entry: OutboxEntry) {
            if (entries.get(nameOf(entry)) !== entry) return;
            entries.delete(nameOf(entry));
            void vault.remove(FOLDER + nameOf(entry));
        },

        /** Reads what earlier runs left. Adding does not need it, so it waits until there is a connection to use. */
        async restore() {
            if (restored) return;
            for (const entry of await vault.readAll(FOLDER, entryFormat.decode)) {
                if (!entries.has(nameOf(entry))) entries.set(nameOf(entry), entry);
            }
            restored = true;
        },

        list: () => [...entries.values()],
        ofGame: (id: string) => entries.get(nameOf({ kind: 'game', id })),
    };
}
