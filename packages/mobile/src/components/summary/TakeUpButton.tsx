import { isAllowed, reopenGame, type Match } from '@handball/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { takeUpGame } from '../../state/games/lifecycleThunks';
import { useAppDispatch } from '../../state/hooks';
import { noticeShown } from '../../state/notices/noticeSlice';
import { ActionButton } from '../common/ActionButton';

/** Reopens a game that was just finished, or carries on with one that never was. */
export function TakeUpButton({ match }: { match: Match }) {
    const dispatch = useAppDispatch();
    const [openedAt] = useState(Date.now);
    const finished = match.game.status === 'finished';
    if (finished && !isAllowed(match, reopenGame, openedAt)) return null;
    const takeUp = () => {
        if (dispatch(takeUpGame(match))) router.replace(`/game/${match.game.id}`);
        else dispatch(noticeShown('A game can be reopened only in the hour after it was finished'));
    };
    return (
        <ActionButton testID="reopen-game" mode="outlined" icon="restore" onPress={takeUp}>
            {finished ? 'Reopen the game' : 'Continue on this device'}
        </ActionButton>
    );
}
