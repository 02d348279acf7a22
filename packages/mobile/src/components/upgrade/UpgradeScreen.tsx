import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';
import type { LocalAnswer } from '../../services/billing/localBilling';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { openBilling } from '../../state/tier/purchaseThunks';
import { selectPaidAccess } from '../../state/tier/selectPaidAccess';
import { EmptyNote } from '../common/EmptyNote';
import { goBack } from '../common/goBack';
import { Offer } from './Offer';
import { Purchased } from './Purchased';
import { RestoreForm } from './RestoreForm';
import { TestStoreAnswer } from './TestStoreAnswer';

const TITLES = { open: 'Purchase', offerUpgrade: 'Upgrade', unavailable: 'Game in progress' };

export function UpgradeScreen() {
    const dispatch = useAppDispatch();
    const access = useAppSelector(selectPaidAccess);
    const [answer, setAnswer] = useState<LocalAnswer>('succeed');
    const billing = useMemo(() => dispatch(openBilling(answer)), [dispatch, answer]);
    return (
        <>
            <Stack.Screen options={{ title: TITLES[access] }} />
            {access === 'unavailable' && (
                <EmptyNote
                    icon="whistle-outline"
                    title="Not available during a game"
                    action={{ testID: 'go-back', label: 'Back', onPress: () => goBack() }}
                />
            )}
            {access === 'offerUpgrade' && (
                <Offer billing={billing}>
                    <RestoreForm billing={billing} title="Bought it on another device?" />
                    <TestStoreAnswer answer={answer} onChange={setAnswer} />
                </Offer>
            )}
            {access === 'open' && (
                <Purchased>
                    <RestoreForm billing={billing} title="Use another device’s purchase instead" />
                </Purchased>
            )}
        </>
    );
}
