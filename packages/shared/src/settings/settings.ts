import { z } from 'zod/v3';
import { epochMsSchema } from '../input/schemas';

export const settingsSchema = z.object({
    /** "+2 min" also stops the clock (2:8). */
    stopClockForPunishments: z.boolean().default(false),
    /** 0 until the referee first changes a setting. */
    updatedAt: epochMsSchema.default(0),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
