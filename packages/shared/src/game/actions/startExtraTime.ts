import { phaseOf } from '../clock';
import { MAX_EXTRA_TIMES } from '../records';
import { onlyIf, type Action } from './action';
import { withClock } from './changes';

/** Adds 2 × 5 minutes and begins the break before them (2:2). */
export const startExtraTime: Action = {
    refusal: ({ game }, now) => onlyIf(phaseOf(game, now) === 'fullTime' && game.extraTimes < MAX_EXTRA_TIMES),
    apply: (match, turn) => withClock(match, turn, { extraTimes: match.game.extraTimes + 1, clockStoppedAt: turn.now }),
};
