import { SessionGate, useFontsReady } from '@handball/device';
import { StatusBar } from 'expo-status-bar';
import { PHONE_PLAN } from '../../state/phonePlan';
import { AppStack } from './AppStack';
import { FullScreenNote } from './FullScreenNote';

const elsewhere = (takeOver: () => void) => (
    <FullScreenNote
        title="The app is open in another tab"
        message="Only one tab may save games, so that no entry is overwritten. A game goes on where it is."
        action={{ testID: 'take-over', label: 'Use it here', onPress: takeOver }}
    />
);

export function AppRoot() {
    const fontsReady = useFontsReady();
    return (
        <SessionGate plan={PHONE_PLAN} elsewhere={elsewhere}>
            <StatusBar style="light" />
            {fontsReady && <AppStack />}
        </SessionGate>
    );
}
