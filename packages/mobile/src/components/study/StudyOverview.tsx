import { countOf, dealRound, RULE_TOPICS, type Question, type StudyPlan } from '@handball/shared';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { Card, Text, useTheme } from 'react-native-paper';
import { usePaidFeature } from '../../hooks/usePaidFeature';
import { ActionButton } from '../common/ActionButton';
import { Glyph } from '../common/Glyph';
import { Page } from '../common/Page';
import { useStudyPlan } from './useStudyPlan';

function dueText({ due, unseen, nextDueAt }: StudyPlan): string {
    const count = due.length + unseen.length;
    if (count > 0 || nextDueAt === undefined) return `${countOf(count, 'question')} due`;
    return `No questions due; next review at ${format(nextDueAt, "HH:mm 'on' EEE d MMM")}`;
}

export function StudyOverview({ bank, onStart }: { bank: Question[]; onStart: (round: Question[]) => void }) {
    const { colors } = useTheme();
    const { isOpen, whenOpen } = usePaidFeature();
    const plan = useStudyPlan(bank, isOpen);
    const { open, locked, due, unseen } = plan;
    const quiet = { color: colors.onSurfaceVariant };
    return (
        <Page>
            <Card>
                <Card.Content style={styles.card}>
                    <Text variant="titleLarge" testID="study-due">
                        {dueText(plan)}
                    </Text>
                    <Text testID="study-progress" style={quiet}>
                        {open.length - unseen.length} studied · {unseen.length} new
                    </Text>
                    <ActionButton
                        testID="study-start"
                        icon="play"
                        disabled={due.length + unseen.length === 0}
                        onPress={() => onStart(dealRound(plan, Math.random))}
                    >
                        Start
                    </ActionButton>
                </Card.Content>
            </Card>
            <View style={styles.row}>
                <Text variant="titleMedium" testID="study-available" style={styles.fill}>
                    {open.length} available
                </Text>
                {locked.length > 0 && (
                    <ActionButton testID="study-locked" mode="outlined" icon="lock" onPress={() => whenOpen()}>
                        {locked.length} locked
                    </ActionButton>
                )}
            </View>
            {Object.entries(RULE_TOPICS).map(([rule, topic]) => {
                const inRule = (questions: Question[]) => questions.filter((question) => question.rule === rule).length;
                return (
                    <View key={rule} style={styles.row}>
                        <Text style={styles.fill}>
                            {rule}. {topic}
                        </Text>
                        <Text style={quiet}>{isOpen ? inRule(open) : `${inRule(open)} open`}</Text>
                        {inRule(locked) > 0 && (
                            <View accessible role="img" aria-label={`${inRule(locked)} locked`} style={styles.lock}>
                                <Glyph source="lock" size={16} color={quiet.color} />
                                <Text style={quiet}>{inRule(locked)}</Text>
                            </View>
                        )}
                    </View>
                );
            })}
            <Text variant="bodySmall" style={quiet}>
                On the IHF indoor rules of 1 July 2025. The questions are model-written and model-checked, not reviewed by a
                referee.
            </Text>
        </Page>
    );
}

const styles = StyleSheet.create({
    card: { gap: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    fill: { flex: 1 },
    lock: { minWidth: 38, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
