import { useGame } from '@handball/device';
import { runningReductions, type Reduction } from '@handball/shared';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSizes } from '../gameLayout';
import { GameText } from '../GameText';
import { ReductionRow } from './ReductionRow';

const MORE_HEIGHT = 18;

// Each action derives the reductions anew; most leave the panel as it was.
const looksOf = (rows: Reduction[]) =>
    rows
        .map((row) => [row.key, row.team, row.who, row.startGameMs, row.endGameMs, row.playerCount, row.redCard, row.playerReturns])
        .join();

export function ReductionPanel() {
    const { colors } = useTheme();
    const rowHeight = useSizes().row;
    const reductions = useGame(runningReductions, (a, b) => looksOf(a) === looksOf(b));
    const [height, setHeight] = useState(0);
    const [rowsScrolled, setRowsScrolled] = useState(0);
    const overflows = height > 0 && reductions.length * rowHeight > height;
    const below = overflows ? reductions.length - rowsScrolled - Math.floor((height - MORE_HEIGHT) / rowHeight) : 0;

    return (
        <View testID="panel" style={styles.panel} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
            {reductions.length === 0 ? (
                <GameText style={[styles.empty, { color: colors.onSurfaceVariant }]}>No suspensions running</GameText>
            ) : (
                <ScrollView
                    role="list"
                    aria-label="Running suspensions"
                    tabIndex={0}
                    scrollEventThrottle={100}
                    onScroll={({ nativeEvent }) => setRowsScrolled(Math.ceil(nativeEvent.contentOffset.y / rowHeight))}
                >
                    {reductions.map((reduction) => (
                        <ReductionRow key={reduction.key} reduction={reduction} />
                    ))}
                </ScrollView>
            )}
            {overflows && (
                <GameText testID="panel-more" style={[styles.more, { color: colors.onSurface }]}>
                    {below > 0 ? `${below} more below` : `${rowsScrolled} more above`}
                </GameText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
    empty: { fontSize: 15, textAlign: 'center' },
    more: { height: MORE_HEIGHT, fontSize: 13, fontWeight: '700', textAlign: 'center' },
});
