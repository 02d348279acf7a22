import { defaultPreset } from '@handball/shared';
import { router } from 'expo-router';
import { List, Switch } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

export function GameSection() {
    const dispatch = useAppDispatch();
    const stops = useAppSelector((state) => state.settings.stopClockForPunishments);
    const presetName = useAppSelector((state) => defaultPreset(state.settings).name);
    return (
        <SettingsSection title="Games">
            <LinkRow
                testID="open-presets"
                title="Rule presets"
                description={`Default: ${presetName}`}
                onPress={() => router.push('/presets')}
            />
            <List.Item
                title="Stop the clock for punishments"
                titleNumberOfLines={2}
                description="“+2 min” also stops the clock (2:8)"
                right={() => (
                    <Switch
                        testID="stop-for-punishments"
                        aria-label="Stop the clock for punishments"
                        value={stops}
                        onValueChange={(stopClockForPunishments) => dispatch(changeSettings({ stopClockForPunishments }))}
                    />
                )}
            />
        </SettingsSection>
    );
}
