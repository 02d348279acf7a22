import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SaveWarning } from './SaveWarning';

const MAX_WIDTH = 640;
const PADDING = 16;

/** The width that a page leaves its content, for drawings that must know it before they are laid out. */
export function usePageWidth() {
    const { left, right } = useSafeAreaInsets();
    return Math.min(useWindowDimensions().width, MAX_WIDTH) - left - right - 2 * PADDING;
}

interface Props {
    children: ReactNode;
    /** Stays in reach at the foot, above the keyboard. */
    footer?: ReactNode;
    /** For lists, whose rows bring their own margins. */
    flush?: boolean;
    /** Holds the page still while a finger draws on it. */
    still?: boolean;
}

/** A scrolling screen under a header. */
export function Page({ children, footer, flush, still }: Props) {
    const { colors } = useTheme();
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={styles.fill}>
            <SaveWarning />
            <ScrollView keyboardShouldPersistTaps="handled" scrollEnabled={!still}>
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
    column: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
    padded: { padding: PADDING, gap: 12 },
    footer: { padding: 12, gap: 8 },
});
