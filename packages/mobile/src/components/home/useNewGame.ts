import { selectLiveMatch } from '@handball/device';
import { router } from 'expo-router';
import { useAsk } from '../../hooks/useAsk';
import { endLiveGame } from '../../state/games/lifecycleThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

/** One live game at a time: while there is one, New game offers to resume or end it. */
export function useNewGame() {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const liveId = useAppSelector((state) => selectLiveMatch(state)?.game.id);
    return () => {
        if (!liveId) return router.push('/game/new');
        ask({
            title: 'A game is in progress',
            message: 'Resume it, or end it at the time it has reached and set up a new one.',
            cancelLabel: 'Resume',
            onCancel: () => router.push(`/game/${liveId}`),
            confirmLabel: 'End that game',
            onConfirm() {
                dispatch(endLiveGame());
                router.push('/game/new');
            },
        });
    };
}
