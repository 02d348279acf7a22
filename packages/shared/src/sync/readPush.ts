import { z } from 'zod/v3';
import { SyncFailure, type RejectedRecord } from './syncApi';
import { MAX_PUSH_RECORDS, syncRecordSchema, type SyncRecord } from './syncRecord';

const bodySchema = z.object({ records: z.array(z.unknown()) });

export const firstProblem = ({ issues: [issue] }: z.ZodError) => [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');

/** The records of a push. If any is bad, the failure names all that are, and none is to be applied. */
export function readPush(body: unknown): SyncRecord[] {
    const sent = bodySchema.safeParse(body).data?.records;
    if (!sent) throw new SyncFailure(400, 'The body must be JSON of the form { "records": [ … ] }');
    if (sent.length > MAX_PUSH_RECORDS) {
        throw new SyncFailure(413, `A push holds at most ${MAX_PUSH_RECORDS} records; this has ${sent.length}`);
    }
    const results = sent.map((record) => syncRecordSchema.safeParse(record));
    const rejected = results.flatMap(({ error }, index): RejectedRecord[] =>
        error ? [{ index, reason: firstProblem(error) }] : []
    );
    if (rejected[0]) throw new SyncFailure(422, `Record ${rejected[0].index} is not valid: ${rejected[0].reason}`, rejected);
    return results.flatMap(({ data }) => data ?? []);
}
