import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A bar in a team's colour, outlined so that white and black kits show on any ground. */
export function KitMark({ color }: { color: string }) {
    const { colors } = useTheme();
    return <View style={[styles.mark, { backgroundColor: color, borderColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
    mark: { width: 10, alignSelf: 'stretch', borderRadius: 3, borderWidth: 1 },
});
