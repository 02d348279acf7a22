import { phaseOf, playingTimeMs } from '../clock';
import { extraTimesBegun } from '../periods';
import type { Game, Match } from '../records';
import { MINUTE } from '../time';
import { onlyIf, type Action, type Turn } from './action';
import { standingAt, withAnchor, withClock } from './changes';

const REOPEN_WINDOW_MS = 60 * MINUTE;

function closeGame(match: Match, turn: Turn): Match {
    const { game } = match;
    const finished = {
        ...standingAt(playingTimeMs(game, turn.now), 'finished', turn.now),
        finishedFrom: game.status === 'draft' || game.status === 'halftime' ? game.status : ('paused' as const),
        extraTimes: extraTimesBegun(game),
    };
    const closed =
        game.status === 'running' ? withAnchor(match, turn, finished, { type: 'clockStop' }) : withClock(match, turn, finished);
    return { ...closed, undoSteps: [] };
}

/** After the last period, also in the break before an extra time that is not played after all. */
export const finishGame: Action = {
    refusal: ({ game }, now) => onlyIf(phaseOf({ ...game, extraTimes: extraTimesBegun(game) }, now) === 'fullTime'),
    apply: closeGame,
};

/** Ends the game at the time it has reached. */
export const abandonGame: Action = { refusal: () => undefined, apply: closeGame };

export const reopenableUntil = (finished: Game) => (finished.clockStoppedAt ?? 0) + REOPEN_WINDOW_MS;

export const reopenGame: Action = {
    afterFinish: true,
    refusal: ({ game }, now) => onlyIf(game.finishedFrom !== undefined && now < reopenableUntil(game)),
    apply(match, turn) {
        const { clockElapsedMs, finishedFrom = 'paused' } = match.game;
        return withClock(match, turn, { ...standingAt(clockElapsedMs, finishedFrom, turn.now), finishedFrom: undefined });
    },
};
