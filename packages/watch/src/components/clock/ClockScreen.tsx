import { Ticking, useGame } from '@handball/device';
import { clockText, phaseOf, scoreLabel, scoreOf, shownTimeout, stageLabel, timeoutLeftText, type Match } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../styles/theme';
import { TeamMark } from '../common/TeamMark';
import { WatchText } from '../common/WatchText';
import { ClockKeys } from './ClockKeys';

const stageText = (match: Match, now: number) =>
    shownTimeout(match, now) ? `Time-out ${timeoutLeftText(match, now)}` : stageLabel(match.game, now);

export function ClockScreen() {
    const running = useGame(({ game }, now) => phaseOf(game, now) === 'running');
    const score = useGame((match) => scoreLabel(scoreOf(match)));
    return (
        <>
            <WatchText testID="period-label" size={12}>
                <Ticking text={stageText} />
            </WatchText>
            <WatchText testID="clock" digits size={38} color={running ? COLORS.ink : COLORS.attention} style={styles.clock}>
                <Ticking text={clockText} />
            </WatchText>
            <View style={styles.score}>
                <TeamMark team="home" />
                <WatchText testID="watch-score" digits size={17}>
                    {score}
                </WatchText>
                <TeamMark team="away" />
            </View>
            <ClockKeys />
        </>
    );
}

const styles = StyleSheet.create({
    clock: { lineHeight: 38 },
    score: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
