import type { Figures, TrendStep } from '@handball/shared';

export interface Measure {
    key: keyof Figures;
    title: string;
    /** Names the chart's value axis. */
    unit: string;
    isAverage: boolean;
}

export const MEASURES: Measure[] = [
    { key: 'games', title: 'Games refereed', unit: 'Games', isAverage: false },
    { key: 'goalsPerGame', title: 'Goals per game', unit: 'Goals', isAverage: true },
    { key: 'suspensionsPerGame', title: 'Suspensions per game', unit: 'Suspensions', isAverage: true },
    { key: 'disqualifications', title: 'Disqualifications', unit: 'Disqualifications', isAverage: false },
];

/** Counted game by game, the games themselves only make a straight line. */
export const chartedMeasures = (step: TrendStep) => MEASURES.filter(({ key }) => key !== 'games' || step !== 'game');

export const figureText = ({ key, isAverage }: Measure, figures: Figures) => figures[key].toFixed(isAverage ? 1 : 0);

export function captionOf({ isAverage }: Measure, step: TrendStep): string {
    if (!isAverage) return 'Running total';
    return step === 'game' ? 'Game by game' : `Average of each ${step}`;
}

export const DATE_PATTERNS: Record<TrendStep, string> = {
    game: 'd MMM yyyy',
    day: 'd MMM yyyy',
    week: "'Week' I, RRRR",
    month: 'MMM yyyy',
    quarter: 'QQQ yyyy',
    year: 'yyyy',
};
