import { DIGITS_FONT, selectLiveMatch, Ticking, useGame } from '@handball/device';
import { clockText, stageLabel } from '@handball/shared';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from 'react-native-paper';
import { useAppSelector } from '../../state/hooks';
import { ActionButton } from '../common/ActionButton';
import { IconAction } from '../common/IconAction';
import { StatusChip } from './StatusChip';
import { TeamScores } from './TeamScores';
import { useAskToDelete } from './useAskToDelete';

export function ResumeCard() {
    return useAppSelector((state) => selectLiveMatch(state) !== undefined) ? <LiveCard /> : null;
}

function LiveCard() {
    const game = useGame((match) => match.game);
    const stage = useGame((match, now) => stageLabel(match.game, now));
    const askToDelete = useAskToDelete(game);
    return (
        <Card style={styles.card}>
            <Card.Content style={styles.content}>
                <View style={styles.row}>
                    <Text variant="titleMedium" style={styles.fill}>
                        {stage} ·{' '}
                        <Text style={styles.clock}>
                            <Ticking text={clockText} />
                        </Text>
                    </Text>
                    <StatusChip game={game} />
                </View>
                <TeamScores game={game} />
                <View style={styles.row}>
                    <ActionButton
                        testID="resume-game"
                        icon="play"
                        style={styles.fill}
                        onPress={() => router.push(`/game/${game.id}`)}
                    >
                        Resume
                    </ActionButton>
                    {game.status === 'draft' && (
                        <IconAction
                            testID="delete-unstarted"
                            icon="trash-can-outline"
                            label="Delete this game"
                            onPress={askToDelete}
                        />
                    )}
                </View>
            </Card.Content>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: 12 },
    content: { gap: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    fill: { flex: 1 },
    clock: { fontFamily: DIGITS_FONT },
});
