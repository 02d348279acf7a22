import { freeCountText } from '@handball/shared';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { usePaidFeature } from '../../hooks/usePaidFeature';
import { useAppSelector } from '../../state/hooks';
import { ActionButton } from '../common/ActionButton';

export function ListBar() {
    const { colors } = useTheme();
    const { isOpen, whenOpen } = usePaidFeature();
    const freeCount = useAppSelector((state) => freeCountText(state.settings));
    return (
        <View style={styles.bar}>
            {!isOpen && (
                <Text style={[styles.count, { color: colors.onSurfaceVariant }]}>
                    <Text testID="free-count" variant="labelLarge">
                        {freeCount}
                    </Text>{' '}
                    free games used
                </Text>
            )}
            <ActionButton
                testID="open-statistics"
                mode="text"
                icon={isOpen ? 'chart-line' : 'lock-outline'}
                onPress={() => whenOpen(() => router.push('/statistics'))}
            >
                Statistics
            </ActionButton>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    count: { flex: 1 },
});
