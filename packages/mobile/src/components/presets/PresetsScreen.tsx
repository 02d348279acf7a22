import { BUILT_IN_PRESETS, hasRoomForPreset, NO_ROOM_FOR_PRESET, type RulePreset } from '@handball/shared';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useAsk } from '../../hooks/useAsk';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { noticeShown } from '../../state/notices/noticeSlice';
import { deletePreset } from '../../state/settings/presetThunks';
import { ActionButton } from '../common/ActionButton';
import { IconAction } from '../common/IconAction';
import { Page } from '../common/Page';
import { SettingsSection } from '../settings/SettingsSection';
import { PresetRow } from './PresetRow';

const openForm = (id: string) => router.push(`/presets/${id}`);

export function PresetsScreen() {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const settings = useAppSelector((state) => state.settings);
    const addFrom = (id: string) => (hasRoomForPreset(settings) ? openForm(id) : dispatch(noticeShown(NO_ROOM_FOR_PRESET)));
    const askToDelete = ({ id, name }: RulePreset) =>
        ask({
            title: 'Delete this preset?',
            message: `Games that were set up with “${name}” keep its rules.`,
            confirmLabel: 'Delete',
            onConfirm: () => dispatch(deletePreset(id)),
        });

    return (
        <Page
            flush
            footer={
                <ActionButton testID="new-preset" icon="plus" onPress={() => addFrom('new')}>
                    New preset
                </ActionButton>
            }
        >
            <Text style={styles.hint}>Choose the default for new games.</Text>
            {settings.customPresets.length > 0 && (
                <SettingsSection title="Your own">
                    {settings.customPresets.map((preset) => (
                        <PresetRow key={preset.id} preset={preset}>
                            <IconAction
                                testID="edit-preset"
                                icon="pencil-outline"
                                label={`Edit ${preset.name}`}
                                onPress={() => openForm(preset.id)}
                            />
                            <IconAction
                                testID="delete-preset"
                                icon="trash-can-outline"
                                label={`Delete ${preset.name}`}
                                onPress={() => askToDelete(preset)}
                            />
                        </PresetRow>
                    ))}
                </SettingsSection>
            )}
            <SettingsSection title="Built in">
                {BUILT_IN_PRESETS.map((preset) => (
                    <PresetRow key={preset.id} preset={preset}>
                        <IconAction
                            testID={`duplicate-${preset.id}`}
                            icon="content-copy"
                            label={`Duplicate ${preset.name}`}
                            onPress={() => addFrom(preset.id)}
                        />
                    </PresetRow>
                ))}
            </SettingsSection>
        </Page>
    );
}

const styles = StyleSheet.create({
    hint: { paddingHorizontal: 16, paddingTop: 16 },
});
