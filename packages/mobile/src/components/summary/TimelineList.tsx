import { periodLabel, type Game, type TimelineRow } from '@handball/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../common/ActionButton';
import { TimelineLine } from '../common/TimelineLine';

// More than any real match has, so only a log of thousands is shown in parts.
const ROWS_AT_ONCE = 200;

export function TimelineList({ game, rows }: { game: Game; rows: TimelineRow[] }) {
    const [shown, setShown] = useState(ROWS_AT_ONCE);
    if (rows.length === 0) return <Text>Nothing was entered</Text>;
    return (
        <View>
            {rows.slice(0, shown).map((row, index) => (
                <View key={row.key} testID="timeline-entry">
                    {row.entry.period !== rows[index - 1]?.entry.period && (
                        <Text variant="labelLarge">{periodLabel(game, row.entry.period)}</Text>
                    )}
                    <TimelineLine game={game} row={row} />
                </View>
            ))}
            {rows.length > shown && (
                <ActionButton mode="text" onPress={() => setShown(shown + ROWS_AT_ONCE)}>
                    Show more ({rows.length - shown} left)
                </ActionButton>
            )}
        </View>
    );
}
