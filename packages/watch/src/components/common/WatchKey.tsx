import { inkOn, useBounceGuard, type BounceGuard } from '@handball/device';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { COLORS, KEY_SIZE } from '../../styles/theme';
import { WatchText } from './WatchText';

interface Props {
    testID: string;
    label: string;
    /** What a screen reader says, where the label had to be short. */
    spoken?: string;
    fill?: string;
    size?: number;
    guard?: BounceGuard;
    disabled?: boolean;
    style?: ViewStyle;
    onPress: () => void;
}

export function WatchKey({ testID, label, spoken, fill = COLORS.key, size = 15, guard, disabled, style, onPress }: Props) {
    const press = useBounceGuard(testID, onPress, guard);
    return (
        <Pressable
            testID={testID}
            role="button"
            aria-label={spoken}
            disabled={disabled}
            onPress={press}
            style={({ pressed }) => [
                styles.key,
                style ?? styles.shared,
                { backgroundColor: fill },
                (pressed || disabled) && styles.faded,
            ]}
        >
            <WatchText size={size} color={inkOn(fill)} numberOfLines={2}>
                {label}
            </WatchText>
        </Pressable>
    );
}

export function WatchKeyRow({ children }: { children: ReactNode }) {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    key: { height: KEY_SIZE, borderRadius: KEY_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
    shared: { flex: 1 },
    faded: { opacity: 0.5 },
    row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 6, width: 164 },
});
