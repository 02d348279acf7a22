import { Text, type TextProps } from 'react-native';
import { GAME_FONT_SCALE_LIMIT } from '../../styles/theme';

export function GameText(props: TextProps) {
    return <Text maxFontSizeMultiplier={GAME_FONT_SCALE_LIMIT} {...props} />;
}
