import { DIGITS_FONT, selectLiveMatch, Ticking, useGame } from '@handball/device';
import { clockText, stageLabel } from '@handball/shared';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from 'react-native-paper';
import { useAppSelector } from '../../state/hooks';
import { ActionButton } from '../common/ActionButton';
import { StatusChip } from './StatusChip';
import { TeamScores } from './TeamScores';

export function ResumeCard() {
    return useAppSelector((state) => selectLiveMatch(state) !== undefined) ? <LiveCard /> : null;
}

function LiveCard() {
    const game = useGame((match) => match.game);
    const stage = useGame((match, now) => stageLabel(match.game, now));
    return (
        <Card>
            <Card.Content style={styles.content}>
                <View style={styles.top}>
                    <Text variant="titleMedium" style={styles.stage}>
                        {stage} ·{' '}
                        <Text style={styles.clock}>
                            <Ticking text={clockText} />
                        </Text>
                    </Text>
                    <StatusChip game={game} />
                </View>
                <TeamScores game={game} />
                <ActionButton testID="resume-game" icon="play" onPress={() => router.push(`/game/${game.id}`)}>
                    Resume
                </ActionButton>
            </Card.Content>
        </Card>
    );
}

const styles = StyleSheet.create({
    content: { gap: 8 },
    top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    stage: { flex: 1 },
    clock: { fontFamily: DIGITS_FONT },
});
