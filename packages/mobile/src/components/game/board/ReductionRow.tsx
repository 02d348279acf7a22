import { DIGITS_FONT, SCOREBOARD, Ticking, useGame } from '@handball/device';
import {
    DISQUALIFYING_COUNT,
    remainderText,
    returnText,
    teamColor,
    leadingTeamLabel,
    whoLabel,
    type Reduction,
} from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { KitMark } from '../../common/KitMark';
import { useSizes } from '../gameLayout';
import { GameText } from '../GameText';
import { useGameSetup } from '../useGameSetup';

export function ReductionRow({ reduction }: { reduction: Reduction }) {
    const { colors } = useTheme();
    const game = useGameSetup();
    const height = useSizes().row;
    const returnsAt = useGame((match) => returnText(match.game, reduction));
    const { team, who, redCard, playerCount } = reduction;
    const ink = { color: colors.onSurface };
    const disqualifies = redCard || playerCount >= DISQUALIFYING_COUNT;
    return (
        <View
            testID="reduction"
            role="listitem"
            style={[styles.row, { height, backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
        >
            <KitMark color={teamColor(game, team)} />
            <GameText testID="reduction-who" style={[who === 'official' ? styles.official : styles.shirt, ink]}>
                {whoLabel(who)}
            </GameText>
            <View style={styles.words}>
                <GameText numberOfLines={1} style={[styles.team, ink]}>
                    {leadingTeamLabel(game, team)}
                </GameText>
                <GameText numberOfLines={1} style={[styles.returnsAt, { color: colors.onSurfaceVariant }]}>
                    {returnsAt}
                </GameText>
            </View>
            {(redCard || who !== 'official') && (
                <GameText
                    testID="reduction-count"
                    style={[styles.count, ink, { backgroundColor: colors.surfaceVariant }, disqualifies && styles.red]}
                >
                    {redCard ? 'RED' : `${playerCount}/${DISQUALIFYING_COUNT}`}
                </GameText>
            )}
            <GameText testID="reduction-left" style={[styles.left, ink, { fontSize: height * 0.62, lineHeight: height * 0.8 }]}>
                <Ticking text={(match, now) => remainderText(match, reduction, now)} />
            </GameText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 8, paddingVertical: 3, borderBottomWidth: 1 },
    shirt: { minWidth: 48, fontFamily: DIGITS_FONT, fontSize: 24, lineHeight: 30 },
    official: { minWidth: 48, fontSize: 14, fontWeight: '700' },
    words: { flex: 1 },
    team: { fontSize: 14, lineHeight: 17, fontWeight: '700' },
    returnsAt: { fontSize: 12, lineHeight: 15 },
    count: { paddingHorizontal: 5, borderRadius: 4, overflow: 'hidden', fontFamily: DIGITS_FONT, fontSize: 14, lineHeight: 22 },
    red: { color: SCOREBOARD.white, backgroundColor: SCOREBOARD.red },
    left: { fontFamily: DIGITS_FONT },
});
