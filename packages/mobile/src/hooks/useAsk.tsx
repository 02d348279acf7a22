import { useBounceGuard } from '@handball/device';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Text } from 'react-native-paper';
import { TOUCH } from '../styles/theme';

export interface Query {
    title: string;
    message: string;
    confirmLabel: string;
    onConfirm: () => void;
    cancelLabel?: string;
    /** Only the cancel button calls it; a tap beside the dialog answers nothing. */
    onCancel?: () => void;
}

const AskContext = createContext<(query: Query) => void>(() => {
    throw new Error('useAsk needs an AskHost above it');
});

/** Opens the app's one dialog. */
export const useAsk = () => use(AskContext);

export function AskHost({ children }: { children: ReactNode }) {
    const [query, setQuery] = useState<Query>();
    return (
        <AskContext value={setQuery}>
            {children}
            {/* Mounted only while open, so that a game never waits for a fade. */}
            {query && <QueryDialog query={query} onClose={() => setQuery(undefined)} />}
        </AskContext>
    );
}

function QueryDialog({ query, onClose }: { query: Query; onClose: () => void }) {
    const answer = (then?: () => void) => () => {
        onClose();
        then?.();
    };
    const cancel = useBounceGuard('cancel', answer(query.onCancel), 'closing');
    const confirm = useBounceGuard('confirm', answer(query.onConfirm), 'closing');
    return (
        <Dialog visible onDismiss={onClose} style={styles.dialog}>
            <Dialog.Title>{query.title}</Dialog.Title>
            <Dialog.Content>
                <Text variant="bodyLarge">{query.message}</Text>
            </Dialog.Content>
            <Dialog.Actions style={styles.actions}>
                <Button testID="cancel" contentStyle={styles.button} onPress={cancel}>
                    {query.cancelLabel ?? 'Cancel'}
                </Button>
                <Button testID="confirm" mode="contained" contentStyle={styles.button} onPress={confirm}>
                    {query.confirmLabel}
                </Button>
            </Dialog.Actions>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    dialog: { alignSelf: 'center', width: '90%', maxWidth: 440, marginVertical: 0 },
    actions: { flexWrap: 'wrap' },
    button: { minHeight: TOUCH, paddingHorizontal: 8 },
});
