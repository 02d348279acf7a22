import { SCOREBOARD } from '@handball/device';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../../state/hooks';
import { Glyph } from '../../common/Glyph';
import { GameText } from '../GameText';

const THUMB = 64;
/** How much of the track a slide has to cross. */
const UNLOCK_SHARE = 0.7;

/** Swallows every touch, leaving the clock and the panel in view, until one finger slides across. */
export function PocketLock({ wide, onUnlock }: { wide: boolean; onUnlock: () => void }) {
    const { bottom } = useSafeAreaInsets();
    const notice = useAppSelector((state) => state.notice);
    const [trackWidth, setTrackWidth] = useState(0);
    const [slide, setSlide] = useState<{ from: number; to: number }>();
    const travel = Math.max(1, trackWidth - THUMB);

    const begin = ({ nativeEvent }: GestureResponderEvent) => setSlide({ from: nativeEvent.pageX, to: nativeEvent.pageX });
    // A pocket presses with more than one spot.
    const move = ({ nativeEvent }: GestureResponderEvent) =>
        setSlide(slide && nativeEvent.touches.length <= 1 ? { ...slide, to: nativeEvent.pageX } : undefined);
    const release = ({ nativeEvent }: GestureResponderEvent) => {
        if (slide && nativeEvent.pageX - slide.from >= travel * UNLOCK_SHARE) onUnlock();
        setSlide(undefined);
    };
    const offset = slide ? Math.min(travel, Math.max(0, slide.to - slide.from)) : 0;

    return (
        <View
            testID="lock-screen"
            style={styles.cover}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={begin}
            onResponderMove={move}
            onResponderRelease={release}
            onResponderTerminate={() => setSlide(undefined)}
        >
            <View style={[styles.plate, wide && styles.column, { paddingBottom: bottom + 16 }]}>
                <GameText selectable={false} numberOfLines={3} style={styles.title}>
                    {notice?.text ?? 'Locked'}
                </GameText>
                <GameText selectable={false} style={styles.explanation}>
                    The display, the chime and the buzzes stay on. The phone’s own lock keeps the time right, but silences the
                    alerts.
                </GameText>
                <View
                    testID="unlock"
                    accessible
                    role="button"
                    aria-label="Slide to unlock"
                    accessibilityActions={[{ name: 'activate' }]}
                    onAccessibilityAction={onUnlock}
                    style={styles.track}
                    onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
                >
                    <GameText selectable={false} style={styles.hint}>
                        Slide to unlock
                    </GameText>
                    <View style={[styles.thumb, { transform: [{ translateX: offset }] }]}>
                        <Glyph source="chevron-double-right" size={32} color={SCOREBOARD.navy} />
                    </View>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { position: 'absolute', inset: 0, justifyContent: 'flex-end', alignItems: 'flex-end' },
    plate: { width: '100%', minHeight: '41%', justifyContent: 'flex-end', gap: 12, padding: 16, backgroundColor: SCOREBOARD.navy },
    column: { width: '50%', minWidth: 344, height: '100%' },
    title: { color: SCOREBOARD.amber, fontSize: 22, fontWeight: '700', textAlign: 'center' },
    explanation: { color: SCOREBOARD.chalkDim, fontSize: 15, textAlign: 'center' },
    track: { height: THUMB, justifyContent: 'center', borderRadius: THUMB / 2, backgroundColor: SCOREBOARD.navyRaised },
    hint: { color: SCOREBOARD.chalk, fontSize: 17, fontWeight: '600', textAlign: 'center' },
    thumb: {
        position: 'absolute',
        width: THUMB,
        height: THUMB,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: THUMB / 2,
        backgroundColor: SCOREBOARD.amber,
    },
});
