import { SessionGate, useFontsReady } from '@handball/device';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WATCH_PLAN } from '../../state/watchPlan';
import { COLORS, FACE, TALLEST_FACE } from '../../styles/theme';
import { FaceNote } from '../common/FaceNote';
import { WatchKey, WatchKeyRow } from '../common/WatchKey';
import { Face } from './Face';

const elsewhere = (takeOver: () => void) => (
    <FaceNote title="Open elsewhere" message="Another tab runs the watch.">
        <WatchKeyRow>
            <WatchKey testID="take-over" label="Use it here" onPress={takeOver} />
        </WatchKeyRow>
    </FaceNote>
);

export function WatchRoot() {
    const fontsReady = useFontsReady();
    const { width, height } = useWindowDimensions();
    // A display as tall as it is wide may be round.
    const faceHeight = height > width ? Math.min(height, TALLEST_FACE) : FACE;
    return (
        <View style={styles.display}>
            <View style={{ width: FACE, height: faceHeight }}>
                <SessionGate plan={WATCH_PLAN} elsewhere={elsewhere}>
                    {fontsReady && <Face />}
                </SessionGate>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    display: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.ground },
});
