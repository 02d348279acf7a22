import { useGame } from '@handball/device';
import { leadingTeamLabel, teamColor, TEAMS, type PadMark, type Team } from '@handball/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../styles/theme';
import { WatchKey } from '../common/WatchKey';
import { WatchText } from '../common/WatchText';
import { ShirtStep } from './ShirtStep';

export function AddSuspension({ mark, onAdded }: { mark?: PadMark; onAdded: () => void }) {
    const game = useGame((match) => match.game);
    const [team, setTeam] = useState<Team>();
    if (team) return <ShirtStep team={team} mark={mark} onAdded={onAdded} />;
    return (
        <>
            <WatchText size={12}>Which team?</WatchText>
            {TEAMS.map((side) => (
                <WatchKey
                    key={side}
                    testID={`watch-team-${side}`}
                    label={leadingTeamLabel(game, side)}
                    fill={teamColor(game, side)}
                    guard="closing"
                    style={styles.team}
                    onPress={() => setTeam(side)}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    team: { width: 156, height: 44, paddingHorizontal: 10, borderWidth: 1, borderColor: COLORS.dim },
});
