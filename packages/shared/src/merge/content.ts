const byKey = ([a]: [string, unknown], [b]: [string, unknown]) => (a < b ? -1 : 1);

const withSortedKeys = (_key: string, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value) ? Object.fromEntries(Object.entries(value).sort(byKey)) : value;

/** The same text for the same record on every device, whatever the order of its keys. */
export const contentOf = (record: unknown) => JSON.stringify(record, withSortedKeys);

export const sameContent = (a: unknown, b: unknown) => compareContent(a, b) === 0;

/** Breaks a tie between two versions. Which way does not matter, only that every device agrees. */
export function compareContent(a: unknown, b: unknown): number {
    if (a === b) return 0;
    const [first, second] = [contentOf(a), contentOf(b)];
    return first === second ? 0 : first < second ? -1 : 1;
}
