import { Page } from '../common/Page';
import { AboutSection } from './AboutSection';
import { GameSection } from './GameSection';
import { PurchaseSection } from './PurchaseSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen() {
    return (
        <Page flush>
            <GameSection />
            <SyncSection />
            <PurchaseSection />
            <AboutSection />
        </Page>
    );
}
