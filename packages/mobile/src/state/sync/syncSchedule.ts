export const PLAY_DELAY_MS = 2000;
export const POLL_MS = 60_000;
export const FIRST_RETRY_MS = 5000;
export const LONGEST_RETRY_MS = 5 * 60_000;

export type RoundEnd = 'done' | 'moreToSend' | 'failed' | 'paused';
export type SyncSchedule = ReturnType<typeof startSchedule>;

/** Decides when the next round runs. The first is due at once. */
export function startSchedule(runRound: () => Promise<RoundEnd>, isPlaying: () => boolean) {
    let state: RoundEnd | 'due' | 'running' | 'stopped' = 'done';
    let askedAgain = false;
    let failures = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runIn(ms: number) {
        clearTimeout(timer);
        timer = setTimeout(runNow, ms);
    }

    function runNow() {
        if (state === 'stopped') return;
        askedAgain = state === 'running';
        if (askedAgain) return;
        clearTimeout(timer);
        state = 'running';
        void runRound().then(afterRound);
    }

    function afterRound(end: RoundEnd) {
        if (state === 'stopped') return;
        state = end;
        failures = end === 'failed' ? failures + 1 : 0;
        if (askedAgain) runNow();
        else if (end === 'moreToSend') runSoon();
        else if (end === 'done') runIn(POLL_MS);
        else if (end === 'failed') runIn(Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS));
    }

    /** During a game it keeps clear of the tap that caused it, and gathers the taps that follow. */
    function runSoon() {
        // By then the store holds the change, so the tap that finishes a game does not wait.
        void Promise.resolve().then(() => {
            if (state !== 'done' && state !== 'moreToSend' && state !== 'due') return;
            if (!isPlaying()) return runNow();
            if (state !== 'due') runIn(PLAY_DELAY_MS);
            state = 'due';
        });
    }

    runSoon();
    return {
        /** Respects a backoff and a pause. */
        runSoon,
        runNow,
        /** Cuts a backoff short, but respects a pause. */
        wake() {
            if (state === 'failed') state = 'done';
            runSoon();
        },
        stop() {
            state = 'stopped';
            clearTimeout(timer);
        },
    };
}
