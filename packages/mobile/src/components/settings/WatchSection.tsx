import { platformLink, type LinkStatus } from '@handball/device';
import { List } from 'react-native-paper';
import { useAppSelector } from '../../state/hooks';
import { SettingsSection } from './SettingsSection';

function pairingText({ paired, synced }: LinkStatus, isPaid: boolean) {
    if (!platformLink) return { title: 'Not paired', description: 'This version cannot connect to a watch yet' };
    if (!isPaid) return { title: 'Not in use', description: 'On the free tier no game is sent to the watch' };
    if (!paired) return { title: 'Not paired', description: 'Open the watch app while this one is open' };
    return synced
        ? { title: 'Paired · Synced', description: 'The watch has confirmed every change' }
        : { title: 'Paired · Not synced', description: 'Changes are kept until the watch is within reach' };
}

export function WatchSection() {
    const status = useAppSelector((state) => state.watchLink);
    const isPaid = useAppSelector((state) => state.settings.isPaid);
    return (
        <SettingsSection title="Watch">
            <List.Item testID="watch-pairing" {...pairingText(status, isPaid)} />
        </SettingsSection>
    );
}
