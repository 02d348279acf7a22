import { Text } from 'react-native-paper';
import { SettingsSection } from './SettingsSection';

export function AboutSection() {
    return (
        <SettingsSection title="About" inset>
            <Text testID="unofficial-notice">This app is an unofficial tool and is not affiliated with any federation.</Text>
            <Text>It has no account and collects no data. Games leave your own devices only if you turn on cloud sync.</Text>
        </SettingsSection>
    );
}
