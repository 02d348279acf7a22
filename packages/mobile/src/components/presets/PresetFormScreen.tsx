import { presetForm, readPreset, type PresetField, type TypedPreset } from '@handball/shared';
import { Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAsk } from '../../hooks/useAsk';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { presetDraftEnded, presetTyped } from '../../state/settings/presetDraftsSlice';
import { savePreset } from '../../state/settings/presetThunks';
import { ActionButton } from '../common/ActionButton';
import { FormField } from '../common/FormField';
import { goBack } from '../common/goBack';
import { Page } from '../common/Page';
import { useFormErrors } from '../common/useFormErrors';
import { RuleFields } from '../setup/RuleFields';

export function PresetFormScreen() {
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const navigation = useNavigation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const settings = useAppSelector((state) => state.settings);
    const [untouched] = useState(() => presetForm(settings, id));
    const form = useAppSelector((state) => state.presetDrafts[id]) ?? untouched;
    const setForm = (typed: TypedPreset) => dispatch(presetTyped({ id, form: typed }));
    const [saved, setSaved] = useState(false);
    const { value, errors } = readPreset(settings, form);
    const { fieldState, reveal } = useFormErrors<PresetField>(saved ? {} : errors);

    const changed = form.name !== untouched.name || !shallowEqual(form.rules, untouched.rules);
    usePreventRemove(changed && !saved, ({ data }) =>
        ask({
            title: 'Discard your changes?',
            message: 'This preset has not been saved.',
            cancelLabel: 'Keep editing',
            confirmLabel: 'Discard',
            onConfirm() {
                navigation.dispatch(data.action);
                dispatch(presetDraftEnded(id));
            },
        })
    );
    // Leaves only once the question above is out of the way.
    useEffect(() => {
        if (!saved) return;
        goBack('/presets');
        dispatch(presetDraftEnded(id));
    }, [dispatch, id, saved]);

    function save() {
        if (!value) return reveal();
        dispatch(savePreset(form.id, value));
        setSaved(true);
    }

    return (
        <Page
            footer={
                <View style={styles.buttons}>
                    <ActionButton testID="leave-preset" mode="text" onPress={() => goBack('/presets')}>
                        Cancel
                    </ActionButton>
                    <ActionButton testID="save-preset" style={styles.save} disabled={saved} onPress={save}>
                        Save
                    </ActionButton>
                </View>
            }
        >
            <Stack.Screen options={{ title: form.id ? 'Edit preset' : 'New preset' }} />
            <FormField
                testID="preset-name"
                label="Name"
                value={form.name}
                onChangeText={(name) => setForm({ ...form, name })}
                {...fieldState('name')}
            />
            <RuleFields rules={form.rules} onChange={(rules) => setForm({ ...form, rules })} fieldState={fieldState} />
        </Page>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: 12 },
    save: { flex: 1 },
});
