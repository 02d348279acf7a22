import { useState } from 'react';
import { Text } from 'react-native-paper';
import type { Billing } from '../../services/billing/billing';
import { useAppDispatch } from '../../state/hooks';
import { settlePurchase } from '../../state/tier/purchaseThunks';
import { ActionButton } from '../common/ActionButton';
import { FormField } from '../common/FormField';

export function RestoreForm({ billing, title }: { billing: Billing; title: string }) {
    const dispatch = useAppDispatch();
    const [typed, setTyped] = useState('');
    const [refusal, setRefusal] = useState<string>();
    const restore = async () => setRefusal(await dispatch(settlePurchase(billing.restore(typed))));
    return (
        <>
            <Text variant="titleMedium" role="heading">
                {title}
            </Text>
            <FormField
                testID="receipt-input"
                label="Receipt"
                placeholder="local-…"
                autoCapitalize="none"
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={restore}
                error={refusal}
            />
            <ActionButton testID="restore" mode="outlined" onPress={restore}>
                Restore
            </ActionButton>
        </>
    );
}
