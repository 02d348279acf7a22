import { MAX_PUSH_RECORDS, SyncFailure, type SyncRecord } from '@handball/shared/src/sync';

type Rejections = [record: SyncRecord, reason: string][];

const TOO_LARGE = 413;

/** Pushes any number of records, and returns those that the server will not take. They do not hold up the rest. */
export async function pushRecords(push: (records: SyncRecord[]) => Promise<void>, records: SyncRecord[]): Promise<Rejections> {
    const inTwo = async (at: number) => [
        ...(await pushRecords(push, records.slice(0, at))),
        ...(await pushRecords(push, records.slice(at))),
    ];
    if (records.length === 0) return [];
    if (records.length > MAX_PUSH_RECORDS) return inTwo(MAX_PUSH_RECORDS);
    try {
        await push(records);
        return [];
    } catch (error) {
        if (!(error instanceof SyncFailure)) throw error;
        if (error.status === TOO_LARGE) {
            return records.length > 1 ? inTwo(Math.ceil(records.length / 2)) : records.map((record) => [record, error.message]);
        }
        const reasons = new Map(error.rejected.map(({ index, reason }) => [records[index], reason]));
        const others = records.filter((record) => !reasons.has(record));
        if (others.length === records.length) throw error;
        const rejected = [...reasons].flatMap(([record, reason]): Rejections => (record ? [[record, reason]] : []));
        return [...rejected, ...(await pushRecords(push, others))];
    }
}
