import type { WriterClaim, WriterEvents } from './soleWriter';

/** Two tabs that both wrote would overwrite each other's entries, so a Web Lock picks one. */
export function claimSoleWriter(name: string, events: WriterEvents): WriterClaim {
    if (!window.isSecureContext) throw new Error('Open the app over https or on localhost: only there can it keep games safe.');
    let waiting = new AbortController();
    let letGo: (() => void) | undefined;

    function request(options: LockOptions) {
        let held = false;
        const hold = (lock: Lock | null) => {
            if (!lock) return standBy();
            held = true;
            // Asks the browser not to clear the games when the disk runs low. It may say no.
            void navigator.storage.persist();
            events.onGained();
            return new Promise<void>((resolve) => (letGo = resolve));
        };
        // The request rejects when the lock is stolen, or when we stop waiting for it.
        navigator.locks.request(name, options, hold).catch(() => held && standBy());
    }

    function standBy() {
        events.onElsewhere();
        waiting = new AbortController();
        request({ signal: waiting.signal });
    }

    request({ ifAvailable: true });
    return {
        takeOver() {
            waiting.abort();
            request({ steal: true });
        },
        release() {
            waiting.abort();
            letGo?.();
        },
    };
}
