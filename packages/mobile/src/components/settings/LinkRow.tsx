import { StyleSheet, View } from 'react-native';
import { List, useTheme } from 'react-native-paper';
import { Glyph } from '../common/Glyph';

/** A row that leads to another screen. */
export function LinkRow(props: { testID: string; title: string; description: string; onPress: () => void }) {
    const { colors } = useTheme();
    return (
        <List.Item
            {...props}
            role="button"
            right={() => (
                <View style={styles.chevron}>
                    <Glyph source="chevron-right" size={24} color={colors.onSurfaceVariant} />
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    chevron: { justifyContent: 'center' },
});
