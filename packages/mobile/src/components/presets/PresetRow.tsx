import { defaultPreset, rulesText, type RulePreset } from '@handball/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings/preferencesSlice';
import { Glyph } from '../common/Glyph';

/** A tap makes the preset the default. `children` are its buttons. */
export function PresetRow({ preset, children }: { preset: RulePreset; children: ReactNode }) {
    const { colors } = useTheme();
    const dispatch = useAppDispatch();
    const isDefault = useAppSelector((state) => defaultPreset(state.settings).id === preset.id);
    return (
        <View style={styles.row}>
            <TouchableRipple
                testID={`default-${preset.id}`}
                role="radio"
                aria-checked={isDefault}
                style={styles.fill}
                onPress={() => dispatch(changeSettings({ defaultPresetId: preset.id }))}
            >
                <View style={styles.choice}>
                    <Glyph source={isDefault ? 'radiobox-marked' : 'radiobox-blank'} size={24} color={colors.primary} />
                    <View style={styles.fill}>
                        <Text variant="bodyLarge">{preset.name}</Text>
                        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                            {rulesText(preset)}
                        </Text>
                    </View>
                </View>
            </TouchableRipple>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
    fill: { flex: 1 },
    choice: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 16, paddingVertical: 8 },
});
