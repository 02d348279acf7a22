import { createContext, use } from 'react';

const COMPACT = { clock: 72, score: 38, row: 42, key: 52, goalKey: 56, mainKey: 64 };
/** A small phone with the pad open: four rows of the panel stay in view. */
const CRAMPED = { ...COMPACT, clock: 48, row: 40, key: 48 };
const ROOMY = { clock: 100, score: 48, row: 50, key: 56, goalKey: 68, mainKey: 80 };
const LOW = { clock: 56, score: 34, row: 39, key: 52, goalKey: 64, mainKey: 60 };

/** Heights, in dp, that keep the whole game on one screen. */
export type GameSizes = typeof COMPACT;

export function sizesFor(height: number, padBelowPanel: boolean): GameSizes {
    if (height >= 760) return ROOMY;
    if (padBelowPanel) return CRAMPED;
    return height >= 560 ? COMPACT : LOW;
}

/** Where room is shortest, the score makes way for the panel. */
export const showsStandings = (sizes: GameSizes) => sizes !== CRAMPED;

export const SizesContext = createContext(COMPACT);
export const useSizes = () => use(SizesContext);
