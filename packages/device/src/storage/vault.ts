import type { Decoder, Format } from '@handball/shared';
import { createWriteQueue, type Backend } from './writeQueue';

const ASIDE = 'damaged/';

export interface StorageHealth {
    saveFailing: boolean;
    /** How many records could not be read and are kept as they were found. */
    damaged: number;
    /** How many records a later version of the app wrote. */
    newer: number;
}

type WriteListener = (name: string, removing: boolean) => void;

export type Vault = ReturnType<typeof createVault>;

/** Versioned values under one prefix. What cannot be read is never overwritten. */
export function createVault(backend: Backend, prefix: string, report: (health: Partial<StorageHealth>) => void) {
    const queue = createWriteQueue(backend, (saveFailing) => report({ saveFailing }));
    const untouchable = new Set<string>();
    const writeListeners = new Set<WriteListener>();
    const found = { damaged: new Set<string>(), newer: new Set<string>() };

    function note(problem: keyof typeof found, key: string) {
        if (!found[problem].has(key)) report({ [problem]: found[problem].add(key).size });
    }

    /** Frees the key, but only once its text is safe elsewhere. */
    async function setAside(key: string, text: string) {
        const asideKey = `${prefix}${ASIDE}${key.slice(prefix.length)}/${Date.now()}`;
        await backend.setItem(asideKey, text);
        await backend.removeItem(key);
        untouchable.delete(key);
        return asideKey;
    }

    async function open<T>(key: string, stored: string | null, decode: Decoder<T>): Promise<T | undefined> {
        const text = queue.unsaved.has(key) ? queue.unsaved.get(key) : stored;
        if (text === null || text === undefined) return undefined;
        const { value, problem } = decode(text);
        if (problem && !untouchable.has(key)) {
            untouchable.add(key);
            note(problem, problem === 'damaged' ? await setAside(key, text).catch(() => key) : key);
        }
        return value;
    }

    async function readKey<T>(key: string, decode: Decoder<T>): Promise<T | undefined> {
        try {
            return await open(key, await backend.getItem(key), decode);
        } catch {
            untouchable.add(key);
            note('damaged', key);
            return undefined;
        }
    }

    async function put(name: string, text: string | null) {
        if (untouchable.has(prefix + name)) return false;
        writeListeners.forEach((listener) => listener(name, text === null));
        return queue.put(prefix + name, text);
    }

    return {
        read: <T>(name: string, decode: Decoder<T>) => readKey(prefix + name, decode),

        /** Every readable value whose name starts with `folder`. */
        async readAll<T>(folder: string, decode: Decoder<T>): Promise<T[]> {
            const allKeys = [...new Set([...(await backend.getAllKeys()), ...queue.unsaved.keys()])];
            allKeys.filter((key) => key.startsWith(prefix + ASIDE)).forEach((key) => note('damaged', key));
            const keys = allKeys.filter((key) => key.startsWith(prefix + folder));
            // One unreadable row fails a whole batch on Android, and must not take the others with it.
            const values = await backend.multiGet(keys).then(
                (pairs) => pairs.map(([key, text]) => open(key, text, decode)),
                () => keys.map((key) => readKey(key, decode))
            );
            return (await Promise.all(values)).filter((value) => value !== undefined);
        },

        /** Resolves to whether it is stored yet. A failed write is reported and retried, so callers need not wait. */
        write: <T>(name: string, format: Format<T>, value: T) => put(name, format.encode(value)),
        remove: (name: string) => put(name, null),
        /** What the listener writes goes to storage ahead of the write that it hears of. Returns what ends the listening. */
        beforeEachWrite(listener: WriteListener) {
            writeListeners.add(listener);
            return () => void writeListeners.delete(listener);
        },
        close: queue.close,
    };
}
