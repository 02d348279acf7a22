import { act, useGame } from '@handball/device';
import { acknowledgeThird, briefPersonLabel, THIRD_SUSPENSION_TEXT, whoOf, type Entry } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { useWatchDispatch } from '../../state/store';
import { COLORS } from '../../styles/theme';
import { ClockToggle } from '../clock/ClockToggle';
import { WatchKey, WatchKeyRow } from '../common/WatchKey';
import { WatchText } from '../common/WatchText';

/** Takes the place of everything but Start/Stop until it is dismissed. */
export function ThirdSuspensionWarning({ entry }: { entry: Entry }) {
    const dispatch = useWatchDispatch();
    const person = useGame(({ game }) => briefPersonLabel(game, { team: entry.team, who: whoOf(entry) }));
    return (
        <View style={styles.screen}>
            <View testID="disqualification-banner" role="alert" style={styles.banner}>
                <WatchText size={14}>{THIRD_SUSPENSION_TEXT}</WatchText>
                <WatchText>{person}</WatchText>
            </View>
            <WatchKeyRow>
                <ClockToggle />
            </WatchKeyRow>
            <WatchKey
                testID="banner-dismiss"
                label="OK"
                spoken="OK, red card shown"
                fill={COLORS.ink}
                guard="once"
                style={styles.dismiss}
                onPress={() => dispatch(act(acknowledgeThird))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, gap: 3, paddingTop: 4, paddingBottom: 8 },
    banner: { flex: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 24, backgroundColor: COLORS.danger },
    dismiss: { alignSelf: 'center', width: 76 },
});
