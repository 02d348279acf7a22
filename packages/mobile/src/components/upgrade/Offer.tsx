import { FREE_GAMES, mayBeginGame } from '@handball/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text, useTheme } from 'react-native-paper';
import type { Billing } from '../../services/billing/billing';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settlePurchase } from '../../state/tier/purchaseThunks';
import { ActionButton } from '../common/ActionButton';
import { Glyph } from '../common/Glyph';
import { goBack } from '../common/goBack';
import { Page } from '../common/Page';

const PAID_FEATURES = {
    infinity: 'Unlimited games and history',
    'file-sign': 'PDF reports with your signature',
    'chart-line': 'Statistics',
    watch: 'The watch app',
    school: 'The full question bank',
    'cloud-sync': 'Cloud sync between your devices',
};

export function Offer({ billing, children }: { billing: Billing; children: ReactNode }) {
    const { colors } = useTheme();
    const dispatch = useAppDispatch();
    const usedUp = useAppSelector((state) => !mayBeginGame(state.settings));
    const [price, setPrice] = useState<string>();
    const [refusal, setRefusal] = useState<string>();
    useEffect(() => void billing.getPrice().then(setPrice), [billing]);
    const buy = async () => setRefusal(await dispatch(settlePurchase(billing.buy())));

    const footer = (
        <>
            {refusal !== undefined && (
                <Text testID="store-message" role="alert" style={[styles.centred, { color: colors.error }]}>
                    {refusal}
                </Text>
            )}
            <Text variant="bodySmall" style={styles.centred}>
                This version uses a test store: no money is charged.
            </Text>
            <View style={styles.row}>
                <ActionButton testID="not-now" mode="text" onPress={() => goBack()}>
                    Not now
                </ActionButton>
                <ActionButton testID="buy" disabled={price === undefined} style={styles.fill} onPress={buy}>
                    {price === undefined ? 'Buy' : `Buy for ${price}`}
                </ActionButton>
            </View>
        </>
    );
    return (
        <View testID="upgrade-screen" style={styles.fill}>
            <Page footer={footer}>
                {usedUp && <Text variant="bodyLarge">Your {FREE_GAMES} free games are used. Those you have stay yours.</Text>}
                <Card>
                    <Card.Content style={styles.features}>
                        <Text variant="titleMedium" role="heading">
                            One purchase unlocks
                        </Text>
                        {Object.entries(PAID_FEATURES).map(([icon, feature]) => (
                            <View key={icon} style={styles.row}>
                                <Glyph source={icon} size={22} color={colors.primary} />
                                <Text style={styles.fill}>{feature}</Text>
                            </View>
                        ))}
                    </Card.Content>
                </Card>
                {children}
            </Page>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    centred: { textAlign: 'center' },
    features: { gap: 10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
