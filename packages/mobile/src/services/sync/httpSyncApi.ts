import { epochMsSchema } from '@handball/shared';
import { SyncFailure, type SyncApi } from '@handball/shared/src/sync';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod/v3';

// Long enough for a full push over a sports hall's weak signal.
const TIMEOUT_MS = 60_000;

const tokenSchema = z.object({ token: z.string() });
const acceptedSchema = z.object({ accepted: z.number() });
const pageSchema = z.object({ records: z.array(z.unknown()), cursor: epochMsSchema, more: z.boolean() });
const failureSchema = z.object({
    error: z.string(),
    rejected: z.array(z.object({ index: z.number().int(), reason: z.string() })).optional(),
});

function failureOf(error: unknown): SyncFailure {
    const response = isAxiosError(error) ? error.response : undefined;
    if (!response) return new SyncFailure(0, 'The server could not be reached');
    const body = failureSchema.safeParse(response.data).data;
    return new SyncFailure(response.status, body?.error ?? `The server answered ${response.status}`, body?.rejected);
}

/** The sync server at `baseUrl`. */
export function createHttpSyncApi(baseUrl: string): SyncApi {
    const http = create({ baseURL: baseUrl, timeout: TIMEOUT_MS });

    // Every answer is checked, since a Wi-Fi sign-in page also says 200 and must not pass for an upload.
    async function call<T>(request: AxiosRequestConfig, answerSchema: z.ZodType<T>): Promise<T> {
        const response = await http.request<unknown>(request).catch((error: unknown) => Promise.reject(failureOf(error)));
        const answer = answerSchema.safeParse(response.data);
        if (!answer.success) throw new SyncFailure(0, 'The answer did not come from the sync server');
        return answer.data;
    }

    const bearing = (token: string) => ({ Authorization: `Bearer ${token}` });

    return {
        async requestToken(receipt, deviceId) {
            return (await call({ method: 'POST', url: '/sync/token', data: { receipt, deviceId } }, tokenSchema)).token;
        },
        async push(token, records) {
            await call({ method: 'POST', url: '/sync/push', headers: bearing(token), data: { records } }, acceptedSchema);
        },
        pull: (token, since) => call({ url: '/sync/pull', headers: bearing(token), params: { since } }, pageSchema),
        async erase(token) {
            await call({ method: 'DELETE', url: '/sync', headers: bearing(token) }, z.literal(''));
        },
    };
}
