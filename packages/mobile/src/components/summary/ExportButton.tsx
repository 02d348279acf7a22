import { reportHtml, type Match } from '@handball/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAsk } from '../../hooks/useAsk';
import { usePaidFeature } from '../../hooks/usePaidFeature';
import { deliverReport } from '../../services/report/deliverReport';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { noticeShown } from '../../state/notices/noticeSlice';
import { ActionButton } from '../common/ActionButton';
import { startText } from './startText';

export function ExportButton({ match }: { match: Match }) {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const { isOpen, whenOpen } = usePaidFeature();
    const { refereeName, signaturePng } = useAppSelector((state) => state.settings);
    const [busy, setBusy] = useState(false);

    async function exportReport() {
        setBusy(true);
        try {
            await deliverReport(reportHtml(match, { startText: startText(match.game), refereeName, signaturePng }));
        } catch {
            dispatch(noticeShown('Report could not be created'));
        }
        setBusy(false);
    }

    const offerToSign = () =>
        ask({
            title: 'Sign the report first?',
            message: 'No signature is saved. Sign once, and it appears on every report.',
            confirmLabel: 'Sign first',
            onConfirm: () => router.push('/signature'),
            cancelLabel: 'Export unsigned',
            onCancel: exportReport,
        });

    return (
        <ActionButton
            testID="export-pdf"
            icon={isOpen ? 'file-pdf-box' : 'lock-outline'}
            loading={busy}
            disabled={busy}
            onPress={() => whenOpen(signaturePng ? exportReport : offerToSign)}
        >
            Export PDF
        </ActionButton>
    );
}
