import { wasAbandoned } from '../game/clock';
import { startOf } from '../game/createMatch';
import type { Listing } from '../storage/matchFormat';
import { stretchesOf, type TrendStep } from './trend';

export interface Figures {
    games: number;
    goalsPerGame: number;
    suspensionsPerGame: number;
    disqualifications: number;
}

/** The averages are those of its own games. The counts are running totals, which read the same at any step. */
export interface TrendPoint extends Figures {
    position: number;
    /** When its first game started. */
    start: Date;
}

export interface Statistics {
    overall: Figures;
    abandoned: number;
    step: TrendStep;
    points: TrendPoint[];
}

// A game that was called off before the throw-off was not refereed. One abandoned later counts as it stood.
const wasRefereed = ({ game }: Listing) => game.status === 'finished' && game.finishedFrom !== 'draft';

function figuresOf(games: readonly Listing[]): Figures {
    const sum = (countOf: (listing: Listing) => number) => games.reduce((total, listing) => total + countOf(listing), 0);
    return {
        games: games.length,
        goalsPerGame: sum(({ game }) => game.homeGoals + game.awayGoals) / games.length,
        suspensionsPerGame: sum(({ totals }) => totals.suspensions) / games.length,
        disqualifications: sum(({ totals }) => totals.disqualifications),
    };
}

/** Absent until a game has been refereed. */
export function statisticsOf(listings: readonly Listing[]): Statistics | undefined {
    const refereed = listings.filter(wasRefereed);
    if (refereed.length === 0) return undefined;
    const { step, stretches } = stretchesOf(refereed);
    const soFar = { games: 0, disqualifications: 0 };
    const points = stretches.map(({ position, games }) => {
        const figures = figuresOf(games);
        soFar.games += figures.games;
        soFar.disqualifications += figures.disqualifications;
        return { ...figures, ...soFar, position, start: startOf(games[0].game) };
    });
    return { overall: figuresOf(refereed), abandoned: refereed.filter(({ game }) => wasAbandoned(game)).length, step, points };
}
