import { Ticking } from '@handball/device';
import { DISQUALIFYING_COUNT, remainderText, whoLabel, type Reduction } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../styles/theme';
import { TeamMark } from '../common/TeamMark';
import { WatchText } from '../common/WatchText';

export function SuspensionRow({ reduction }: { reduction: Reduction }) {
    const { team, who, redCard, playerCount } = reduction;
    const isPlayer = who !== 'official';
    return (
        <View testID="reduction" role="listitem" style={styles.row}>
            <TeamMark team={team} />
            <WatchText testID="reduction-who" digits={isPlayer} size={isPlayer ? 19 : 13} style={styles.who}>
                {whoLabel(who)}
            </WatchText>
            {(redCard || isPlayer) && (
                <WatchText testID="reduction-count" size={11} style={(redCard || playerCount >= DISQUALIFYING_COUNT) && styles.red}>
                    {redCard ? 'RED' : `${playerCount}/${DISQUALIFYING_COUNT}`}
                </WatchText>
            )}
            <WatchText testID="reduction-left" digits size={22}>
                <Ticking text={(match, now) => remainderText(match, reduction, now)} />
            </WatchText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 5, height: 28 },
    who: { flex: 1, textAlign: 'left' },
    red: { paddingHorizontal: 2, backgroundColor: COLORS.danger },
});
