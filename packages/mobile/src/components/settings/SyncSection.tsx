import { StyleSheet, View } from 'react-native';
import { List, Switch, Text, useTheme } from 'react-native-paper';
import { useAsk } from '../../hooks/useAsk';
import { usePaidFeature } from '../../hooks/usePaidFeature';
import { SYNC_URL } from '../../services/sync/syncAddress';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { eraseCloudCopy } from '../../state/sync/eraseCloudCopy';
import { syncRequested } from '../../state/sync/syncSlice';
import { PHASE_TEXT, syncNotes } from '../../state/sync/syncWording';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { SettingsSection } from './SettingsSection';

export function SyncSection() {
    return (
        <SettingsSection title="Cloud sync">
            {SYNC_URL ? (
                <SyncControls />
            ) : (
                <List.Item testID="sync-status" title="Sync is not set up" description="This build of the app has no sync server" />
            )}
        </SettingsSection>
    );
}

function SyncControls() {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const { colors } = useTheme();
    const { isOpen, whenOpen } = usePaidFeature();
    const isOn = useAppSelector((state) => state.settings.syncEnabled) && isOpen;
    const sync = useAppSelector((state) => state.sync);

    const askToErase = () =>
        ask({
            title: 'Erase the cloud copy?',
            message:
                'Your devices keep their games, settings and study progress. Sync is turned off here; turn it off on your other devices too, or they will upload their next changes.',
            confirmLabel: 'Erase',
            onConfirm: () => dispatch(eraseCloudCopy()),
        });

    return (
        <>
            <List.Item
                title="Sync my devices"
                description="Games, settings and study progress"
                right={() => (
                    <Switch
                        testID="sync-toggle"
                        aria-label="Sync my devices"
                        value={isOn}
                        disabled={sync.erasing}
                        onValueChange={(syncEnabled) => whenOpen(() => dispatch(changeSettings({ syncEnabled })))}
                    />
                )}
            />
            {isOpen && (
                <View style={styles.details}>
                    {isOn && (
                        <Text testID="sync-status" variant="bodyMedium" role="status">
                            {[PHASE_TEXT[sync.phase], ...syncNotes(sync)].join('\n')}
                        </Text>
                    )}
                    <ButtonRow>
                        {isOn && (
                            <ActionButton testID="sync-now" mode="outlined" onPress={() => dispatch(syncRequested())}>
                                Sync now
                            </ActionButton>
                        )}
                        <ActionButton
                            testID="sync-erase"
                            mode="outlined"
                            textColor={colors.error}
                            disabled={sync.erasing}
                            onPress={askToErase}
                        >
                            {sync.erasing ? 'Erasing…' : 'Erase cloud copy'}
                        </ActionButton>
                    </ButtonRow>
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    details: { paddingHorizontal: 16, gap: 12 },
});
