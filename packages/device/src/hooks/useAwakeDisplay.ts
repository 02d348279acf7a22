import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'game';
// A browser may refuse, for instance to save the battery. The clock is right all the same.
const carryOn = () => undefined;

export function useAwakeDisplay() {
    useEffect(() => {
        const keepAwake = () => void activateKeepAwakeAsync(TAG).catch(carryOn);
        keepAwake();
        // A browser drops the lock whenever the page is hidden.
        const appState = AppState.addEventListener('change', (state) => state === 'active' && keepAwake());
        return () => {
            appState.remove();
            deactivateKeepAwake(TAG).catch(carryOn);
        };
    }, []);
}
