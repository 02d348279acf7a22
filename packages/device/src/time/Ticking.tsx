import type { Match } from '@handball/shared';
import { createContext, use, useSyncExternalStore } from 'react';
import type { Ticker } from './ticker';

export const TickerContext = createContext<Ticker | null>(null);

/** Text that follows the clock. Put it inside a `<Text>`: a tick then redraws this string and nothing around it. */
export function Ticking({ text }: { text: (match: Match, now: number) => string }) {
    const ticker = use(TickerContext);
    if (!ticker) throw new Error('Ticking needs a SessionGate above it');
    return useSyncExternalStore(ticker.subscribe, () => ticker.read(text));
}
