import type { Question } from '@handball/shared';
import { Pressable, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, TOUCH } from '../../styles/theme';

interface Props {
    question: Question;
    chosen?: number;
    onChoose: (option: number) => void;
}

export function OptionList({ question, chosen, onChoose }: Props) {
    const { colors } = useTheme();
    const markOf = (option: number) => {
        if (chosen !== undefined && option === question.correctIndex) return { label: 'Right answer', color: colors.tertiary };
        return option === chosen ? { label: 'Your answer', color: colors.error } : undefined;
    };
    return question.options.map((text, option) => {
        const mark = markOf(option);
        const frame = { backgroundColor: colors.surface, borderColor: mark?.color ?? colors.outlineVariant };
        return (
            <Pressable
                key={text}
                testID={`study-option-${option}`}
                role="button"
                disabled={chosen !== undefined}
                onPress={() => onChoose(option)}
                style={({ pressed }) => [styles.option, frame, pressed && styles.pressed]}
            >
                {mark && (
                    <Text variant="labelMedium" style={{ color: mark.color }}>
                        {mark.label}
                    </Text>
                )}
                <Text variant="bodyLarge">{text}</Text>
            </Pressable>
        );
    });
}

const styles = StyleSheet.create({
    option: {
        minHeight: TOUCH,
        justifyContent: 'center',
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderWidth: 2,
        borderRadius: RADIUS,
    },
    pressed: { opacity: 0.6 },
});
