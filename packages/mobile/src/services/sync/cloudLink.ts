import type { Vault } from '@handball/device';
import { epochMsSchema, idSchema, versionedFormat } from '@handball/shared';
import { z } from 'zod/v3';

const KEY = 'sync/link';

const linkSchema = z.object({
    deviceId: idSchema,
    /** Absent until this device has a token and all that it held by then is in the outbox. */
    grant: z.object({ receipt: z.string(), token: z.string() }).optional(),
    cursor: epochMsSchema,
    /** The cursor before the first record that this version could not take. The next launch reads on from there. */
    rereadFrom: epochMsSchema.optional(),
    /** How many of this device's records were damaged when everything was last read from the cloud. */
    damagedSeen: z.number().optional(),
    /** Games that another device deleted while they were being played here. */
    keptGameIds: z.array(idSchema),
});
const linkFormat = versionedFormat(1, linkSchema);

export type CloudLink = Awaited<ReturnType<typeof openCloudLink>>;

/** Where this device stands with the server. */
export async function openCloudLink(vault: Vault, newId: () => string) {
    let link = (await vault.read(KEY, linkFormat.decode)) ?? { deviceId: newId(), cursor: 0, keptGameIds: [] };
    link = { ...link, cursor: link.rereadFrom ?? link.cursor, rereadFrom: undefined };
    return {
        read: () => link,
        // A write that fails leaves an earlier position in storage, which only costs a repeat.
        async change(change: Partial<typeof link>) {
            link = { ...link, ...change };
            await vault.write(KEY, linkFormat, link);
        },
    };
}
