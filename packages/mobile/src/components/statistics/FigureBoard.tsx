import { DIGITS_FONT, SCOREBOARD } from '@handball/device';
import type { Figures } from '@handball/shared';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS } from '../../styles/theme';
import { figureText, MEASURES } from './measures';

export function FigureBoard({ figures }: { figures: Figures }) {
    return (
        <View style={styles.board}>
            {MEASURES.map((measure) => (
                <View key={measure.key} accessible style={styles.tile}>
                    <Text testID={`figure-${measure.key}`} maxFontSizeMultiplier={1.4} style={styles.figure}>
                        {figureText(measure, figures)}
                    </Text>
                    <Text style={styles.title}>{measure.title}</Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    board: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6, borderRadius: RADIUS, backgroundColor: SCOREBOARD.navy },
    tile: { width: '50%', alignItems: 'center', padding: 8 },
    figure: { color: SCOREBOARD.chalk, fontFamily: DIGITS_FONT, fontSize: 30 },
    title: { color: SCOREBOARD.chalkDim, fontSize: 13, textAlign: 'center' },
});
