import { RULE_TOPICS, type Question } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS } from '../../styles/theme';

/** The summary stays beside a quote: an item quoted from a list of fouls, without its heading, can read as if it were allowed. */
export function AnswerNote({ question, right }: { question: Question; right: boolean }) {
    const { colors } = useTheme();
    const { rule, article, quote, summary, options, correctIndex } = question;
    const ink = { color: right ? colors.onTertiaryContainer : colors.onErrorContainer };
    return (
        <View
            role="alert"
            testID="study-answer"
            style={[styles.note, { backgroundColor: right ? colors.tertiaryContainer : colors.errorContainer }]}
        >
            <Text variant="titleMedium" style={ink}>
                {right ? 'Correct' : `Wrong. The answer: ${options[correctIndex]}`}
            </Text>
            <Text variant="labelLarge" style={ink}>
                Rule {rule}: {RULE_TOPICS[rule]} · Article {article}
            </Text>
            <Text style={ink}>Summary: {summary}</Text>
            {quote !== undefined && (
                <View>
                    <Text style={[styles.quote, ink]}>“{quote}”</Text>
                    <Text variant="bodySmall" style={ink}>
                        International Handball Federation, Rules of the Game
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    quote: { fontStyle: 'italic' },
    note: { gap: 6, padding: 12, borderRadius: RADIUS },
});
