import type { Settings } from '@handball/shared';
import { Appearance } from 'react-native';

/** Makes what the system draws, such as pickers and the keyboard, follow the setting. */
export const setSystemAppearance = (appearance: Settings['appearance']) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
