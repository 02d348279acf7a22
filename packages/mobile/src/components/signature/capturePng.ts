import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SHEET } from './strokes';

/** The sheet as a PNG in base64, the same size on every device. */
export function capturePng(sheet: View): Promise<string> {
    // view-shot counts in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(sheet, { format: 'png', result: 'base64', width: SHEET.width / scale, height: SHEET.height / scale });
}
