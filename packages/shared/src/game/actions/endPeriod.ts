import { phaseOf, playingTimeMs } from '../clock';
import { periodEndMs } from '../periods';
import type { Match } from '../records';
import { onlyIf, type Action, type Turn } from './action';
import { oneMoreJump, standingAt, withAnchor } from './changes';

// The event keeps the time really reached, which taking back the end returns to.
function closePeriod(match: Match, turn: Turn): Match {
    const inBreak = { ...standingAt(periodEndMs(match.game), 'halftime', turn.now), ...oneMoreJump(match) };
    return withAnchor(match, turn, inBreak, { type: 'periodEnd', gameTimeMs: playingTimeMs(match.game, turn.now) });
}

export const endPeriod: Action = {
    refusal: ({ game }, now) => onlyIf(phaseOf(game, now) === 'signalled'),
    apply: closePeriod,
};

/** The hall's clock rules, so the period counts as played in full. */
export const endPeriodEarly: Action = {
    refusal: ({ game }, now) => onlyIf(['beforeGame', 'running', 'stopped'].includes(phaseOf(game, now))),
    apply: closePeriod,
};
