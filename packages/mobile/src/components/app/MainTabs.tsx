import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLaunchIntoGame } from '../../hooks/useLaunchIntoGame';
import { HEADER_OPTIONS } from '../../styles/theme';
import { Glyph } from '../common/Glyph';

const TAB_BAR_HEIGHT = 58;

const TABS = [
    { name: 'index', title: 'Games', icon: 'whistle', testID: 'tab-games' },
    { name: 'study', title: 'Study', icon: 'school', testID: 'tab-study' },
    { name: 'settings', title: 'Settings', icon: 'cog', testID: 'tab-settings' },
];

export function MainTabs() {
    const { colors } = useTheme();
    const { bottom } = useSafeAreaInsets();
    const liveId = useLaunchIntoGame();
    if (liveId) return <Redirect href={`/game/${liveId}`} />;
    return (
        <Tabs
            screenOptions={{
                ...HEADER_OPTIONS,
                sceneStyle: { backgroundColor: colors.background },
                tabBarActiveTintColor: colors.primary,
                tabBarInactiveTintColor: colors.onSurfaceVariant,
                tabBarLabelStyle: { fontSize: 12 },
                tabBarStyle: {
                    height: TAB_BAR_HEIGHT + bottom,
                    backgroundColor: colors.surface,
                    borderTopColor: colors.outlineVariant,
                },
            }}
        >
            {TABS.map(({ name, title, icon, testID }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{
                        title,
                        tabBarButtonTestID: testID,
                        tabBarAccessibilityLabel: title,
                        tabBarIcon: ({ focused }) => (
                            <Glyph
                                source={focused ? icon : `${icon}-outline`}
                                size={24}
                                color={focused ? colors.primary : colors.onSurfaceVariant}
                            />
                        ),
                    }}
                />
            ))}
        </Tabs>
    );
}
