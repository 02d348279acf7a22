import { Page } from '../common/Page';
import { AboutSection } from './AboutSection';
import { GameSection } from './GameSection';
import { PurchaseSection } from './PurchaseSection';

export function SettingsScreen() {
    return (
        <Page flush>
            <GameSection />
            <PurchaseSection />
            <AboutSection />
        </Page>
    );
}
