import { DIGITS_FONT, SCOREBOARD } from '@handball/device';
import { endingLabel, halfTimeScoreOf, rulesText, scoreLabel, scoreOf, TEAMS, type Match } from '@handball/shared';
import { StyleSheet, Text, View } from 'react-native';
import { GAP, RADIUS } from '../../styles/theme';
import { TeamBand } from '../common/TeamBand';
import { startText } from './startText';

export function ResultCard({ match }: { match: Match }) {
    const { game } = match;
    const halfTime = halfTimeScoreOf(match);
    const details = [game.competition, game.venue, startText(game)].filter(Boolean).join(' · ');
    return (
        <View style={styles.card}>
            <View style={styles.teams}>
                {TEAMS.map((team) => (
                    <TeamBand key={team} game={game} team={team} />
                ))}
            </View>
            <Text style={styles.ending}>{endingLabel(game)}</Text>
            <Text testID="final-score" maxFontSizeMultiplier={1} style={styles.score}>
                {scoreLabel(scoreOf(match))}
            </Text>
            {halfTime && (
                <Text style={styles.halfTime}>
                    Half time <Text testID="half-time-score">{scoreLabel(halfTime)}</Text>
                </Text>
            )}
            <Text style={styles.detail}>{details}</Text>
            <Text style={styles.detail}>{rulesText(game.presetSnapshot)}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: GAP, padding: 12, borderRadius: RADIUS, backgroundColor: SCOREBOARD.navy },
    teams: { flexDirection: 'row', gap: GAP },
    ending: { marginTop: GAP, color: SCOREBOARD.amber, fontSize: 14, fontWeight: '700', textAlign: 'center' },
    score: { color: SCOREBOARD.chalk, fontFamily: DIGITS_FONT, fontSize: 48, lineHeight: 56, textAlign: 'center' },
    halfTime: { color: SCOREBOARD.chalk, fontSize: 16, textAlign: 'center' },
    detail: { color: SCOREBOARD.chalkDim, fontSize: 13, textAlign: 'center' },
});
