import { inkOn, useGame } from '@handball/device';
import { SIDE_LABELS, teamColor, type Team } from '@handball/shared';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../styles/theme';
import { WatchText } from './WatchText';

/** H or A on the team's colour. */
export function TeamMark({ team }: { team: Team }) {
    const kit = useGame(({ game }) => teamColor(game, team));
    return (
        <WatchText aria-label={SIDE_LABELS[team]} size={12} color={inkOn(kit)} style={[styles.mark, { backgroundColor: kit }]}>
            {SIDE_LABELS[team][0]}
        </WatchText>
    );
}

const styles = StyleSheet.create({
    mark: { width: 18, lineHeight: 16, borderRadius: 4, borderWidth: 1, borderColor: COLORS.dim, overflow: 'hidden' },
});
