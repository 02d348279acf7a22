import { DIGITS_FONT, Ticking, useGame } from '@handball/device';
import { breakText, shownTimeout, stoodForText, leadingTeamLabel, timeoutLeftText, type Match, type Phase } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { GameText } from '../GameText';

interface Status {
    words: string;
    count?: { testID: string; text: (match: Match, now: number) => string };
}

const STATUS: Record<Phase, Status> = {
    beforeGame: { words: 'Ready for the throw-off' },
    running: { words: 'Running' },
    stopped: { words: 'Stopped for', count: { testID: 'stopped-for', text: stoodForText } },
    signalled: { words: 'Time is up' },
    break: { words: 'Break', count: { testID: 'break-countdown', text: breakText } },
    fullTime: { words: 'Playing time is over' },
    finished: { words: 'Finished' },
};

/** The line under the clock: what the clock is doing, and the count that goes with it. */
export function ClockStatus({ phase, color }: { phase: Phase; color: string }) {
    const timeoutOf = useGame((match, now) => {
        const timeout = shownTimeout(match, now);
        return timeout && leadingTeamLabel(match.game, timeout.team);
    });
    const { words, count }: Status =
        timeoutOf === undefined
            ? STATUS[phase]
            : { words: `Time-out, ${timeoutOf}`, count: { testID: 'timeout-countdown', text: timeoutLeftText } };
    return (
        <View testID="clock-status" style={styles.line}>
            <GameText numberOfLines={1} style={[styles.words, { color }]}>
                {words}
            </GameText>
            {count && (
                <GameText testID={count.testID} style={[styles.count, { color }]}>
                    <Ticking text={count.text} />
                </GameText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        height: 26,
        marginTop: -4,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 12,
    },
    words: { flexShrink: 1, fontSize: 15, fontWeight: '700' },
    count: { fontFamily: DIGITS_FONT, fontSize: 20, lineHeight: 24 },
});
