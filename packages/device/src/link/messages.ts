import { gameEventSchema, gameSchema, idSchema, versionedFormat } from '@handball/shared';
import { z } from 'zod/v3';
import type { WatchLink } from './watchLink';

// The game's record carries the clock anchor.
const copySchema = z.object({ game: gameSchema, events: z.array(gameEventSchema) });

/** Phone to watch: there is something to ask for. */
const nudgeSchema = z.object({ kind: z.literal('nudge') });

/** Watch to phone. `holds` acknowledges the version of the phone's state that the watch has stored. */
const requestSchema = z.object({
    kind: z.literal('request'),
    id: idSchema,
    holds: idSchema.optional(),
    unsent: z.array(copySchema),
});

/** Phone to watch. It acknowledges the request named in `to`, all of which is stored. */
const replySchema = z.object({
    kind: z.literal('reply'),
    to: idSchema,
    version: idSchema,
    paid: z.boolean(),
    /** The game to run, with the events that the watch lacks. */
    live: copySchema.optional(),
    /** `live` builds on nothing that was exchanged before this request. */
    fromScratch: z.boolean(),
});

const messageSchema = z.discriminatedUnion('kind', [nudgeSchema, requestSchema, replySchema]);
const messageFormat = versionedFormat(1, messageSchema);

export type SyncRequest = z.infer<typeof requestSchema>;
export type SyncReply = z.infer<typeof replySchema>;
export type Message = z.infer<typeof messageSchema>;

export const sendMessage = (link: WatchLink, message: Message) => link.send(messageFormat.encode(message));

/** Absent for a message that is damaged or from a later version. It then goes unacknowledged, like one that was lost. */
export const readMessage = (text: string): Message | undefined => messageFormat.decode(text).value;
