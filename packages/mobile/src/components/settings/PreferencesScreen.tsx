import { Page } from '../common/Page';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { GameSection } from './GameSection';
import { PurchaseSection } from './PurchaseSection';
import { RefereeSection } from './RefereeSection';
import { SignatureSection } from './SignatureSection';
import { SyncSection } from './SyncSection';
import { WatchSection } from './WatchSection';

export function PreferencesScreen() {
    return (
        <Page flush>
            <GameSection />
            <RefereeSection />
            <SignatureSection />
            <SyncSection />
            <WatchSection />
            <AppearanceSection />
            <PurchaseSection />
            <AboutSection />
        </Page>
    );
}
