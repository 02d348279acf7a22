import { countOf } from '@handball/shared';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useAppSelector } from '../../state/hooks';
import { RADIUS } from '../../styles/theme';

export function UnreadRecordsNote() {
    const { colors } = useTheme();
    const { damaged, newer } = useAppSelector((state) => state.storageHealth);
    const lines = [
        damaged > 0 && `${countOf(damaged, 'damaged record')} could not be read: kept aside, never overwritten.`,
        newer > 0 && `${countOf(newer, 'record')} from a newer version of the app: left untouched. Update the app to open.`,
    ].filter(Boolean);
    if (lines.length === 0) return null;
    return (
        <Text
            testID="unread-records"
            style={[styles.note, { backgroundColor: colors.errorContainer, color: colors.onErrorContainer }]}
        >
            {lines.join('\n')}
        </Text>
    );
}

const styles = StyleSheet.create({
    note: { padding: 12, marginBottom: 8, borderRadius: RADIUS },
});
