import { keyOf } from '../log';
import { thirdSuspensionsOf } from '../punishments';
import type { Match } from '../records';
import { withScoreCounted } from '../score';
import type { Action, Context, Refusal } from './action';
import { withNothingAhead, withThrowOffMarked } from './changes';
import { withUndoStep } from './undo';

export type Outcome = { match: Match; refusal?: undefined } | { match?: undefined; refusal: Refusal };

export function refusalOf(match: Match, action: Action, now: number): Refusal | undefined {
    if (match.game.status === 'finished' && !action.afterFinish) return { code: 'gameFinished' };
    return action.refusal(match, now);
}

export const isAllowed = (match: Match, action: Action, now: number) => refusalOf(match, action, now) === undefined;

/** The one way to change a game. */
export function perform(before: Match, action: Action, context: Context): Outcome {
    const refusal = refusalOf(before, action, context.now);
    if (refusal) return { refusal };

    const latestSeen = before.events.reduce((latest, event) => Math.max(latest, event.updatedAt), before.game.updatedAt);
    const turn = { ...context, stamp: Math.max(context.now, latestSeen + 1) };
    let match = withScoreCounted(withThrowOffMarked(withNothingAhead(action.apply(before, turn), turn), turn));
    if (action.undoAs) match = withUndoStep(before, match, action.undoAs, context.now);

    // A disqualification that was lifted raises its banner again if it comes back.
    const thirds = thirdSuspensionsOf(match).map(keyOf);
    const acknowledged = match.acknowledged.filter((key) => thirds.includes(key));
    return { match: { ...match, acknowledged, game: { ...match.game, updatedAt: turn.stamp } } };
}
