import { List, Switch } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { SettingsSection } from './SettingsSection';

export function GameSection() {
    const dispatch = useAppDispatch();
    const stops = useAppSelector((state) => state.settings.stopClockForPunishments);
    return (
        <SettingsSection title="Games">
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
