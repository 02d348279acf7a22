import { SCOREBOARD } from '@handball/device';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export const GAP = 6;
export const RADIUS = 10;
export const TOUCH = 48;
/** Game text is already large, and all of it has to stay on one screen. */
export const GAME_FONT_SCALE_LIMIT = 1.2;

const flatElevation = (color: string) => ({
    level0: 'transparent',
    level1: color,
    level2: color,
    level3: color,
    level4: color,
    level5: color,
});

export const LIGHT_THEME: MD3Theme = {
    ...MD3LightTheme,
    roundness: 3,
    colors: {
        ...MD3LightTheme.colors,
        primary: '#243B53',
        onPrimary: SCOREBOARD.white,
        primaryContainer: '#D9E2EC',
        onPrimaryContainer: SCOREBOARD.navy,
        secondary: '#4B5563',
        secondaryContainer: '#DDE4EE',
        onSecondaryContainer: SCOREBOARD.navy,
        tertiary: '#15803D',
        tertiaryContainer: '#DCFCE7',
        onTertiaryContainer: '#14532D',
        error: SCOREBOARD.red,
        background: '#F4F6F9',
        onBackground: '#111827',
        surface: SCOREBOARD.white,
        onSurface: '#111827',
        surfaceVariant: '#E8ECF2',
        onSurfaceVariant: '#4B5563',
        inverseSurface: SCOREBOARD.navyRaised,
        inverseOnSurface: SCOREBOARD.chalk,
        inversePrimary: SCOREBOARD.amber,
        outline: '#7B8794',
        outlineVariant: '#D5DBE3',
        backdrop: 'rgba(10, 22, 40, 0.55)',
        elevation: flatElevation(SCOREBOARD.white),
    },
};

export const DARK_THEME: MD3Theme = {
    ...MD3DarkTheme,
    roundness: 3,
    colors: {
        ...MD3DarkTheme.colors,
        primary: '#BCCCDC',
        onPrimary: SCOREBOARD.navy,
        primaryContainer: '#243B53',
        onPrimaryContainer: '#D9E2EC',
        secondary: '#9CA3AF',
        secondaryContainer: '#334155',
        onSecondaryContainer: '#F9FAFB',
        tertiary: '#4ADE80',
        tertiaryContainer: '#14532D',
        onTertiaryContainer: '#DCFCE7',
        error: '#FCA5A5',
        background: '#111827',
        onBackground: '#F9FAFB',
        surface: '#1F2937',
        onSurface: '#F9FAFB',
        surfaceVariant: '#273345',
        onSurfaceVariant: '#C5CCD6',
        inverseSurface: SCOREBOARD.chalk,
        inverseOnSurface: SCOREBOARD.navy,
        inversePrimary: '#243B53',
        outline: '#8391A3',
        outlineVariant: '#374151',
        backdrop: 'rgba(0, 0, 0, 0.65)',
        elevation: flatElevation('#1F2937'),
    },
};

export const HEADER_OPTIONS = {
    headerStyle: { backgroundColor: SCOREBOARD.navy },
    headerTintColor: SCOREBOARD.chalk,
    headerShadowVisible: false,
};
