import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../state/hooks';
import { setSystemAppearance } from '../styles/systemAppearance';
import { DARK_THEME, LIGHT_THEME } from '../styles/theme';

export function useAppTheme() {
    const system = useColorScheme();
    const appearance = useAppSelector((state) => state.settings.appearance);
    useEffect(() => setSystemAppearance(appearance), [appearance]);
    return (appearance === 'system' ? system : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;
}
