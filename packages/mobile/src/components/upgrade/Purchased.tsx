import { DIGITS_FONT } from '@handball/device';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from 'react-native-paper';
import { useAppSelector } from '../../state/hooks';
import { ActionButton } from '../common/ActionButton';
import { goBack } from '../common/goBack';
import { Page } from '../common/Page';

export function Purchased({ children }: { children: ReactNode }) {
    const receipt = useAppSelector((state) => state.settings.purchaseReceiptId);
    return (
        <Page
            footer={
                <ActionButton testID="purchase-done" onPress={() => goBack()}>
                    Done
                </ActionButton>
            }
        >
            <Card>
                <Card.Content style={styles.content}>
                    <Text variant="titleLarge" role="heading">
                        Everything is unlocked
                    </Text>
                    <Text>No money was charged. Type this receipt on your other devices to restore the purchase there.</Text>
                    <Text testID="receipt" selectable style={styles.receipt}>
                        {receipt}
                    </Text>
                    <Text>Keep it to yourself: it also opens your synced games.</Text>
                </Card.Content>
            </Card>
            {children}
        </Page>
    );
}

const styles = StyleSheet.create({
    content: { gap: 12 },
    receipt: { fontFamily: DIGITS_FONT, fontSize: 18, lineHeight: 26 },
});
