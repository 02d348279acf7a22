import { DIGITS_FONT, SCOREBOARD, Ticking, useGame } from '@handball/device';
import { clockText, phaseOf } from '@handball/shared';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { RADIUS } from '../../../styles/theme';
import { useSizes } from '../gameLayout';
import { ClockStatus } from './ClockStatus';

/** A clock that stands while play should go on turns the whole face amber, to be seen from the corner of an eye. */
export function ClockFace({ disabled, onPress }: { disabled: boolean; onPress: () => void }) {
    const phase = useGame(({ game }, now) => phaseOf(game, now));
    const size = useSizes().clock;
    const standing = phase === 'stopped' || phase === 'signalled';
    const color = standing ? SCOREBOARD.navy : phase === 'running' ? SCOREBOARD.chalk : SCOREBOARD.amber;
    return (
        <View style={[styles.face, standing && styles.standing]}>
            <Pressable
                role="button"
                accessibilityHint="Corrects the clock"
                disabled={disabled}
                onPress={onPress}
                style={({ pressed }) => pressed && styles.pressed}
            >
                <Text
                    testID="clock"
                    allowFontScaling={false}
                    selectable={false}
                    style={[styles.digits, { color, fontSize: size * 0.9, lineHeight: size }]}
                >
                    <Ticking text={clockText} />
                </Text>
            </Pressable>
            <ClockStatus phase={phase} color={phase === 'running' ? SCOREBOARD.chalkDim : color} />
        </View>
    );
}

const styles = StyleSheet.create({
    face: { marginHorizontal: 8, borderRadius: RADIUS },
    standing: { backgroundColor: SCOREBOARD.amber },
    pressed: { opacity: 0.6 },
    digits: { fontFamily: DIGITS_FONT, textAlign: 'center' },
});
