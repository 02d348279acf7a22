import { inkOn, SCOREBOARD, useBounceGuard, type BounceGuard } from '@handball/device';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type MD3Theme } from 'react-native-paper';
import { RADIUS, TOUCH } from '../../styles/theme';
import { Glyph } from '../common/Glyph';
import { GameText } from './GameText';

type Tone = 'plain' | 'strong' | 'attention' | 'danger' | 'onBoard' | { kit: string };

export interface GameKeyProps {
    testID: string;
    label?: string;
    /** A smaller second line. */
    detail?: string;
    icon?: string;
    /** The accessible name, where the label alone does not say enough. */
    name?: string;
    tone?: Tone;
    fontSize?: number;
    guard?: BounceGuard;
    disabled?: boolean;
    /** Makes the key one of a set of choices. */
    chosen?: boolean;
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
}

function paint(tone: Tone, { colors }: MD3Theme): [ground: string, ink: string] {
    if (typeof tone === 'object') return [tone.kit, inkOn(tone.kit)];
    const paints: Record<typeof tone, [string, string]> = {
        plain: [colors.secondaryContainer, colors.onSecondaryContainer],
        strong: [colors.primary, colors.onPrimary],
        attention: [SCOREBOARD.amber, SCOREBOARD.navy],
        danger: [SCOREBOARD.red, SCOREBOARD.white],
        onBoard: ['transparent', SCOREBOARD.chalk],
    };
    return paints[tone];
}

/** Every control of the Game screen. It has no ripple, since a game never waits for an animation. */
export function GameKey({
    testID,
    label,
    detail,
    icon,
    name,
    tone = 'plain',
    fontSize = 16,
    guard,
    disabled,
    chosen,
    style,
    onPress,
}: GameKeyProps) {
    const theme = useTheme();
    const [backgroundColor, color] = paint(chosen ? 'strong' : tone, theme);
    return (
        <Pressable
            testID={testID}
            role={chosen === undefined ? 'button' : 'radio'}
            aria-checked={chosen}
            aria-label={name}
            disabled={disabled}
            onPress={useBounceGuard(testID, onPress, guard)}
            style={({ pressed }) => [
                styles.key,
                { backgroundColor },
                typeof tone === 'object' && { borderWidth: 1, borderColor: theme.colors.outline },
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
        >
            {icon !== undefined && <Glyph source={icon} size={24} color={color} />}
            {label !== undefined && (
                <GameText numberOfLines={2} selectable={false} style={[styles.label, { color, fontSize }]}>
                    {/* The space keeps the two lines apart when they are read as one name. */}
                    {detail === undefined ? label : `${label} `}
                </GameText>
            )}
            {detail !== undefined && (
                <GameText numberOfLines={1} selectable={false} style={[styles.detail, { color }]}>
                    {detail}
                </GameText>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    key: {
        minWidth: TOUCH,
        minHeight: TOUCH,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: RADIUS,
    },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.38 },
    label: { fontWeight: '700', textAlign: 'center' },
    detail: { maxWidth: '100%', fontSize: 11, textAlign: 'center' },
});
