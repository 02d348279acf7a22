import { router } from 'expo-router';
import { useAppSelector } from '../../state/hooks';
import { selectPaidAccess } from '../../state/tier/selectPaidAccess';
import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

const open = () => router.push('/upgrade');

export function PurchaseSection() {
    const access = useAppSelector(selectPaidAccess);
    if (access === 'unavailable') return null;
    return (
        <SettingsSection title="Purchase">
            {access === 'open' ? (
                <LinkRow testID="open-receipt" title="Everything is unlocked" description="Show the receipt" onPress={open} />
            ) : (
                <>
                    <LinkRow testID="open-upgrade" title="Upgrade" description="Unlimited games, reports and more" onPress={open} />
                    <LinkRow testID="open-restore" title="Restore a purchase" description="From another device" onPress={open} />
                </>
            )}
        </SettingsSection>
    );
}
