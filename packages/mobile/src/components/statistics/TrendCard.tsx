import type { Statistics } from '@handball/shared';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS } from '../../styles/theme';
import { usePageWidth } from '../common/Page';
import { LineChart } from './LineChart';
import { captionOf, DATE_PATTERNS, figureText, type Measure } from './measures';

const PADDING = 12;

export function TrendCard({ measure, statistics: { step, points } }: { measure: Measure; statistics: Statistics }) {
    const { colors } = useTheme();
    const width = usePageWidth() - 2 * PADDING;
    const plotted = points.map((point) => ({
        position: point.position,
        value: point[measure.key],
        label: format(point.start, DATE_PATTERNS[step]),
        text: figureText(measure, point),
    }));
    const description = `${measure.title}. ${plotted.map(({ label, text }) => `${label}: ${text}`).join('; ')}`;
    return (
        <View testID={`trend-${measure.key}`} style={[styles.card, { backgroundColor: colors.surface }]}>
            <Text variant="titleMedium" role="heading">
                {measure.title}
            </Text>
            <Text variant="bodySmall" style={[styles.caption, { color: colors.onSurfaceVariant }]}>
                {captionOf(measure, step)}
            </Text>
            <LineChart points={plotted} unit={measure.unit} width={width} description={description} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { padding: PADDING, borderRadius: RADIUS },
    caption: { marginBottom: 8 },
});
