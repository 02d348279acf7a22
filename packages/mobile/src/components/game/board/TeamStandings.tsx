import { DIGITS_FONT, SCOREBOARD, useGame } from '@handball/device';
import { playersOnCourt, TEAMS, type Team } from '@handball/shared';
import { StyleSheet, Text, View } from 'react-native';
import { GAP } from '../../../styles/theme';
import { TeamBand } from '../../common/TeamBand';
import { useSizes } from '../gameLayout';
import { GameText } from '../GameText';
import { useGameSetup } from '../useGameSetup';

/** Each score has a tile of its own: joined by a colon, the two would read like a second clock. */
export function TeamStandings() {
    const game = useGameSetup();
    const size = useSizes().score;
    return (
        <View style={styles.standings}>
            <View style={styles.row}>
                {TEAMS.map((team) => (
                    <TeamBand key={team} game={game} team={team} />
                ))}
            </View>
            <View style={styles.row}>
                {TEAMS.map((team) => (
                    <View key={team} style={[styles.tile, team === 'away' && styles.mirrored]}>
                        <OnCourt team={team} />
                        <Text
                            testID={`score-${team}`}
                            allowFontScaling={false}
                            style={[styles.score, { fontSize: size * 0.9, lineHeight: size }]}
                        >
                            <Goals team={team} />
                        </Text>
                    </View>
                ))}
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
    standings: { gap: 2, paddingHorizontal: 8, paddingVertical: 4 },
    row: { flexDirection: 'row', gap: GAP },
    tile: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 3,
        borderRadius: 6,
        backgroundColor: SCOREBOARD.navyRaised,
    },
    mirrored: { flexDirection: 'row-reverse' },
    score: { flexGrow: 1, color: SCOREBOARD.chalk, fontFamily: DIGITS_FONT, textAlign: 'center' },
    onCourt: {
        flexShrink: 1,
        paddingHorizontal: 5,
        borderRadius: 4,
        overflow: 'hidden',
        color: SCOREBOARD.chalk,
        fontSize: 13,
        lineHeight: 28,
        fontWeight: '600',
    },
    short: { color: SCOREBOARD.navy, backgroundColor: SCOREBOARD.amber },
    count: { fontFamily: DIGITS_FONT, fontSize: 24, fontWeight: 'normal' },
});
