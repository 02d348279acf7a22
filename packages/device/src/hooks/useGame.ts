import { isAllowed, type Action, type Match } from '@handball/shared';
import { useSelector, type EqualityFn } from 'react-redux';
import type { DeviceState } from '../state/deviceState';

/** Something about the current game. It is read again after each action and milestone, not on each tick. */
export function useGame<T>(select: (match: Match, now: number) => T, isEqual?: EqualityFn<T>): T {
    return useSelector(({ currentGame }: DeviceState) => {
        if (!currentGame) throw new Error('No game is open');
        return select(currentGame.match, currentGame.now);
    }, isEqual);
}

export const useAllowed = (action: Action) => useGame((match, now) => isAllowed(match, action, now));
