import type { Store as ReduxStore } from '@reduxjs/toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { DeviceStore } from '../state/deviceState';
import { claimSoleWriter } from '../storage/soleWriter';
import { TickerContext } from '../time/Ticking';
import { openSession, type Session, type SessionPlan } from './openSession';

interface Props<Store extends DeviceStore> {
    plan: SessionPlan<Store>;
    /** Shown while another window of this browser runs the app. */
    elsewhere: (takeOver: () => void) => ReactNode;
    children: ReactNode;
}

/** Shows the app once this window may write and its live game is read. Regaining that right reads everything afresh. */
export function SessionGate<Store extends DeviceStore & ReduxStore>({ plan, elsewhere, children }: Props<Store>) {
    const [state, setState] = useState<{ session?: Session<Store>; takeOver?: () => void }>({});

    useEffect(() => {
        let current: Session<Store> | undefined;
        const claim = claimSoleWriter(plan.storagePrefix, {
            onGained() {
                current?.close();
                const session = (current = openSession(plan));
                void session.ready.then(() => current === session && setState({ session }));
            },
            onElsewhere() {
                current?.close();
                current = undefined;
                setState({ takeOver: () => claim.takeOver() });
            },
        });
        return () => {
            current?.close();
            claim.release();
        };
    }, [plan]);

    if (state.takeOver) return elsewhere(state.takeOver);
    if (!state.session) return null;
    return (
        <Provider store={state.session.store}>
            <TickerContext value={state.session.ticker}>{children}</TickerContext>
        </Provider>
    );
}
