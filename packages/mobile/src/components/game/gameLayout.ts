import { createContext, use } from 'react';

const COMPACT = { clock: 72, score: 38, row: 42, key: 52, goalKey: 56, mainKey: 64 };
const ROOMY = { clock: 100, score: 48, row: 50, key: 56, goalKey: 68, mainKey: 80 };
const LOW = { clock: 56, score: 34, row: 39, key: 52, goalKey: 64, mainKey: 60 };

/** Heights, in dp, that keep the whole game on one screen. */
export type GameSizes = typeof COMPACT;

export const sizesFor = (height: number): GameSizes => (height >= 760 ? ROOMY : height >= 560 ? COMPACT : LOW);

export const SizesContext = createContext(COMPACT);
export const useSizes = () => use(SizesContext);
