import type { Action } from './action';
import { withClock } from './changes';

/** The device's clock was set back. Every wall time that the game counts from moves with it, so no count runs backwards. */
export const followDeviceClock = (steppedBackMs: number): Action => ({
    refusal: () => undefined,
    apply(match, turn) {
        const { clockRunningSince, clockStoppedAt, timeout } = match.game;
        const moved = (wallTime: number) => Math.max(0, wallTime - steppedBackMs);
        return withClock(match, turn, {
            clockRunningSince: clockRunningSince && moved(clockRunningSince),
            clockStoppedAt: clockStoppedAt && moved(clockStoppedAt),
            timeout: timeout && { ...timeout, since: moved(timeout.since) },
        });
    },
});
