import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../../styles/theme';
import { GameKey } from '../GameKey';
import { GameText } from '../GameText';

interface Props {
    title: string;
    closeID: string;
    onClose: () => void;
    /** The sheet's main key. It sits at the top, where a keyboard cannot cover it. */
    action?: ReactNode;
    /** For a list that scrolls by itself. */
    unscrolled?: boolean;
    children: ReactNode;
}

export function SheetFrame({ title, closeID, onClose, action, unscrolled, children }: Props) {
    const { colors } = useTheme();
    return (
        <View style={styles.sheet}>
            <View style={styles.head}>
                <GameText role="heading" numberOfLines={2} style={[styles.title, { color: colors.onSurface }]}>
                    {title}
                </GameText>
                {action}
                <GameKey testID={closeID} icon="close" name="Close" onPress={onClose} />
            </View>
            {unscrolled ? (
                children
            ) : (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    automaticallyAdjustKeyboardInsets
                    contentContainerStyle={styles.content}
                >
                    {children}
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    sheet: { flex: 1, gap: GAP },
    head: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    title: { flex: 1, paddingLeft: 4, fontSize: 18, fontWeight: '700' },
    content: { gap: GAP },
});
