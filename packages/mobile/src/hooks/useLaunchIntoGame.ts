import { selectLiveMatch } from '@handball/device';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../state/hooks';

let launched = false;

/** Called by each screen that the app can open on. After the first, Home no longer leads straight to the game. */
export function useLaunchDone() {
    useEffect(() => {
        launched = true;
    }, []);
}

/** The id of the live game, when the app was just opened at Home. */
export function useLaunchIntoGame(): string | undefined {
    const liveId = useAppSelector((state) => selectLiveMatch(state)?.game.id);
    const atHome = usePathname() === '/';
    const [gameId] = useState(!launched && atHome ? liveId : undefined);
    useLaunchDone();
    return gameId;
}
