import type { PadMark, Team } from '@handball/shared';
import { LogSheet } from '../log/LogSheet';
import { ShirtPad } from '../pad/ShirtPad';
import { CorrectionSheet } from './CorrectionSheet';
import { MenuSheet } from './MenuSheet';

export type Sheet = { kind: 'pad'; team: Team; mark: PadMark } | { kind: 'log' } | { kind: 'correction' } | { kind: 'menu' };

export function OpenSheet({ sheet, onClose }: { sheet: Sheet; onClose: () => void }) {
    switch (sheet.kind) {
        case 'pad':
            return <ShirtPad team={sheet.team} mark={sheet.mark} onClose={onClose} />;
        case 'log':
            return <LogSheet onClose={onClose} />;
        case 'correction':
            return <CorrectionSheet onClose={onClose} />;
        case 'menu':
            return <MenuSheet onClose={onClose} />;
    }
}
