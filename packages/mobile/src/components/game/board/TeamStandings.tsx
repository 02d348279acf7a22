import { DIGITS_FONT, SCOREBOARD, useGame } from '@handball/device';
import { playersOnCourt, TEAMS, type Team } from '@handball/shared';
import { StyleSheet, Text, View } from 'react-native';
import { GAP } from '../../../styles/theme';
import { TeamBand } from '../../common/TeamBand';
import { useSizes } from '../gameLayout';
import { GameText } from '../GameText';
import { useGameSetup } from '../useGameSetup';

export function TeamStandings() {
    const game = useGameSetup();
    const size = useSizes().score;
    const digits = [styles.score, { fontSize: size * 0.9, lineHeight: size }];
    return (
        <View style={styles.standings}>
            <View style={styles.row}>
                {TEAMS.map((team) => (
                    <TeamBand key={team} game={game} team={team} />
                ))}
            </View>
            <View style={styles.row}>
                <OnCourt team="home" />
                <Text testID="score-home" allowFontScaling={false} style={[digits, styles.homeScore]}>
                    <Goals team="home" />
                </Text>
                <Text allowFontScaling={false} style={digits}>
                    :
                </Text>
                <Text testID="score-away" allowFontScaling={false} style={[digits, styles.awayScore]}>
                    <Goals team="away" />
                </Text>
                <OnCourt team="away" />
            </View>
        </View>
    );
}

function Goals({ team }: { team: Team }) {
    return useGame(({ game }) => String(game[`${team}Goals`]));
}

function OnCourt({ team }: { team: Team }) {
    const count = useGame((match, now) => playersOnCourt(match, team, now));
    const short = count < useGameSetup().presetSnapshot.playersOnCourt;
    return (
        <GameText testID={`on-court-${team}`} numberOfLines={1} style={[styles.onCourt, short && styles.short]}>
            <Text style={styles.count}>{count}</Text> on court
        </GameText>
    );
}

const styles = StyleSheet.create({
    standings: { gap: 2, paddingHorizontal: 8, paddingTop: 4, paddingBottom: 2 },
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    score: { color: SCOREBOARD.chalk, fontFamily: DIGITS_FONT },
    homeScore: { flex: 1, textAlign: 'right', marginRight: -GAP },
    awayScore: { flex: 1, marginLeft: -GAP },
    onCourt: {
        paddingHorizontal: 6,
        borderRadius: 6,
        overflow: 'hidden',
        color: SCOREBOARD.chalk,
        fontSize: 13,
        lineHeight: 30,
        fontWeight: '600',
    },
    short: { color: SCOREBOARD.navy, backgroundColor: SCOREBOARD.amber },
    count: { fontFamily: DIGITS_FONT, fontSize: 24, fontWeight: 'normal' },
});
