import { firstProblem } from '@handball/shared/src/sync';
import { z } from 'zod/v3';

const settingsSchema = z.object({
    PORT: z.coerce.number().int().min(0).max(65535).default(8787),
    HOST: z.string().default('127.0.0.1'),
    DATABASE_URL: z.string().optional(),
    DATA_DIR: z.string().default('data'),
    ACCEPT_LOCAL_RECEIPTS: z.enum(['0', '1']).default('0'),
    /** How many proxies stand in front, so that limits count a client and not the proxy. */
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

export type ServerSettings = z.infer<typeof settingsSchema>;

export function readSettings(env: Record<string, string | undefined>): ServerSettings {
    const { data, error } = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
    if (error) throw new Error(firstProblem(error));
    return data;
}
