import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../styles/theme';
import { Glyph } from '../common/Glyph';

const SWIPE_DP = 72;

interface Props {
    onSwiped: () => void;
    /** `unlessSwiped` wraps the row's press handlers: a mouse ends every drag with a click. */
    children: (unlessSwiped: (onPress: () => void) => () => void) => ReactNode;
}

/** A swipe to the left calls `onSwiped`, and the row is back in its place at once. */
export function SwipeToDelete({ onSwiped, children }: Props) {
    const { colors } = useTheme();
    const row = useRef<Swipeable>(null);
    const [dragged, setDragged] = useState(false);
    const unlessSwiped = (onPress: () => void) => () => (dragged ? setDragged(false) : onPress());
    return (
        <Swipeable
            ref={row}
            containerStyle={styles.row}
            childrenContainerStyle={styles.fill}
            renderRightActions={() => (
                <View style={[styles.behind, { backgroundColor: colors.errorContainer }]}>
                    <Glyph source="trash-can-outline" size={24} color={colors.onErrorContainer} />
                </View>
            )}
            onBegan={() => setDragged(false)}
            onActivated={() => setDragged(true)}
            onEnded={({ nativeEvent }) => {
                row.current?.reset();
                if (Number(nativeEvent.translationX) < -SWIPE_DP) onSwiped();
            }}
        >
            {children(unlessSwiped)}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flex: 1, borderRadius: RADIUS },
    behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 24 },
});
