import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { DIGITS_FONT } from '../styles/palette';

/** A device never redraws text whose font came late, so it waits. A browser swaps the font in. */
export function useFontsReady() {
    const [loaded, error] = useFonts({ [DIGITS_FONT]: SpaceMono_700Bold });
    return loaded || error !== null || Platform.OS === 'web';
}
