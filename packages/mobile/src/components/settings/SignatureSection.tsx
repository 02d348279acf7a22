import { pngUri } from '@handball/shared';
import { router } from 'expo-router';
import { Image, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useAsk } from '../../hooks/useAsk';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { RADIUS } from '../../styles/theme';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { SHEET } from '../signature/strokes';
import { SettingsSection } from './SettingsSection';

const PREVIEW_SCALE = 0.3;

export function SignatureSection() {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const { colors } = useTheme();
    const signaturePng = useAppSelector((state) => state.settings.signaturePng);
    const remove = () =>
        ask({
            title: 'Remove the signature?',
            message: 'Reports will be unsigned until you sign again.',
            confirmLabel: 'Remove',
            onConfirm: () => dispatch(changeSettings({ signaturePng: undefined })),
        });

    return (
        <SettingsSection title="Signature" inset>
            {signaturePng ? (
                <Image
                    testID="saved-signature"
                    alt="Your signature"
                    aria-label="Your signature"
                    source={{ uri: pngUri(signaturePng) }}
                    style={[styles.preview, { borderColor: colors.outline }]}
                />
            ) : (
                <Text style={{ color: colors.onSurfaceVariant }}>Sign once, and it appears on every PDF report.</Text>
            )}
            <ButtonRow>
                <ActionButton testID="open-signature" mode="outlined" icon="draw-pen" onPress={() => router.push('/signature')}>
                    {signaturePng ? 'Sign again' : 'Add signature'}
                </ActionButton>
                {signaturePng !== undefined && (
                    <ActionButton testID="remove-signature" mode="text" onPress={remove}>
                        Remove
                    </ActionButton>
                )}
            </ButtonRow>
        </SettingsSection>
    );
}

const styles = StyleSheet.create({
    preview: { width: SHEET.width * PREVIEW_SCALE, height: SHEET.height * PREVIEW_SCALE, borderWidth: 1, borderRadius: RADIUS },
});
