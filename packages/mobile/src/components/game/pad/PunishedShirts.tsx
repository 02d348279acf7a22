import { useGame } from '@handball/device';
import { disciplineOf, DISQUALIFYING_COUNT, isDisqualified, whoLabel, type Team, type Who } from '@handball/shared';
import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '../../../styles/theme';
import { GameKey } from '../GameKey';

/** One tap for each shirt that was punished before. */
export function PunishedShirts({ team, onPick }: { team: Team; onPick: (who: Who) => void }) {
    const players = useGame(disciplineOf).offenders.filter((offender) => offender.team === team && offender.who !== 'official');
    if (players.length === 0) return null;
    return (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.chips}>
            {players.map((player) => (
                <GameKey
                    key={player.who}
                    testID={`pad-chip-${player.who}`}
                    label={whoLabel(player.who)}
                    detail={isDisqualified(player) ? 'RED' : `${player.suspensions.length}/${DISQUALIFYING_COUNT}`}
                    tone={isDisqualified(player) ? 'danger' : 'strong'}
                    style={styles.chip}
                    onPress={() => onPick(player.who)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0 },
    chips: { gap: GAP },
    chip: { minWidth: 56 },
});
