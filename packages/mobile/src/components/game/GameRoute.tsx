import { selectLiveMatch } from '@handball/device';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useLaunchDone } from '../../hooks/useLaunchIntoGame';
import { useAppSelector } from '../../state/hooks';
import { GameScreen } from './GameScreen';

/** Only the live game has a Game screen. Any other, this one too once it is finished, has its summary. */
export function GameRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const isLive = useAppSelector((state) => selectLiveMatch(state)?.game.id === id);
    useLaunchDone();
    return isLive ? <GameScreen /> : <Redirect href={`/game/${id}/summary`} />;
}
