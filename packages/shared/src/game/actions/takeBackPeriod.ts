import { latestEvent } from '../log';
import { extraTimesBegun, periodEndMs, periodStartMs } from '../periods';
import type { Match } from '../records';
import { onlyIf, type Action } from './action';
import { oneMoreJump, standingAt, withChange, withClock, withSameChange } from './changes';

const endOf = (match: Match, period: number) =>
    latestEvent(match, (event) => event.type === 'periodEnd' && event.period === period);

/** Back to the time that the period had reached, stopped. Extra time that was only agreed goes with it. */
export const takeBackPeriodEnd: Action = {
    refusal: ({ game }) => onlyIf(game.status === 'halftime'),
    apply(match, turn) {
        const { game } = match;
        const end = endOf(match, game.period);
        const thrownOff = latestEvent(match, ({ type }) => type === 'periodStart') !== undefined;
        return withClock(withChange(match, turn, end, { deleted: true }), turn, {
            ...standingAt(end?.gameTimeMs ?? periodEndMs(game), thrownOff ? 'paused' : 'draft', turn.now),
            ...oneMoreJump(match),
            extraTimes: extraTimesBegun(game),
        });
    },
};

const CLOCK_MOVES = ['periodStart', 'clockStart', 'clockStop'];

/** Back to the break, or to before the game. What was entered meanwhile moves there too. */
export const takeBackPeriodStart: Action = {
    refusal: ({ game }) => onlyIf(game.status === 'running' || game.status === 'paused'),
    apply(match, turn) {
        const { game, events } = match;
        const moves = events.filter(
            ({ type, period, deleted }) => !deleted && period === game.period && CLOCK_MOVES.includes(type)
        );
        // Undoing one of this period's corrections would move a clock that no longer contains it.
        const undoSteps = match.undoSteps.filter(({ clockShift }) => clockShift?.period !== game.period);
        const unplayed = withSameChange({ ...match, undoSteps }, turn, moves, { deleted: true });
        const breakBegan = Math.min(endOf(match, game.period - 1)?.createdAt ?? turn.now, turn.now);
        return withClock(unplayed, turn, {
            ...standingAt(periodStartMs(game), game.period === 1 ? 'draft' : 'halftime', breakBegan),
            ...oneMoreJump(match),
            period: Math.max(1, game.period - 1),
        });
    },
};
