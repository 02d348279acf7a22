import { StyleSheet } from 'react-native';
import { useWatchSelector } from '../../state/store';
import { COLORS } from '../../styles/theme';
import { WatchText } from '../common/WatchText';

export function StatusLine() {
    const synced = useWatchSelector((state) => state.watchLink.synced);
    // Only what the phone lacks is at risk when the watch cannot save.
    const unsaved = useWatchSelector((state) => state.storageHealth.saveFailing) && !synced;
    return (
        <WatchText testID="watch-status" size={11} color={synced ? COLORS.dim : COLORS.attention} style={styles.line}>
            {synced ? 'Synced' : unsaved ? 'Not saved' : 'Not synced'}
        </WatchText>
    );
}

const styles = StyleSheet.create({
    line: { alignSelf: 'center', marginTop: 9, marginBottom: 1 },
});
