import type { Refusal } from '../game/actions/action';
import { HIGHEST_SHIRT } from '../game/records';
import { formatClock } from '../game/time';
import type { TimeoutAdvice } from '../game/timeouts';

export function refusalText(refusal: Refusal): string {
    switch (refusal.code) {
        case 'alreadyDisqualified':
            return 'Player already disqualified';
        case 'gameFinished':
            return 'The game is finished';
        case 'logFull':
            return `Not recorded: a game holds at most ${refusal.limit} entries`;
        case 'noSuchEntry':
            return 'That entry is no longer in the log';
        case 'noSuchShirt':
            return `Enter a shirt number, 1–${HIGHEST_SHIRT}`;
        case 'noTimeoutLeft':
            return 'That team has no time-out left';
        case 'nothingToExtend':
            return 'That player has no suspension to extend';
        case 'notNow':
            return 'Not possible at this point of the game';
        case 'timeOutOfRange':
            return `Enter a time from ${formatClock(refusal.fromMs)} to ${formatClock(refusal.toMs)}`;
    }
}

export const TIMEOUT_ADVICE_TEXT: Record<TimeoutAdvice, string> = {
    thirdInHalf: 'This would be their third time-out in this half. IHF rules allow two (2:10).',
    secondInLastFive: 'This would be their second time-out in the last five minutes. IHF rules allow one (Clarification 3).',
    inExtraTime: 'IHF rules allow no team time-out in extra time (2:10).',
};

export const BENCH_ADVICE_TEXT = 'This bench has had its suspension: the next should be a red card (16:3).';
export const THIRD_SUSPENSION_TEXT = 'Third suspension — disqualification';
