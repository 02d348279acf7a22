import { SCOREBOARD, useGame } from '@handball/device';
import { stageLabel } from '@handball/shared';
import { StyleSheet, View } from 'react-native';
import { GameKey } from '../GameKey';
import { GameText } from '../GameText';
import type { Sheet } from '../sheets/OpenSheet';

interface Props {
    blocked: boolean;
    onLeave: () => void;
    onLock: () => void;
    onOpen: (sheet: Sheet) => void;
}

export function TopBar({ blocked, onLeave, onLock, onOpen }: Props) {
    const stage = useGame(({ game }, now) => stageLabel(game, now));
    const key = { tone: 'onBoard', disabled: blocked } as const;
    return (
        <View style={styles.bar}>
            <GameKey {...key} testID="leave-game" icon="chevron-left" name="Home; the game goes on" onPress={onLeave} />
            <GameText testID="period-label" role="heading" numberOfLines={2} style={styles.stage}>
                {stage}
            </GameText>
            <GameKey {...key} testID="lock" label="Lock" fontSize={14} onPress={onLock} />
            <GameKey {...key} testID="open-log" label="Log" fontSize={14} onPress={() => onOpen({ kind: 'log' })} />
            <GameKey {...key} testID="game-menu" icon="dots-vertical" name="More" onPress={() => onOpen({ kind: 'menu' })} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center' },
    stage: { flex: 1, color: SCOREBOARD.chalk, fontSize: 17, lineHeight: 20, fontWeight: '700' },
});
