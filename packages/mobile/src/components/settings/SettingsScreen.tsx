import { Page } from '../common/Page';
import { AboutSection } from './AboutSection';
import { GameSection } from './GameSection';
import { PurchaseSection } from './PurchaseSection';
import { SyncSection } from './SyncSection';
import { WatchSection } from './WatchSection';

export function SettingsScreen() {
    return (
        <Page flush>
            <GameSection />
            <SyncSection />
            <WatchSection />
            <PurchaseSection />
            <AboutSection />
        </Page>
    );
}
