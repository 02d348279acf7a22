import { SCOREBOARD } from '@handball/device';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { loadHistory, selectPastGames } from '../../state/games/historySlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { EmptyNote } from '../common/EmptyNote';
import { SaveWarning } from '../common/SaveWarning';
import { PastGameCard } from './PastGameCard';
import { ResumeCard } from './ResumeCard';
import { UnreadRecordsNote } from './UnreadRecordsNote';
import { useNewGame } from './useNewGame';

export function HomeScreen() {
    const dispatch = useAppDispatch();
    const games = useAppSelector(selectPastGames);
    const nothingStored = useAppSelector(({ history }) => history.loaded && Object.keys(history.byId).length === 0);
    const newGame = useNewGame();
    // Home stays mounted under the game, where following each goal would only slow the tap.
    const focused = useIsFocused();
    useFocusEffect(useCallback(() => void dispatch(loadHistory()), [dispatch]));

    return (
        <View style={styles.screen}>
            <SaveWarning />
            <FlatList
                data={games}
                keyExtractor={({ game }) => game.id}
                renderItem={({ item }) => <PastGameCard game={item.game} />}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <UnreadRecordsNote />
                        {focused && <ResumeCard />}
                    </View>
                }
                ListEmptyComponent={nothingStored ? <EmptyNote icon="whistle-outline" title="No games yet — start one" /> : null}
                contentContainerStyle={styles.list}
            />
            <FAB testID="new-game" icon="plus" label="New game" color={SCOREBOARD.navy} style={styles.newGame} onPress={newGame} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    list: { flexGrow: 1, gap: 12, padding: 16, paddingBottom: 96, width: '100%', maxWidth: 640, alignSelf: 'center' },
    header: { gap: 12 },
    newGame: { position: 'absolute', right: 16, bottom: 16, backgroundColor: SCOREBOARD.amber },
});
