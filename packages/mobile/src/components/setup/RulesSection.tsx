import {
    playingTimeText,
    readRuleFields,
    rulesText,
    submit,
    typedRulesOf,
    type RuleField,
    type RulePreset,
    type TypedRules,
} from '@handball/shared';
import { useState } from 'react';
import { Text, useTheme } from 'react-native-paper';
import { ActionButton } from '../common/ActionButton';
import { ChoiceRow } from '../common/ChoiceRow';
import type { FieldState } from '../common/useFormErrors';
import { RuleFields } from './RuleFields';

interface Props {
    presets: readonly RulePreset[];
    preset: RulePreset;
    rules: TypedRules;
    onChange: (change: { preset: RulePreset; rules: TypedRules }) => void;
    fieldState: (field: RuleField) => FieldState;
}

export function RulesSection({ presets, preset, rules, onChange, fieldState }: Props) {
    const { colors } = useTheme();
    const clean = submit(readRuleFields(rules)).value;
    // A form that was left with a bad value comes back showing it.
    const [opened, setOpened] = useState(!clean);
    const choose = (id: string) => {
        const chosen = presets.find((option) => option.id === id) ?? preset;
        onChange({ preset: chosen, rules: typedRulesOf(chosen) });
    };
    return (
        <>
            <Text variant="titleMedium" role="heading">
                Rules
            </Text>
            <ChoiceRow
                testID="preset"
                label="Rule preset"
                choices={presets.map((option) => ({ ...option, detail: playingTimeText(option) }))}
                chosenId={preset.id}
                onChoose={choose}
            />
            {clean && <Text style={{ color: colors.onSurfaceVariant }}>{rulesText(clean)}</Text>}
            {preset.id === 'mini' && (
                <Text>The IHF sets no minihandball format. This is a common one: check your local rules.</Text>
            )}
            {opened || preset.id === 'free' ? (
                <RuleFields rules={rules} onChange={(typed) => onChange({ preset, rules: typed })} fieldState={fieldState} />
            ) : (
                <ActionButton testID="adjust-rules" mode="outlined" icon="tune" onPress={() => setOpened(true)}>
                    Adjust the rules
                </ActionButton>
            )}
        </>
    );
}
