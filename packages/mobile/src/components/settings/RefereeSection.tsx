import { NAME_LENGTH, readOptionalText } from '@handball/shared';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { FormField } from '../common/FormField';
import { SettingsSection } from './SettingsSection';

/** The name is saved as it is typed. */
export function RefereeSection() {
    const dispatch = useAppDispatch();
    const stored = useAppSelector((state) => state.settings.refereeName);
    const [typed, setTyped] = useState<{ text: string; error?: string }>();

    function change(text: string) {
        const { value = '', error } = readOptionalText(text, NAME_LENGTH);
        setTyped({ text, error });
        if (error === undefined) dispatch(changeSettings({ refereeName: value }));
    }

    return (
        <SettingsSection title="Referee" inset>
            <FormField
                testID="referee-name"
                label="Name on reports"
                autoCapitalize="words"
                value={typed?.text ?? stored}
                error={typed?.error}
                onChangeText={change}
                onBlur={() => typed?.error === undefined && setTyped(undefined)}
            />
        </SettingsSection>
    );
}
