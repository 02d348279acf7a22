import type { LinkListener, WatchLink } from './watchLink';

/** The delay, in milliseconds, of each copy of a message that arrives: none drops it, two repeat it, unequal ones reorder. */
export type Fate = (text: string) => number[];

const AT_ONCE: Fate = () => [0];

/** Both ends of a link in one process. */
export function createLoopback() {
    const listeners: Partial<Record<'phone' | 'watch', LinkListener>> = {};
    let fate = AT_ONCE;

    const end = (own: 'phone' | 'watch', other: 'phone' | 'watch'): WatchLink => ({
        send(text) {
            const deliver = () => listeners[other]?.onMessage(text);
            for (const delayMs of fate(text)) {
                if (delayMs > 0) setTimeout(deliver, delayMs);
                else void Promise.resolve().then(deliver);
            }
        },
        open(listener) {
            listeners[own] = listener;
            listener.onConnected();
            return () => delete listeners[own];
        },
    });

    return {
        phone: end('phone', 'watch'),
        watch: end('watch', 'phone'),
        /** Changes what happens to messages without telling either end. */
        setFate: (next: Fate) => void (fate = next),
        disconnect: () => void (fate = () => []),
        reconnect(next = AT_ONCE) {
            fate = next;
            Object.values(listeners).forEach((listener) => listener.onConnected());
        },
    };
}
