import { phaseOf } from '../clock';
import { onlyIf, type Action } from './action';
import { oneMoreJump, runningFrom, withAnchor } from './changes';

/** Restarts a stopped clock, or begins the next period: nothing ever starts by itself. */
export const startClock: Action = {
    refusal: ({ game }, now) => onlyIf(['beforeGame', 'stopped', 'break'].includes(phaseOf(game, now))),
    apply(match, turn) {
        const { status, period, clockElapsedMs } = match.game;
        const running = runningFrom(clockElapsedMs, turn.now);
        if (status === 'paused') return withAnchor(match, turn, running, { type: 'clockStart' });
        const next = { period: status === 'halftime' ? period + 1 : period, ...oneMoreJump(match) };
        return withAnchor(match, turn, { ...running, ...next }, { type: 'periodStart' });
    },
};
