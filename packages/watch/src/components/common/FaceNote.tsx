import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../styles/theme';
import { WatchText } from './WatchText';

export function FaceNote({ title, message, children }: { title: string; message: string; children?: ReactNode }) {
    return (
        <View testID="watch-note" style={styles.note}>
            <WatchText role="heading" size={18}>
                {title}
            </WatchText>
            <WatchText color={COLORS.dim}>{message}</WatchText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flex: 1, justifyContent: 'center', gap: 6, paddingHorizontal: 22, paddingBottom: 20 },
});
