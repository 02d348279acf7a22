import { selectLiveMatch } from '@handball/device';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { selectPastGames } from '../../state/games/historySlice';
import { useAppSelector } from '../../state/hooks';
import { EmptyNote } from '../common/EmptyNote';
import { cardHeight, PastGameCard } from './PastGameCard';

const GAP = 12;

/** The past games under `children`. Rows have one height, so the list goes to any of them without drawing those between. */
export function GameList({ children }: { children: ReactNode }) {
    const games = useAppSelector(selectPastGames);
    const nothingStored = useAppSelector(({ history }) => history.loaded) && games.length === 0;
    const noneLive = useAppSelector((state) => selectLiveMatch(state) === undefined);
    const { height, fontScale } = useWindowDimensions();
    const [headerHeight, setHeaderHeight] = useState(0);
    const rowHeight = cardHeight(fontScale) + GAP;
    return (
        <GestureHandlerRootView style={styles.fill}>
            <FlatList
                testID="game-list"
                data={games}
                keyExtractor={({ game }) => game.id}
                renderItem={({ item }) => (
                    <View style={[styles.row, { height: rowHeight }]}>
                        <PastGameCard game={item.game} />
                    </View>
                )}
                getItemLayout={(_, index) => ({ index, length: rowHeight, offset: headerHeight + index * rowHeight })}
                initialNumToRender={Math.ceil(height / rowHeight)}
                windowSize={3}
                ListHeaderComponent={
                    <View style={styles.header} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
                        {children}
                    </View>
                }
                ListEmptyComponent={
                    nothingStored && noneLive ? <EmptyNote icon="whistle-outline" title="No games yet — start one" /> : null
                }
                contentContainerStyle={styles.list}
            />
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    list: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 88, width: '100%', maxWidth: 640, alignSelf: 'center' },
    header: { gap: 4, paddingTop: 4 },
    row: { paddingBottom: GAP },
});
