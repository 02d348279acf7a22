import { SCOREBOARD } from '@handball/device';
import { wasAbandoned, type Game } from '@handball/shared';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** A label, not a control: Paper's Chip would be announced as a disabled button. */
export function StatusChip({ game }: { game: Game }) {
    const { colors } = useTheme();
    const [label, backgroundColor, color] =
        game.status !== 'finished'
            ? [game.status === 'draft' ? 'Not started' : 'In progress', SCOREBOARD.amber, SCOREBOARD.navy]
            : wasAbandoned(game)
              ? ['Abandoned', colors.secondaryContainer, colors.onSecondaryContainer]
              : ['Finished', colors.tertiaryContainer, colors.onTertiaryContainer];
    return (
        <Text variant="labelMedium" style={[styles.chip, { backgroundColor, color }]}>
            {label}
        </Text>
    );
}

const styles = StyleSheet.create({
    chip: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: 8, overflow: 'hidden' },
});
