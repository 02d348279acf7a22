import { useAllowed, useGame } from '@handball/device';
import { endPeriod, periodLabel, resumeAfterMistake, startExtraTime } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../state/hooks';
import { RADIUS, TOUCH } from '../../../styles/theme';
import { GameKey } from '../GameKey';
import { GameText } from '../GameText';
import { KeyRow } from '../KeyRow';

/** A row kept free for notices and for the keys of the moment, so that neither covers or moves a control. */
export function NoticeStrip() {
    const perform = useAct();
    const period = useGame(({ game }) => periodLabel(game));
    const canEnd = useAllowed(endPeriod);
    const canResume = useAllowed(resumeAfterMistake);
    const canExtend = useAllowed(startExtraTime);
    return (
        <KeyRow height={TOUCH}>
            {/* At the other end from "End", so that a second tap there cannot begin extra time. */}
            {canExtend && (
                <GameKey
                    testID="start-extra-time"
                    label="Play extra time"
                    style={styles.key}
                    onPress={() => perform(startExtraTime)}
                />
            )}
            <Notice />
            {canResume && (
                <GameKey
                    testID="stopped-by-mistake"
                    label="Stopped by mistake"
                    fontSize={14}
                    style={styles.key}
                    onPress={() => perform(resumeAfterMistake)}
                />
            )}
            {canEnd && (
                <GameKey
                    testID="end-period"
                    label="End the period"
                    detail={period}
                    tone="attention"
                    style={styles.key}
                    onPress={() => perform(endPeriod)}
                />
            )}
        </KeyRow>
    );
}

function Notice() {
    const { colors } = useTheme();
    const notice = useAppSelector((state) => state.notice);
    return (
        <View role="status" aria-live="polite" style={[styles.notice, notice && { backgroundColor: colors.inverseSurface }]}>
            {notice && (
                <GameText
                    testID="notice"
                    numberOfLines={3}
                    style={[styles.text, notice.text.length > 70 && styles.long, { color: colors.inverseOnSurface }]}
                >
                    {notice.text}
                </GameText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    key: { width: '49%' },
    notice: { flex: 1, justifyContent: 'center', overflow: 'hidden', paddingHorizontal: 10, borderRadius: RADIUS },
    text: { fontSize: 15, lineHeight: 16, fontWeight: '700' },
    long: { fontSize: 12, lineHeight: 14 },
});
