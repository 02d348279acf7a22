import { alertsBetween, nextMilestoneAt, SECOND, tickOrigin, type Alert, type Moment } from '@handball/shared';
import { AppState } from 'react-native';
import { milestoneReached } from '../state/currentGameSlice';
import type { DeviceStore } from '../state/deviceState';

export type Ticker = ReturnType<typeof startTicker>;

/**
 * Wakes once per displayed second. A tick only tells the digits; the store hears of time
 * at milestones alone, such as the end of a suspension, so nothing else is worked out or redrawn.
 */
export function startTicker(store: DeviceStore, readClock: () => number, onAlerts: (alerts: Alert[], moment: Moment) => void) {
    const listeners = new Set<() => void>();
    let moment: Moment | null = null;
    let shownNow = 0;
    let origin: number | undefined;
    let milestoneAt = Infinity;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function show(now: number) {
        shownNow = now;
        if (origin !== undefined) {
            const intoSecond = (((now - origin) % SECOND) + SECOND) % SECOND;
            timer = setTimeout(tick, Math.min(SECOND - intoSecond, milestoneAt - now));
        }
        for (const listener of listeners) listener();
    }

    function tick() {
        timer = undefined;
        const now = readClock();
        // Reading the clock can itself change the game, which has then set the next tick.
        if (timer !== undefined) return;
        if (now >= milestoneAt) store.dispatch(milestoneReached(now));
        else show(now);
    }

    function followStore() {
        const before = moment;
        moment = store.getState().currentGame;
        if (moment === before) return;
        clearTimeout(timer);
        origin = moment ? tickOrigin(moment.match, moment.now) : undefined;
        milestoneAt = moment ? nextMilestoneAt(moment.match, moment.now) : Infinity;
        if (!moment) return;
        const after = moment;
        show(after.now);
        const alerts = before?.match.game.id === after.match.game.id ? alertsBetween(before, after) : [];
        if (alerts.length > 0) onAlerts(alerts, after);
    }

    const unsubscribe = store.subscribe(followStore);
    // Timers stand still in the background.
    const appState = AppState.addEventListener('change', (state) => {
        if (state !== 'active') return;
        clearTimeout(timer);
        tick();
    });
    followStore();

    return {
        subscribe(listener: () => void) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        /** Reads the game at the second on the display. */
        read: (text: (match: Moment['match'], now: number) => string) => (moment ? text(moment.match, shownNow) : ''),
        stop() {
            unsubscribe();
            appState.remove();
            clearTimeout(timer);
        },
    };
}
