import { SCOREBOARD } from '@handball/device';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { RADIUS } from '../../styles/theme';

interface Props {
    title: string;
    message: string;
    action: { testID: string; label: string; onPress: () => void };
}

/** Needs no store and no theme, so it can stand in when those are not there. */
export function FullScreenNote({ title, message, action }: Props) {
    return (
        <View style={styles.screen}>
            <Text role="heading" style={styles.title}>
                {title}
            </Text>
            <Text style={styles.message}>{message}</Text>
            <Pressable
                role="button"
                testID={action.testID}
                onPress={action.onPress}
                style={({ pressed }) => [styles.button, pressed && styles.pressed]}
            >
                <Text style={styles.label}>{action.label}</Text>
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', alignItems: 'center', gap: 16, padding: 24, backgroundColor: SCOREBOARD.navy },
    title: { color: SCOREBOARD.chalk, fontSize: 22, fontWeight: '700', textAlign: 'center' },
    message: { color: SCOREBOARD.chalkDim, fontSize: 16, textAlign: 'center', maxWidth: 420 },
    button: {
        minHeight: 56,
        justifyContent: 'center',
        paddingHorizontal: 32,
        borderRadius: RADIUS,
        backgroundColor: SCOREBOARD.amber,
    },
    pressed: { opacity: 0.7 },
    label: { color: SCOREBOARD.navy, fontSize: 18, fontWeight: '700' },
});
