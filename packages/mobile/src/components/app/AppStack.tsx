import { Stack } from 'expo-router';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { AskHost } from '../../hooks/useAsk';
import { DARK_THEME, HEADER_OPTIONS, LIGHT_THEME } from '../../styles/theme';
import { NoticeBar } from './NoticeBar';
import { guardScreen } from './ScreenBoundary';

export function AppStack() {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
    return (
        <PaperProvider theme={theme}>
            <AskHost>
                <Stack
                    screenLayout={guardScreen}
                    screenOptions={{ ...HEADER_OPTIONS, contentStyle: { backgroundColor: theme.colors.background } }}
                >
                    <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Games' }} />
                    <Stack.Screen name="game/new" options={{ title: 'New game' }} />
                    <Stack.Screen
                        name="game/[id]/index"
                        options={{ headerShown: false, gestureEnabled: false, animation: 'none', title: 'Game' }}
                    />
                    <Stack.Screen name="game/[id]/summary" options={{ title: 'Summary' }} />
                    <Stack.Screen name="upgrade" />
                    <Stack.Screen name="signature" options={{ title: 'Signature', gestureEnabled: false }} />
                    <Stack.Screen name="statistics" options={{ title: 'Statistics' }} />
                </Stack>
                <NoticeBar />
            </AskHost>
        </PaperProvider>
    );
}
