import { MINUTE, SECOND } from '@handball/shared';

const FIRST_WAIT_MS = 2 * SECOND;
const LONGEST_WAIT_MS = MINUTE;

/** Repeats something at growing intervals until it is cancelled. The link has no other timer. */
export function createRetry() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cancel = () => clearTimeout(timer);

    function keepTrying(again: () => void, waitMs = FIRST_WAIT_MS) {
        cancel();
        timer = setTimeout(() => {
            keepTrying(again, Math.min(2 * waitMs, LONGEST_WAIT_MS));
            again();
        }, waitMs);
    }
    return { keepTrying, cancel };
}
