import { selectLiveMatch } from '@handball/device';
import { disciplineOf, timelineOf, type Match } from '@handball/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Text } from 'react-native-paper';
import { loadMatch } from '../../state/games/lifecycleThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { EmptyNote } from '../common/EmptyNote';
import { Page } from '../common/Page';
import { ExportButton } from './ExportButton';
import { OffenderList } from './OffenderList';
import { ResultCard } from './ResultCard';
import { TakeUpButton } from './TakeUpButton';
import { TimelineList } from './TimelineList';

const goHome = () => router.dismissTo('/');

/** `null` when no such game can be read; `undefined` while it is being read. */
function useStoredMatch(id: string): Match | null | undefined {
    const dispatch = useAppDispatch();
    const current = useAppSelector(({ currentGame }) => (currentGame?.match.game.id === id ? currentGame.match : undefined));
    const updatedAt = useAppSelector((state) => state.history.byId[id]?.game.updatedAt);
    const [stored, setStored] = useState<Match | null>();
    const inMemory = current !== undefined;
    useEffect(() => {
        if (!inMemory) void dispatch(loadMatch(id)).then((match) => setStored(match ?? null));
    }, [dispatch, id, inMemory, updatedAt]);
    return current ?? stored;
}

export function SummaryScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const match = useStoredMatch(id);
    const noneLive = useAppSelector((state) => selectLiveMatch(state) === undefined);
    if (match === undefined) return null;
    if (match === null) {
        const message = 'It was deleted, or its record is damaged or from a newer version.';
        return (
            <EmptyNote
                icon="file-question-outline"
                title="This game cannot be opened"
                message={message}
                action={{ label: 'Back to Games', onPress: goHome }}
            />
        );
    }
    return (
        <Page
            footer={
                <ButtonRow>
                    <ActionButton testID="summary-done" mode="outlined" onPress={goHome}>
                        Done
                    </ActionButton>
                    <ExportButton match={match} />
                </ButtonRow>
            }
        >
            <ResultCard match={match} />
            {noneLive && <TakeUpButton match={match} />}
            <Text variant="titleMedium" role="heading">
                Suspensions and disqualifications
            </Text>
            <OffenderList game={match.game} offenders={disciplineOf(match).offenders} />
            <Text variant="titleMedium" role="heading">
                Timeline
            </Text>
            <TimelineList game={match.game} rows={timelineOf(match)} />
        </Page>
    );
}
