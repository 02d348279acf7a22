import { SCOREBOARD } from '@handball/device';
import { StyleSheet, Text } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { GAME_FONT_SCALE_LIMIT } from '../../styles/theme';

/** Stays for as long as a write is failing. */
export function SaveWarning() {
    if (!useAppSelector((state) => state.storageHealth.saveFailing)) return null;
    return (
        <Text role="alert" testID="save-warning" maxFontSizeMultiplier={GAME_FONT_SCALE_LIMIT} style={styles.warning}>
            Not saved: storage is full. Keep the app open and free some space; it keeps trying.
        </Text>
    );
}

const styles = StyleSheet.create({
    warning: {
        paddingHorizontal: 12,
        paddingVertical: 3,
        fontSize: 13,
        fontWeight: '600',
        textAlign: 'center',
        color: SCOREBOARD.white,
        backgroundColor: SCOREBOARD.red,
    },
});
