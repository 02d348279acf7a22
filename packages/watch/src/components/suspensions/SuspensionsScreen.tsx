import { useGame } from '@handball/device';
import { playersOnCourt, runningReductions, type Team } from '@handball/shared';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { COLORS } from '../../styles/theme';
import { TeamMark } from '../common/TeamMark';
import { WatchText } from '../common/WatchText';
import { SuspensionRow } from './SuspensionRow';

export function SuspensionsScreen() {
    const reductions = useGame(runningReductions, shallowEqual);
    return (
        <>
            <View style={styles.onCourt}>
                <TeamMark team="home" />
                <OnCourt team="home" />
                <WatchText size={11} color={COLORS.dim}>
                    on court
                </WatchText>
                <OnCourt team="away" />
                <TeamMark team="away" />
            </View>
            {reductions.length === 0 ? (
                <View style={styles.empty}>
                    <WatchText color={COLORS.dim}>No one is suspended</WatchText>
                </View>
            ) : (
                <ScrollView role="list" tabIndex={0} style={styles.list}>
                    {reductions.map((reduction) => (
                        <SuspensionRow key={reduction.key} reduction={reduction} />
                    ))}
                </ScrollView>
            )}
        </>
    );
}

function OnCourt({ team }: { team: Team }) {
    const count = useGame((match, now) => playersOnCourt(match, team, now));
    const isShort = useGame(({ game }) => count < game.presetSnapshot.playersOnCourt);
    return (
        <WatchText testID={`on-court-${team}`} digits size={18} color={isShort ? COLORS.attention : COLORS.ink}>
            {count}
        </WatchText>
    );
}

const styles = StyleSheet.create({
    onCourt: { flexDirection: 'row', alignItems: 'center', gap: 4, marginVertical: 3 },
    empty: { flex: 1, justifyContent: 'center' },
    list: { flex: 1, width: 160 },
});
