import { stoodForMs } from '../clock';
import { latestEvent } from '../log';
import { SECOND } from '../time';
import { currentTimeout } from '../timeouts';
import { onlyIf, type Action } from './action';
import { runningFrom, withChange, withClock } from './changes';

export const STOP_MISTAKE_WINDOW_MS = 30 * SECOND;

/** "Stopped by mistake": the clock catches up as if Stop had never been tapped. */
export const resumeAfterMistake: Action = {
    refusal: (match, now) =>
        onlyIf(
            match.game.interruptedAtMs !== undefined &&
                stoodForMs(match.game, now) < STOP_MISTAKE_WINDOW_MS &&
                !currentTimeout(match)
        ),
    apply(match, turn) {
        const { interruptedAtMs = 0, clockStoppedAt = turn.now } = match.game;
        const stop = latestEvent(match, ({ type }) => type === 'clockStop');
        return withClock(withChange(match, turn, stop, { deleted: true }), turn, runningFrom(interruptedAtMs, clockStoppedAt));
    },
};
