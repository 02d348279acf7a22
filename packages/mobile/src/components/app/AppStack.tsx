import { Stack } from 'expo-router';
import { PaperProvider } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AskHost } from '../../hooks/useAsk';
import { HEADER_OPTIONS } from '../../styles/theme';
import { NoticeBar } from './NoticeBar';
import { PAPER_SETTINGS } from './paperSettings';
import { guardScreen } from './ScreenBoundary';

export function AppStack() {
    const theme = useAppTheme();
    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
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
                    <Stack.Screen name="presets/index" options={{ title: 'Rule presets' }} />
                </Stack>
                <NoticeBar />
            </AskHost>
        </PaperProvider>
    );
}
