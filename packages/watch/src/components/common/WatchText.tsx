import { DIGITS_FONT } from '@handball/device';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { COLORS } from '../../styles/theme';

interface Props extends TextProps {
    size?: number;
    color?: string;
    digits?: boolean;
}

/** The face has no room to grow, so text keeps its size. */
export function WatchText({ size = 13, color = COLORS.ink, digits, style, ...text }: Props) {
    const sized = { fontSize: size, lineHeight: Math.round(size * 1.15), color };
    return <Text allowFontScaling={false} {...text} style={[styles.text, digits ? styles.digits : styles.words, sized, style]} />;
}

const styles = StyleSheet.create({
    text: { textAlign: 'center' },
    words: { fontWeight: '700' },
    digits: { fontFamily: DIGITS_FONT },
});
