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
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, TOUCH } from '../../styles/theme';
import { ActionButton } from '../common/ActionButton';
import type { FieldState } from '../common/useFormErrors';
import { RuleFields } from './RuleFields';

interface Props {
    presets: readonly RulePreset[];
    preset: RulePreset;
    rules: TypedRules;
    onChange: (change: { preset?: RulePreset; rules: TypedRules }) => void;
    fieldState: (field: RuleField) => FieldState;
}

export function RulesSection({ presets, preset, rules, onChange, fieldState }: Props) {
    const { colors } = useTheme();
    const clean = submit(readRuleFields(rules)).value;
    // A form that was left with a bad value comes back showing it.
    const [opened, setOpened] = useState(!clean);
    return (
        <>
            <Text variant="titleMedium" role="heading">
                Rules
            </Text>
            <View role="radiogroup" aria-label="Rule preset" style={styles.presets}>
                {presets.map((option) => {
                    const chosen = option.id === preset.id;
                    const color = chosen ? colors.onPrimary : colors.onSecondaryContainer;
                    const backgroundColor = chosen ? colors.primary : colors.secondaryContainer;
                    return (
                        <Pressable
                            key={option.id}
                            testID={`preset-${option.id}`}
                            role="radio"
                            aria-checked={chosen}
                            onPress={() => onChange({ preset: option, rules: typedRulesOf(option) })}
                            style={({ pressed }) => [styles.preset, { backgroundColor }, pressed && styles.pressed]}
                        >
                            <Text variant="labelLarge" style={{ color }}>
                                {option.name}
                            </Text>
                            <Text variant="bodySmall" style={{ color }}>
                                {playingTimeText(option)}
                            </Text>
                        </Pressable>
                    );
                })}
            </View>
            {clean && <Text style={{ color: colors.onSurfaceVariant }}>{rulesText(clean)}</Text>}
            {preset.id === 'mini' && (
                <Text>The IHF sets no minihandball format. This is a common one: check your local rules.</Text>
            )}
            {opened || preset.id === 'free' ? (
                <RuleFields rules={rules} onChange={(typed) => onChange({ rules: typed })} fieldState={fieldState} />
            ) : (
                <ActionButton testID="adjust-rules" mode="outlined" icon="tune" onPress={() => setOpened(true)}>
                    Adjust the rules
                </ActionButton>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    preset: {
        flexGrow: 1,
        maxWidth: '100%',
        minHeight: TOUCH,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: RADIUS,
    },
    pressed: { opacity: 0.7 },
});
