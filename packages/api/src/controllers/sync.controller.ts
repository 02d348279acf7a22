import { epochMsSchema, idSchema } from '@handball/shared';
import { firstProblem, readPush, SyncFailure } from '@handball/shared/src/sync';
import type { Request, Response } from 'express';
import { z } from 'zod/v3';
import type { DeviceResponse } from '../middleware/requireDevice';
import type { Records } from '../services/records.service';
import type { Tokens } from '../services/tokens.service';

const tokenRequestSchema = z.object({ receipt: z.string().min(1), deviceId: idSchema });
const pullQuerySchema = z.object({
    since: z
        .string()
        .regex(/^\d+$/, 'Must be 0, or the cursor of an earlier pull')
        .default('0')
        .transform(Number)
        .pipe(epochMsSchema),
});

function read<T>(schema: z.ZodType<T, z.ZodTypeDef, unknown>, input: unknown): T {
    const { data, error } = schema.safeParse(input ?? {});
    if (error) throw new SyncFailure(400, firstProblem(error));
    return data;
}

export const createSyncController = (tokens: Tokens, records: Records) => ({
    async token(request: Request, response: Response) {
        const { receipt, deviceId } = read(tokenRequestSchema, request.body);
        response.json({ token: await tokens.issue(receipt, deviceId) });
    },

    async push(request: Request, response: DeviceResponse) {
        const pushed = readPush(request.body);
        await records.push(response.locals.purchaseId, pushed);
        response.json({ accepted: pushed.length });
    },

    async pull(request: Request, response: DeviceResponse) {
        response.json(await records.pull(response.locals.purchaseId, read(pullQuerySchema, request.query).since));
    },

    async erase(_: Request, response: DeviceResponse) {
        await records.erase(response.locals.purchaseId);
        response.status(204).end();
    },
});
