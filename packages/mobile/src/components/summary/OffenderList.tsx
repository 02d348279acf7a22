import { offenderText, personLabel, teamColor, TEAMS, type Game, type Offender } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { KitMark } from '../common/KitMark';

export function OffenderList({ game, offenders }: { game: Game; offenders: readonly Offender[] }) {
    if (offenders.length === 0) return <Text>None</Text>;
    return TEAMS.flatMap((team) => offenders.filter((offender) => offender.team === team)).map((offender) => (
        <View key={`${offender.team} ${offender.who}`} testID="offender" style={styles.row}>
            <KitMark color={teamColor(game, offender.team)} />
            <View style={styles.words}>
                <Text variant="titleSmall">{personLabel(game, offender)}</Text>
                <Text>{offenderText(offender)}</Text>
            </View>
        </View>
    ));
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 10 },
    words: { flex: 1 },
});
