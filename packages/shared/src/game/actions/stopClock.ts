import { phaseOf, playingTimeMs } from '../clock';
import { padSecondMs, type PadMark } from '../padMark';
import { floorToSecond } from '../time';
import { onlyIf, type Action } from './action';
import { standingAt, withAnchor } from './changes';

/** With the pad open, the clock stops at the pad's second: that is when the whistle went. */
export const stopClock = (openPad?: PadMark): Action => ({
    refusal: ({ game }, now) => onlyIf(phaseOf(game, now) === 'running'),
    apply(match, turn) {
        const { game } = match;
        const interruptedAtMs = playingTimeMs(game, turn.now);
        // Play that was restarted after the pad opened is real, and is never wound back.
        const whistleMs = padSecondMs(game, openPad?.clockUpdatedAt === game.clockUpdatedAt ? openPad : undefined, turn.now);
        const stoppedMs = whistleMs < floorToSecond(interruptedAtMs) ? whistleMs : interruptedAtMs;
        return withAnchor(match, turn, { ...standingAt(stoppedMs, 'paused', turn.now), interruptedAtMs }, { type: 'clockStop' });
    },
});
