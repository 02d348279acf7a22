import { clamp, HIGHEST_SHIRT } from '@handball/shared';
import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { COLORS } from '../../styles/theme';
import { WatchText } from '../common/WatchText';
import { useBrowserTurning } from './useBrowserTurning';

const ROW = 36;
const SHIRTS = Array.from({ length: HIGHEST_SHIRT }, (_, index) => index + 1);

/** Three rows of a list that snaps. The middle one is the shirt, and a tap brings a number there. */
export function ShirtWheel({ shirt, onChange }: { shirt: number; onChange: (shirt: number) => void }) {
    const wheel = useRef<ScrollView>(null);
    const turnedTo = (offset: number) => onChange(clamp(Math.round(offset / ROW) + 1, 1, HIGHEST_SHIRT));
    useBrowserTurning(wheel, turnedTo);

    function pick(number: number) {
        wheel.current?.scrollTo({ y: (number - 1) * ROW, animated: false });
        onChange(number);
    }

    return (
        <View style={styles.wheel}>
            <View style={styles.window} />
            <ScrollView
                ref={wheel}
                testID="watch-wheel"
                role="radiogroup"
                aria-label="Shirt number"
                // A browser snaps by the first, Android by the second.
                pagingEnabled
                snapToInterval={ROW}
                showsVerticalScrollIndicator={false}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => turnedTo(nativeEvent.contentOffset.y)}
            >
                <View style={styles.row} />
                {SHIRTS.map((number) => (
                    <Pressable
                        key={number}
                        testID={`watch-shirt-${number}`}
                        role="radio"
                        aria-checked={number === shirt}
                        style={styles.row}
                        onPress={() => pick(number)}
                    >
                        <WatchText digits size={number === shirt ? 28 : 16} color={number === shirt ? COLORS.ink : COLORS.dim}>
                            {number}
                        </WatchText>
                    </Pressable>
                ))}
                <View style={styles.row} />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    wheel: { width: 56, height: 3 * ROW },
    window: { position: 'absolute', top: ROW, width: '100%', height: ROW, borderRadius: 10, backgroundColor: COLORS.key },
    row: { height: ROW, justifyContent: 'center', userSelect: 'none' },
});
