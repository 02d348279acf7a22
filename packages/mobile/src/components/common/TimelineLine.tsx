import { DIGITS_FONT } from '@handball/device';
import { entryText, formatClock, scoreLabel, teamColor, teamName, type Game, type TimelineRow } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TOUCH } from '../../styles/theme';
import { KitMark } from './KitMark';

/** One entry, as the log and the summary show it. */
export function TimelineLine({ game, row }: { game: Game; row: TimelineRow }) {
    const { colors } = useTheme();
    const { entry, verdict, score } = row;
    const serious = verdict?.disqualifies || (verdict?.counted === false && !verdict.twin);
    return (
        <View style={styles.line}>
            <Text style={styles.time}>{formatClock(entry.gameTimeMs)}</Text>
            <KitMark color={teamColor(game, entry.team)} />
            <View style={styles.words}>
                <Text style={[styles.what, serious && { color: colors.error }]}>{entryText(game, row)}</Text>
                <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
                    {teamName(game, entry.team)}
                </Text>
            </View>
            {entry.type === 'goal' && <Text style={styles.score}>{scoreLabel(score)}</Text>}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH, paddingVertical: 6 },
    time: { minWidth: 48, textAlign: 'right', fontFamily: DIGITS_FONT, fontSize: 15 },
    words: { flex: 1 },
    what: { fontSize: 15, fontWeight: '600' },
    score: { fontFamily: DIGITS_FONT, fontSize: 15 },
});
