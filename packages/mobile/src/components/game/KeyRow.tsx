import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../styles/theme';

/** `choice` names the row when its keys are a set of choices. */
export function KeyRow({ height, choice, children }: { height?: number; choice?: string; children: ReactNode }) {
    return (
        <View role={choice === undefined ? undefined : 'radiogroup'} aria-label={choice} style={[styles.row, { height }]}>
            {children}
        </View>
    );
}

/** A key's share of its row. */
export const share = (flex: number) => ({ flex });

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP },
});
