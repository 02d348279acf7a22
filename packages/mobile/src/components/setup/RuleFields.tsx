import type { RuleField, TypedRules } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../common/FormField';
import type { FieldState } from '../common/useFormErrors';

const LABELS: Record<RuleField, string> = {
    periods: 'Periods',
    halfLengthSec: 'Minutes each',
    suspensionSec: 'Suspension (s)',
    playersOnCourt: 'Players on court',
    timeoutsPerTeam: 'Time-outs a team',
    timeoutSec: 'Time-out (s)',
};

interface Props {
    rules: TypedRules;
    onChange: (rules: TypedRules) => void;
    fieldState: (field: RuleField) => FieldState;
}

export function RuleFields({ rules, onChange, fieldState }: Props) {
    return (
        <View style={styles.grid}>
            {(Object.keys(LABELS) as RuleField[]).map((field) => (
                <FormField
                    key={field}
                    testID={`rule-${field}`}
                    label={LABELS[field]}
                    keyboardType={field === 'halfLengthSec' ? 'decimal-pad' : 'number-pad'}
                    value={rules[field]}
                    onChangeText={(text) => onChange({ ...rules, [field]: text })}
                    style={styles.field}
                    {...fieldState(field)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    field: { width: '45%', flexGrow: 1 },
});
