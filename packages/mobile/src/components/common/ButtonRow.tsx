import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons that share a line, or take one each when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
    return (
        <View style={styles.row}>{Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}</View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    share: { flexGrow: 1 },
});
