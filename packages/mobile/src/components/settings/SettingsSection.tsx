import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

/** `inset` is for content other than list rows, which bring their own margins. */
export function SettingsSection({ title, inset, children }: { title: string; inset?: boolean; children: ReactNode }) {
    return (
        <List.Section>
            <List.Subheader role="heading">{title}</List.Subheader>
            <View style={inset && styles.inset}>{children}</View>
        </List.Section>
    );
}

const styles = StyleSheet.create({
    inset: { paddingHorizontal: 16, gap: 8 },
});
