import type { Game } from '@handball/shared';
import { useAsk } from '../../hooks/useAsk';
import { discardGame } from '../../state/games/discardGame';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

export function useAskToDelete({ id, homeName, awayName, homeGoals, awayGoals }: Game) {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const isPaid = useAppSelector((state) => state.settings.isPaid);
    const loss = `${homeName} ${homeGoals} : ${awayGoals} ${awayName} will be deleted for good.`;
    return () =>
        ask({
            title: 'Delete this game?',
            message: isPaid ? loss : `${loss} If its clock was ever started, it still counts as a free game.`,
            confirmLabel: 'Delete',
            onConfirm: () => void dispatch(discardGame(id)),
        });
}
