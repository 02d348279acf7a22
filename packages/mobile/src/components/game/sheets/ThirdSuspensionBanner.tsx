import { SCOREBOARD } from '@handball/device';
import { acknowledgeThird, keyOf, personLabel, THIRD_SUSPENSION_TEXT, whoOf, type Entry } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { useAct } from '../../../hooks/useAct';
import { RADIUS } from '../../../styles/theme';
import { GameKey } from '../GameKey';
import { GameText } from '../GameText';
import { useGameSetup } from '../useGameSetup';

/** Takes the place of every key but Undo and Start/Stop until it is dismissed. */
export function ThirdSuspensionBanner({ entry }: { entry: Entry }) {
    const perform = useAct();
    const person = personLabel(useGameSetup(), { team: entry.team, who: whoOf(entry) });
    return (
        <View testID="disqualification-banner" role="alert" style={styles.banner}>
            <GameText style={styles.title}>{THIRD_SUSPENSION_TEXT}</GameText>
            <GameText style={styles.person}>{person}</GameText>
            <GameKey
                key={keyOf(entry)}
                testID="banner-dismiss"
                label="Red card shown"
                fontSize={18}
                tone={{ kit: SCOREBOARD.white }}
                guard="closing"
                style={styles.dismiss}
                onPress={() => perform(acknowledgeThird)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { gap: 8, padding: 12, borderRadius: RADIUS, backgroundColor: SCOREBOARD.red },
    title: { color: SCOREBOARD.white, fontSize: 26, fontWeight: '800', textAlign: 'center' },
    person: { color: SCOREBOARD.white, fontSize: 20, fontWeight: '700', textAlign: 'center' },
    dismiss: { height: 56 },
});
