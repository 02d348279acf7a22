export type Group<T> = [T, ...T[]];

/** Items that share a key, in the order given. Hermes has no `Object.groupBy`. */
export function groupsOf<T>(items: readonly T[], keyOf: (item: T) => string | number): Group<T>[] {
    const groups = new Map<string | number, Group<T>>();
    for (const item of items) {
        const group = groups.get(keyOf(item));
        if (group) group.push(item);
        else groups.set(keyOf(item), [item]);
    }
    return [...groups.values()];
}
