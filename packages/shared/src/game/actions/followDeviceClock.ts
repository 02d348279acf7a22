import { entriesOf } from '../log';
import type { Match } from '../records';
import type { Action } from './action';
import { withClock } from './changes';

/** The device's clock was set back. Every wall time that the game counts from moves with it, so no count runs backwards. */
export const followDeviceClock = (steppedBackMs: number): Action => ({
    refusal: () => undefined,
    apply(match, turn) {
        const { clockRunningSince, clockStoppedAt, timeouts } = match.game;
        const moved = (wallTime: number) => Math.max(0, wallTime - steppedBackMs);
        return withClock(match, turn, {
            clockRunningSince: clockRunningSince && moved(clockRunningSince),
            clockStoppedAt: clockStoppedAt && moved(clockStoppedAt),
            timeouts: timeouts?.map(({ key, since }) => ({ key, since: moved(since) })),
        });
    },
});

/** How far, at least, the device's clock was set back unseen: a running clock cannot be behind its anchor or its log. */
export function unseenStepBackMs(match: Match, now: number): number {
    const { clockRunningSince, clockElapsedMs } = match.game;
    if (clockRunningSince === undefined) return 0;
    const playedMs = entriesOf(match).reduce((most, { gameTimeMs }) => Math.max(most, gameTimeMs - clockElapsedMs), 0);
    return Math.max(0, clockRunningSince + playedMs - now);
}
