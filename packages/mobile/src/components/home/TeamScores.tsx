import { DIGITS_FONT } from '@handball/device';
import { teamColor, teamName, TEAMS, type Game } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { KitMark } from '../common/KitMark';

export function TeamScores({ game }: { game: Game }) {
    return TEAMS.map((team) => (
        <View key={team} style={styles.team}>
            <KitMark color={teamColor(game, team)} />
            <Text variant="titleMedium" numberOfLines={1} style={styles.name}>
                {teamName(game, team)}
            </Text>
            <Text style={styles.goals}>{team === 'home' ? game.homeGoals : game.awayGoals}</Text>
        </View>
    ));
}

const styles = StyleSheet.create({
    team: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    name: { flex: 1 },
    goals: { fontFamily: DIGITS_FONT, fontSize: 20, lineHeight: 26 },
});
