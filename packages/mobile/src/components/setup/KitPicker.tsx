import { inkOn } from '@handball/device';
import { SIDE_LABELS, type Team } from '@handball/shared';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { KIT_COLORS } from '../../styles/kitColors';
import { Glyph } from '../common/Glyph';

interface Props {
    team: Team;
    color: string;
    onChange: (color: string) => void;
    /** The team's name field. */
    children: ReactNode;
}

export function KitPicker({ team, color, onChange, children }: Props) {
    const { colors } = useTheme();
    return (
        <View>
            {children}
            <View role="radiogroup" aria-label={`${SIDE_LABELS[team]} colour`} style={styles.grid}>
                {Object.entries(KIT_COLORS).map(([name, hex]) => (
                    <Pressable
                        key={hex}
                        testID={`${team}-color-${name.toLowerCase().replace(' ', '-')}`}
                        role="radio"
                        aria-label={name}
                        aria-checked={hex === color}
                        onPress={() => onChange(hex)}
                        style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
                    >
                        <View style={[styles.swatch, { backgroundColor: hex, borderColor: colors.outline }]}>
                            {hex === color && <Glyph source="check-bold" size={20} color={inkOn(hex)} />}
                        </View>
                    </Pressable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 6 },
    cell: { width: '14.28%', height: 44, alignItems: 'center', justifyContent: 'center' },
    pressed: { opacity: 0.6 },
    swatch: { width: 36, height: 36, borderRadius: 18, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
