import { useRef, type Dispatch, type Ref, type SetStateAction } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSvg } from '../../hooks/useSvg';
import { RADIUS } from '../../styles/theme';
import { usePageWidth } from '../common/Page';
import { pathOf, SHEET, type Stroke } from './strokes';

const FRAME_WIDTH = 1;
/** The header, the hint and the buttons, which stay in view on a phone that is turned. */
const HEIGHT_AROUND = 210;
const LEAST_HEIGHT = 100;

interface Props {
    strokes: Stroke[];
    setStrokes: Dispatch<SetStateAction<Stroke[]>>;
    onDrawing: (drawing: boolean) => void;
    /** The view to take the picture of: paper and ink, without the frame. */
    sheetRef: Ref<View>;
}

export function SignaturePad({ strokes, setStrokes, onDrawing, sheetRef }: Props) {
    const { colors } = useTheme();
    const svg = useSvg();
    const roomHigh = Math.max(LEAST_HEIGHT, useWindowDimensions().height - HEIGHT_AROUND);
    const scale = Math.min((usePageWidth() - 2 * FRAME_WIDTH) / SHEET.width, roomHigh / SHEET.height);
    const size = { width: SHEET.width * scale, height: SHEET.height * scale };
    const pen = useRef({ finger: '', left: 0, top: 0 });

    // By the page, since on Android `locationX` changes its origin when a finger leaves the view.
    const pointOf = ({ pageX, pageY }: { pageX: number; pageY: number }) => ({
        x: (pageX - pen.current.left) / scale,
        y: (pageY - pen.current.top) / scale,
    });
    function begin({ nativeEvent: touch }: GestureResponderEvent) {
        pen.current = { finger: touch.identifier, left: touch.pageX - touch.locationX, top: touch.pageY - touch.locationY };
        const point = pointOf(touch);
        setStrokes((before) => [...before, [point]]);
        onDrawing(true);
        // Keeps Android's scroll view from taking the touch.
        return true;
    }
    function extend({ nativeEvent }: GestureResponderEvent) {
        const touch = nativeEvent.changedTouches.find(({ identifier }) => identifier === pen.current.finger);
        if (!touch) return;
        const point = pointOf(touch);
        setStrokes((before) => before.map((stroke, index) => (index === before.length - 1 ? [...stroke, point] : stroke)));
    }

    if (!svg) return null;
    return (
        <View style={[styles.frame, { borderColor: colors.outline }]}>
            <View
                ref={sheetRef}
                collapsable={false}
                testID="signature-pad"
                accessible
                role="img"
                aria-label="Signature pad"
                style={[styles.sheet, size]}
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={begin}
                onResponderMove={extend}
                onResponderRelease={() => onDrawing(false)}
                onResponderTerminate={() => onDrawing(false)}
            >
                <svg.Svg {...size} viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}>
                    <svg.G fill="none" stroke={SHEET.ink} strokeWidth={SHEET.penWidth} strokeLinecap="round" strokeLinejoin="round">
                        {strokes.map((stroke, index) => (
                            <svg.Path key={index} d={pathOf(stroke)} />
                        ))}
                    </svg.G>
                </svg.Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', borderWidth: FRAME_WIDTH, borderRadius: RADIUS, overflow: 'hidden' },
    sheet: { backgroundColor: SHEET.paper, pointerEvents: 'box-only', touchAction: 'none', userSelect: 'none' },
});
