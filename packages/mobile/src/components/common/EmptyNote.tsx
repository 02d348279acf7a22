import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';

interface Props {
    icon: string;
    title: string;
    message?: string;
    action?: { label: string; onPress: () => void; testID?: string };
}

export function EmptyNote({ icon, title, message, action }: Props) {
    const { colors } = useTheme();
    return (
        <View style={styles.note}>
            <Glyph source={icon} size={56} color={colors.outline} />
            <Text variant="titleMedium" style={styles.centred}>
                {title}
            </Text>
            {message !== undefined && <Text style={[styles.centred, { color: colors.onSurfaceVariant }]}>{message}</Text>}
            {action && (
                <ActionButton testID={action.testID} onPress={action.onPress}>
                    {action.label}
                </ActionButton>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 32 },
    centred: { textAlign: 'center', maxWidth: 320 },
});
