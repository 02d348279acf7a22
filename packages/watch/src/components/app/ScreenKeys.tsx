import { useGame } from '@handball/device';
import { runningReductions, suspensionLabel } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { COLORS, KEY_SIZE } from '../../styles/theme';
import { WatchKey } from '../common/WatchKey';

export type Screen = 'clock' | 'suspensions' | 'add';

/** Three keys along the lower edge of the circle. */
export function ScreenKeys({ shown, onShow }: { shown: Screen; onShow: (screen: Screen) => void }) {
    const out = useGame((match, now) => runningReductions(match, now).length);
    const length = useGame(({ game }) => suspensionLabel(game));
    const keyFor = (screen: Screen, fill = COLORS.key) => ({
        size: 11,
        style: styles.key,
        fill: screen === shown ? COLORS.ink : fill,
        onPress: () => onShow(screen),
    });
    return (
        <View style={styles.arc}>
            <WatchKey {...keyFor('clock')} testID="watch-show-clock" label="Clock" />
            <WatchKey
                {...keyFor('suspensions', out > 0 ? COLORS.attention : undefined)}
                testID="watch-show-suspensions"
                label={`${out}\nout`}
                spoken={`Suspensions, ${out} running`}
                style={styles.lowest}
            />
            <WatchKey {...keyFor('add')} testID="watch-add" label={`+${length.replace(' ', '\n')}`} spoken="Add a suspension" />
        </View>
    );
}

const styles = StyleSheet.create({
    arc: { flexDirection: 'row', justifyContent: 'center', gap: 2, paddingTop: 2, paddingBottom: 2 },
    key: { width: KEY_SIZE },
    lowest: { width: KEY_SIZE, marginTop: 12 },
});
