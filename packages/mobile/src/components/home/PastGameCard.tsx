import { startOf, type Game } from '@handball/shared';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS } from '../../styles/theme';
import { IconAction } from '../common/IconAction';
import { StatusChip } from './StatusChip';
import { SwipeToDelete } from './SwipeToDelete';
import { TeamScores } from './TeamScores';
import { useAskToDelete } from './useAskToDelete';

const SPACING_HEIGHT = 44;
const TEXT_HEIGHT = 68;

/** Three lines of text, none of which wraps. */
export const cardHeight = (fontScale: number) => SPACING_HEIGHT + Math.ceil(TEXT_HEIGHT * fontScale);

export const PastGameCard = memo(function PastGameCard({ game }: { game: Game }) {
    const { colors } = useTheme();
    const askToDelete = useAskToDelete(game);
    return (
        <SwipeToDelete onSwiped={askToDelete}>
            {(unlessSwiped) => (
                <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
                    <TouchableRipple
                        testID="game-card"
                        role="button"
                        style={styles.opener}
                        onPress={unlessSwiped(() => router.push(`/game/${game.id}/summary`))}
                    >
                        <View style={styles.content}>
                            <View style={styles.top}>
                                <Text
                                    variant="bodySmall"
                                    numberOfLines={1}
                                    style={[styles.date, { color: colors.onSurfaceVariant }]}
                                >
                                    {format(startOf(game), 'EEE d MMM yyyy, HH:mm')}
                                </Text>
                                <StatusChip game={game} />
                            </View>
                            <TeamScores game={game} />
                        </View>
                    </TouchableRipple>
                    <IconAction
                        testID="delete-game"
                        icon="trash-can-outline"
                        label={`Delete ${game.homeName} against ${game.awayName}`}
                        onPress={unlessSwiped(askToDelete)}
                    />
                </View>
            )}
        </SwipeToDelete>
    );
});

const styles = StyleSheet.create({
    card: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS, borderWidth: 1 },
    opener: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
    content: { gap: 6, paddingLeft: 14, paddingRight: 6 },
    top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    date: { flex: 1 },
});
