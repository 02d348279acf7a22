import { useGame } from '@handball/device';
import { countTwin, deleteEntry, timelineOf, type TimelineRow } from '@handball/shared';
import { useState } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAct } from '../../../hooks/useAct';
import { GAP, RADIUS, TOUCH } from '../../../styles/theme';
import { TimelineLine } from '../../common/TimelineLine';
import { GameKey } from '../GameKey';
import { GameText } from '../GameText';
import { KeyRow, share } from '../KeyRow';
import { SheetFrame } from '../sheets/SheetFrame';
import { useGameSetup } from '../useGameSetup';
import { EntryEditor } from './EntryEditor';

// A whole match, so that scrolling back never meets an empty stretch.
const ROWS_AT_ONCE = 120;

export function LogSheet({ onClose }: { onClose: () => void }) {
    const { colors } = useTheme();
    const timeline = useGame(timelineOf);
    const [selected, setSelected] = useState<string>();
    const [editing, setEditing] = useState(false);
    const selectedRow = timeline.find(({ key }) => key === selected);
    const select = (key?: string) => {
        setSelected(key);
        setEditing(false);
    };

    if (editing && selectedRow) return <EntryEditor entry={selectedRow.entry} onClose={() => select(undefined)} />;
    return (
        <SheetFrame title="Log" closeID="close-log" onClose={onClose} unscrolled>
            <FlatList
                data={[...timeline].reverse()}
                extraData={selected}
                initialNumToRender={ROWS_AT_ONCE}
                renderItem={({ item }) => (
                    <LogRow
                        row={item}
                        open={item.key === selected}
                        onPress={() => select(item.key === selected ? undefined : item.key)}
                        onEdit={() => setEditing(true)}
                    />
                )}
                ListEmptyComponent={
                    <GameText style={[styles.empty, { color: colors.onSurfaceVariant }]}>
                        Goals, punishments and time-outs appear here, latest first.
                    </GameText>
                }
            />
        </SheetFrame>
    );
}

interface RowProps {
    row: TimelineRow;
    open: boolean;
    onPress: () => void;
    onEdit: () => void;
}

function LogRow({ row, open, onPress, onEdit }: RowProps) {
    const { colors } = useTheme();
    const perform = useAct();
    const game = useGameSetup();
    return (
        <View style={[styles.row, open && [styles.open, { backgroundColor: colors.surface }]]}>
            <Pressable
                testID="log-entry"
                role="button"
                aria-expanded={open}
                onPress={onPress}
                style={({ pressed }) => pressed && styles.pressed}
            >
                <TimelineLine game={game} row={row} />
            </Pressable>
            {row.verdict?.twin && (
                <GameKey
                    testID="count-twin"
                    label="Count it after all"
                    guard="closing"
                    style={styles.countTwin}
                    onPress={() => perform(countTwin(row.key))}
                />
            )}
            {open && (
                <KeyRow>
                    <GameKey
                        testID="entry-delete"
                        label="Delete"
                        tone="danger"
                        guard="closing"
                        style={share(1)}
                        onPress={() => perform(deleteEntry(row.key))}
                    />
                    <GameKey testID="entry-edit" label="Change" tone="strong" style={share(1)} onPress={onEdit} />
                </KeyRow>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: GAP },
    open: { paddingBottom: GAP, borderRadius: RADIUS },
    countTwin: { height: TOUCH, marginBottom: GAP },
    pressed: { opacity: 0.6 },
    empty: { padding: 24, fontSize: 15, textAlign: 'center' },
});
