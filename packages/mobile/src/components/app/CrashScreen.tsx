import type { ErrorBoundaryProps } from 'expo-router';
import { FullScreenNote } from './FullScreenNote';

/** For a fault above every screen. Trying again starts the app afresh from what is stored. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
    return (
        <FullScreenNote
            title="The app could not go on"
            message={`${error.message}\n\nSaved games are safe, and a running clock keeps its time.`}
            action={{ testID: 'crash-retry', label: 'Try again', onPress: retry }}
        />
    );
}
