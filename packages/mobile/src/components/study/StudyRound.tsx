import { GRADES, type Question } from '@handball/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppDispatch } from '../../state/hooks';
import { gradeCard } from '../../state/study/gradeCard';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { AnswerNote } from './AnswerNote';
import { OptionList } from './OptionList';

export function StudyRound({ cards, onEnd }: { cards: Question[]; onEnd: () => void }) {
    const dispatch = useAppDispatch();
    const [{ place, chosen }, setTurn] = useState<{ place: number; chosen?: number }>({ place: 0 });
    const card = cards[place];
    if (!card) return null;

    const grade = (value: number) => {
        dispatch(gradeCard(card.id, value));
        if (place + 1 < cards.length) setTurn({ place: place + 1 });
        else onEnd();
    };
    const grades = (
        <View style={styles.row}>
            {GRADES.map((label, value) => (
                <ActionButton
                    key={label}
                    testID={`grade-${label.toLowerCase()}`}
                    mode="contained-tonal"
                    compact
                    style={styles.fill}
                    onPress={() => grade(value)}
                >
                    {label}
                </ActionButton>
            ))}
        </View>
    );

    // The key brings each card, and then its answer, into view from the top.
    return (
        <Page key={`${place} ${chosen}`} footer={chosen !== undefined && grades}>
            <View style={styles.row}>
                <Text variant="labelLarge" testID="study-place" style={styles.fill}>
                    Question {place + 1} of {cards.length}
                </Text>
                <ActionButton testID="study-end" mode="text" onPress={onEnd}>
                    End round
                </ActionButton>
            </View>
            {chosen !== undefined && <AnswerNote question={card} right={chosen === card.correctIndex} />}
            <Text variant="titleMedium" testID="study-stem">
                {card.stem}
            </Text>
            <OptionList question={card} chosen={chosen} onChoose={(option) => setTurn({ place, chosen: option })} />
        </Page>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    fill: { flex: 1 },
});
