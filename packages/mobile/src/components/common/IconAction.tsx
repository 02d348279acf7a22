import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH } from '../../styles/theme';
import { Glyph } from './Glyph';

/** An icon to tap, named and large enough for a thumb. Paper's own is several animated layers, too slow for each row of a list. */
export function IconAction({ label, icon, ...button }: { testID: string; icon: string; label: string; onPress: () => void }) {
    const { colors } = useTheme();
    return (
        <Pressable {...button} role="button" aria-label={label} style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
            <Glyph source={icon} size={24} color={colors.onSurfaceVariant} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
    pressed: { opacity: 0.5 },
});
