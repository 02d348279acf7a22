import { Page } from '../common/Page';
import { AboutSection } from './AboutSection';
import { GameSection } from './GameSection';
import { PurchaseSection } from './PurchaseSection';
import { SignatureSection } from './SignatureSection';
import { SyncSection } from './SyncSection';
import { WatchSection } from './WatchSection';

export function SettingsScreen() {
    return (
        <Page flush>
            <GameSection />
            <SignatureSection />
            <SyncSection />
            <WatchSection />
            <PurchaseSection />
            <AboutSection />
        </Page>
    );
}
