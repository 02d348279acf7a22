import { selectLiveMatch } from '@handball/device';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useAppSelector } from '../state/hooks';

// By store, since a tab that takes the app back from another starts afresh with a new one.
const launched = new WeakSet<object>();

/** Called by each screen that the app can open on. After the first, Home no longer leads straight to the game. */
export function useLaunchDone() {
    const store = useStore();
    useEffect(() => {
        launched.add(store);
    }, [store]);
}

/** The id of the live game, when the app was just opened at Home. */
export function useLaunchIntoGame(): string | undefined {
    const liveId = useAppSelector((state) => selectLiveMatch(state)?.game.id);
    const atHome = usePathname() === '/';
    const store = useStore();
    const [gameId] = useState(!launched.has(store) && atHome ? liveId : undefined);
    useLaunchDone();
    return gameId;
}
