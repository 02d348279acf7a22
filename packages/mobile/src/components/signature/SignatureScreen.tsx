import { MAX_SIGNATURE_LENGTH } from '@handball/shared';
import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useAppDispatch } from '../../state/hooks';
import { noticeShown } from '../../state/notices/noticeSlice';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { goBack } from '../common/goBack';
import { Page } from '../common/Page';
import { capturePng } from './capturePng';
import { SignaturePad } from './SignaturePad';
import { isSignature, type Stroke } from './strokes';

export function SignatureScreen() {
    const dispatch = useAppDispatch();
    const { colors } = useTheme();
    const sheet = useRef<View>(null);
    const [strokes, setStrokes] = useState<Stroke[]>([]);
    const [drawing, setDrawing] = useState(false);
    const [saving, setSaving] = useState(false);
    const [refusal, setRefusal] = useState<{ text: string; of: Stroke[] }>();
    const error = refusal?.of === strokes ? refusal.text : undefined;

    function refuse(text: string) {
        setRefusal({ text, of: strokes });
        setSaving(false);
    }

    async function save() {
        if (!sheet.current || !isSignature(strokes)) return refuse('Sign in the white field before you save');
        setSaving(true);
        const signaturePng = await capturePng(sheet.current).catch(() => undefined);
        if (!signaturePng) return refuse('The signature could not be saved. Try again.');
        if (signaturePng.length > MAX_SIGNATURE_LENGTH) return refuse('This is too detailed to save. Clear it and sign again.');
        dispatch(changeSettings({ signaturePng }));
        dispatch(noticeShown('Signature saved'));
        // The referee may have gone back already while the picture was being taken.
        if (sheet.current) goBack('/settings');
    }

    return (
        <Page
            still={drawing}
            footer={
                <ButtonRow>
                    <ActionButton testID="signature-clear" mode="outlined" disabled={saving} onPress={() => setStrokes([])}>
                        Clear
                    </ActionButton>
                    <ActionButton testID="signature-save" disabled={saving} onPress={save}>
                        Save
                    </ActionButton>
                </ButtonRow>
            }
        >
            <SignaturePad strokes={strokes} setStrokes={setStrokes} onDrawing={setDrawing} sheetRef={sheet} />
            {error ? (
                <Text testID="signature-error" role="alert" style={[styles.hint, { color: colors.error }]}>
                    {error}
                </Text>
            ) : (
                <Text style={[styles.hint, { color: colors.onSurfaceVariant }]}>
                    Sign with a finger. It appears on every report.
                </Text>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    hint: { textAlign: 'center' },
});
