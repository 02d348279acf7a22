import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH } from '../../styles/theme';

/** Paper's icon button, named and large enough for a thumb. */
export function IconAction({ label, ...button }: { testID: string; icon: string; label: string; onPress: () => void }) {
    return <IconButton {...button} accessibilityLabel={label} style={styles.button} />;
}

const styles = StyleSheet.create({
    button: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0 },
});
