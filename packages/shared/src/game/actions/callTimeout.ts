import { phaseOf } from '../clock';
import type { Team } from '../records';
import { timeoutsLeft } from '../timeouts';
import type { Action } from './action';
import { refusalIfLogFull, withClock, withEvent } from './changes';
import { stopClock } from './stopClock';

/** `calledAt` is the whistle, when advice had to be answered before the time-out was recorded. */
export const callTimeout = (team: Team, calledAt?: number): Action => ({
    undoAs: 'added',
    refusal(match, now) {
        if (!['running', 'stopped'].includes(phaseOf(match.game, now))) return { code: 'notNow' };
        return timeoutsLeft(match, team) === 0 ? { code: 'noTimeoutLeft' } : refusalIfLogFull(match);
    },
    apply(match, turn) {
        const stopped = match.game.status === 'running' ? stopClock().apply(match, turn) : match;
        const id = turn.newId();
        const timeouts = [...(stopped.game.timeouts ?? []), { key: id, since: Math.min(calledAt ?? turn.now, turn.now) }];
        return withClock(withEvent(stopped, turn, { id, type: 'timeout', team }), turn, { timeouts });
    },
});
