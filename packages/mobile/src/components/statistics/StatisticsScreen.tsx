import { countOf, statisticsOf } from '@handball/shared';
import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { Text, useTheme } from 'react-native-paper';
import { usePaidFeature } from '../../hooks/usePaidFeature';
import { loadHistory, selectPastGames } from '../../state/games/historySlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPaidAccess } from '../../state/tier/selectPaidAccess';
import { EmptyNote } from '../common/EmptyNote';
import { Page } from '../common/Page';
import { FigureBoard } from './FigureBoard';
import { chartedMeasures } from './measures';
import { TrendCard } from './TrendCard';

const selectStatistics = createSelector([selectPastGames], statisticsOf);

export function StatisticsScreen() {
    const { isOpen, whenOpen } = usePaidFeature();
    const duringGame = useAppSelector(selectPaidAccess) === 'unavailable';
    if (isOpen) return <OpenStatistics />;
    if (duringGame) return <EmptyNote icon="lock-outline" title="Not available" />;
    return (
        <EmptyNote
            icon="lock-outline"
            title="Statistics are a paid feature"
            message="See your games, goals and punishments over time."
            action={{ testID: 'statistics-upgrade', label: 'Upgrade', onPress: () => whenOpen() }}
        />
    );
}

function OpenStatistics() {
    const dispatch = useAppDispatch();
    const { colors } = useTheme();
    const loaded = useAppSelector((state) => state.history.loaded);
    const statistics = useAppSelector(selectStatistics);
    useEffect(() => void dispatch(loadHistory()), [dispatch]);

    if (!loaded) return null;
    if (!statistics)
        return <EmptyNote icon="chart-line" title="No statistics yet" message="Finish a game, and its figures appear here." />;
    const { overall, abandoned, step } = statistics;
    return (
        <Page>
            <FigureBoard figures={overall} />
            {chartedMeasures(step).map((measure) => (
                <TrendCard key={measure.key} measure={measure} statistics={statistics} />
            ))}
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                Finished games, both teams together. A third suspension also counts as a disqualification.
                {abandoned > 0 && ` Includes ${countOf(abandoned, 'abandoned game')}, counted up to the abandonment.`}
            </Text>
        </Page>
    );
}
