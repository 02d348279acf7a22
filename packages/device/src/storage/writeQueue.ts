import type AsyncStorage from '@react-native-async-storage/async-storage';

export type Backend = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet'>;

const RETRY_MS = 3000;

/** Writes at once, keeps whatever failed, and tries it again until it is stored. `null` removes a key. */
export function createWriteQueue(backend: Backend, onFailing: (failing: boolean) => void) {
    const unsaved = new Map<string, string | null>();
    const failed = new Set<string>();
    let retry: ReturnType<typeof setTimeout> | undefined;
    let closed = false;

    async function attempt(key: string, text: string | null): Promise<boolean> {
        const stored = await (text === null ? backend.removeItem(key) : backend.setItem(key, text)).then(
            () => true,
            () => false
        );
        // A later write of this key answers for itself.
        if (closed || unsaved.get(key) !== text) return stored;
        const wasFailing = failed.size > 0;
        if (stored) {
            unsaved.delete(key);
            failed.delete(key);
        } else {
            failed.add(key);
            retry ??= setTimeout(retryFailed, RETRY_MS);
        }
        if (wasFailing !== failed.size > 0) onFailing(!wasFailing);
        return stored;
    }

    function retryFailed() {
        retry = undefined;
        for (const key of failed) void attempt(key, unsaved.get(key) ?? null);
    }

    return {
        /** What storage will hold once it takes writes again. Reads must prefer it. */
        unsaved: unsaved as ReadonlyMap<string, string | null>,
        /** Resolves to whether this first attempt stored it. */
        async put(key: string, text: string | null): Promise<boolean> {
            if (closed) return false;
            unsaved.set(key, text);
            return attempt(key, text);
        },
        close() {
            closed = true;
            clearTimeout(retry);
        },
    };
}
