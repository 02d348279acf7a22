import { selectLiveMatch } from '@handball/device';
import { mayBeginGame } from '@handball/shared';
import { router } from 'expo-router';
import { useAsk } from '../../hooks/useAsk';
import { endLiveGame } from '../../state/games/lifecycleThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

/** One live game at a time: while there is one, New game offers to resume or end it. */
export function useNewGame() {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const liveId = useAppSelector((state) => selectLiveMatch(state)?.game.id);
    const mayBegin = useAppSelector((state) => mayBeginGame(state.settings));
    const goOn = () => router.push(mayBegin ? '/game/new' : '/upgrade');
    return () => {
        if (!liveId) return goOn();
        ask({
            title: 'A game is in progress',
            message: `Resume it, or end it at the time it has reached${mayBegin ? ' and set up a new one' : ''}.`,
            cancelLabel: 'Resume',
            onCancel: () => router.push(`/game/${liveId}`),
            confirmLabel: 'End that game',
            onConfirm() {
                dispatch(endLiveGame());
                goOn();
            },
        });
    };
}
