import { startOf, type Game } from '@handball/shared';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Text, useTheme } from 'react-native-paper';
import { StatusChip } from './StatusChip';
import { TeamScores } from './TeamScores';

export function PastGameCard({ game }: { game: Game }) {
    const { colors } = useTheme();
    return (
        <Card testID="game-card" onPress={() => router.push(`/game/${game.id}/summary`)}>
            <Card.Content style={styles.content}>
                <View style={styles.top}>
                    <Text variant="bodySmall" style={[styles.date, { color: colors.onSurfaceVariant }]}>
                        {format(startOf(game), 'EEE d MMM yyyy, HH:mm')}
                    </Text>
                    <StatusChip game={game} />
                </View>
                <TeamScores game={game} />
            </Card.Content>
        </Card>
    );
}

const styles = StyleSheet.create({
    content: { gap: 6 },
    top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    date: { flex: 1 },
});
