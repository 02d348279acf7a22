import type { Match } from '@handball/shared';
import { createContext, use, useSyncExternalStore } from 'react';
import type { Ticker } from './ticker';

export const TickerContext = createContext<Ticker | null>(null);

type Readout = (match: Match, now: number) => string;

/** Text as of the second on the display. The caller is redrawn only when it changes. */
export function useTicking(text: Readout) {
    const ticker = use(TickerContext);
    if (!ticker) throw new Error('Ticking needs a SessionGate above it');
    return useSyncExternalStore(ticker.subscribe, () => ticker.read(text));
}

/** Text that follows the clock. Put it inside a `<Text>`: a tick then redraws this string and nothing around it. */
export function Ticking({ text }: { text: Readout }) {
    return useTicking(text);
}
