import { SCOREBOARD } from '@handball/device';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { loadHistory } from '../../state/games/historySlice';
import { useAppDispatch } from '../../state/hooks';
import { SaveWarning } from '../common/SaveWarning';
import { GameList } from './GameList';
import { ListBar } from './ListBar';
import { ResumeCard } from './ResumeCard';
import { UnreadRecordsNote } from './UnreadRecordsNote';
import { useNewGame } from './useNewGame';

export function HomeScreen() {
    const dispatch = useAppDispatch();
    const newGame = useNewGame();
    // Home stays mounted under the game, where following each goal would only slow the tap.
    const focused = useIsFocused();
    useFocusEffect(useCallback(() => void dispatch(loadHistory()), [dispatch]));

    return (
        <View style={styles.screen}>
            <SaveWarning />
            <GameList>
                <ListBar />
                <UnreadRecordsNote />
                {focused && <ResumeCard />}
            </GameList>
            <FAB testID="new-game" icon="plus" label="New game" color={SCOREBOARD.navy} style={styles.newGame} onPress={newGame} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    newGame: { position: 'absolute', right: 16, bottom: 16, backgroundColor: SCOREBOARD.amber },
});
