import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, TOUCH } from '../../styles/theme';

interface Props<Id extends string> {
    label: string;
    /** Each choice's test id is this, a dash and its id. */
    testID: string;
    choices: readonly { id: Id; name: string; detail?: string }[];
    chosenId: Id;
    onChoose: (id: Id) => void;
}

/** One of a few, all in view. Paper's SegmentedButtons do not tell a screen reader on the web which is chosen. */
export function ChoiceRow<Id extends string>({ label, testID, choices, chosenId, onChoose }: Props<Id>) {
    const { colors } = useTheme();
    return (
        <View role="radiogroup" aria-label={label} style={styles.row}>
            {choices.map(({ id, name, detail }) => {
                const chosen = id === chosenId;
                const color = chosen ? colors.onPrimary : colors.onSecondaryContainer;
                const backgroundColor = chosen ? colors.primary : colors.secondaryContainer;
                return (
                    <Pressable
                        key={id}
                        testID={`${testID}-${id}`}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChoose(id)}
                        style={({ pressed }) => [styles.choice, { backgroundColor }, pressed && styles.pressed]}
                    >
                        <Text variant="labelLarge" style={[styles.name, { color }]}>
                            {name}
                        </Text>
                        {detail !== undefined && (
                            <Text variant="bodySmall" style={{ color }}>
                                {detail}
                            </Text>
                        )}
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    choice: {
        flexGrow: 1,
        maxWidth: '100%',
        minHeight: TOUCH,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: RADIUS,
    },
    name: { maxWidth: '100%' },
    pressed: { opacity: 0.7 },
});
