import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SaveWarning } from './SaveWarning';

interface Props {
    children: ReactNode;
    /** Stays in reach at the foot, above the keyboard. */
    footer?: ReactNode;
    /** For lists, whose rows bring their own margins. */
    flush?: boolean;
}

/** A scrolling screen under a header. */
export function Page({ children, footer, flush }: Props) {
    const { colors } = useTheme();
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={styles.fill}>
            <SaveWarning />
            <ScrollView keyboardShouldPersistTaps="handled">
                <SafeAreaView
                    edges={footer ? ['left', 'right'] : ['left', 'right', 'bottom']}
                    style={[styles.column, !flush && styles.padded]}
                >
                    {children}
                </SafeAreaView>
            </ScrollView>
            {footer && (
                <SafeAreaView edges={['left', 'right', 'bottom']} style={{ backgroundColor: colors.surface }}>
                    <View style={[styles.column, styles.footer]}>{footer}</View>
                </SafeAreaView>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
    padded: { padding: 16, gap: 12 },
    footer: { padding: 12, gap: 8 },
});
