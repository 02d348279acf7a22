import { UNOFFICIAL_NOTICE } from '@handball/shared';
import { Text } from 'react-native-paper';
import { SettingsSection } from './SettingsSection';

export function AboutSection() {
    return (
        <SettingsSection title="About" inset>
            <Text testID="unofficial-notice">{UNOFFICIAL_NOTICE}</Text>
            <Text>It has no account and collects no data. Games leave your own devices only if you turn on cloud sync.</Text>
        </SettingsSection>
    );
}
