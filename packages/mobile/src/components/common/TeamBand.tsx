import { inkOn, SCOREBOARD } from '@handball/device';
import { teamColor, teamName, type Game, type Team } from '@handball/shared';
import { StyleSheet, Text, View } from 'react-native';

const FITS_ONE_LINE = 14;

/** A team's name on its kit colour. A long name takes two smaller lines. */
export function TeamBand({ game, team }: { game: Game; team: Team }) {
    const name = teamName(game, team);
    const backgroundColor = teamColor(game, team);
    return (
        <View style={[styles.band, { backgroundColor }]}>
            <Text
                numberOfLines={2}
                maxFontSizeMultiplier={1}
                style={[styles.name, name.length > FITS_ONE_LINE && styles.long, { color: inkOn(backgroundColor) }]}
            >
                {name}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    band: {
        flex: 1,
        height: 30,
        justifyContent: 'center',
        paddingHorizontal: 3,
        borderRadius: 6,
        borderWidth: 1,
        borderColor: SCOREBOARD.chalkDim,
    },
    name: { fontSize: 16, fontWeight: '700', textAlign: 'center' },
    long: { fontSize: 11, lineHeight: 13 },
});
