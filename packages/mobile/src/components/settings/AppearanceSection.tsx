import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { ChoiceRow } from '../common/ChoiceRow';
import { SettingsSection } from './SettingsSection';

const APPEARANCES = [
    { id: 'light', name: 'Light' },
    { id: 'dark', name: 'Dark' },
    { id: 'system', name: 'System' },
] as const;

export function AppearanceSection() {
    const dispatch = useAppDispatch();
    const chosen = useAppSelector((state) => state.settings.appearance);
    return (
        <SettingsSection title="Appearance" inset>
            <ChoiceRow
                testID="appearance"
                label="Appearance"
                choices={APPEARANCES}
                chosenId={chosen}
                onChoose={(appearance) => dispatch(changeSettings({ appearance }))}
            />
        </SettingsSection>
    );
}
