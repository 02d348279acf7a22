import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { ActionButton } from '../common/ActionButton';

export interface StartTimeProps {
    value: Date;
    onChange: (date: Date) => void;
}

export function StartTimeField({ value, onChange }: StartTimeProps) {
    const { dark } = useTheme();
    const onValueChange = (_: unknown, date: Date) => onChange(date);
    // Android has no combined picker, and shows each as a dialog.
    const androidButton = (mode: 'date' | 'time', pattern: string) => (
        <ActionButton mode="outlined" onPress={() => DateTimePickerAndroid.open({ mode, value, onValueChange })}>
            {format(value, pattern)}
        </ActionButton>
    );
    return (
        <View style={styles.row}>
            <Text variant="bodyLarge" style={styles.label}>
                Throw-off
            </Text>
            {Platform.OS === 'android' ? (
                <>
                    {androidButton('date', 'd MMM yyyy')}
                    {androidButton('time', 'HH:mm')}
                </>
            ) : (
                <DateTimePicker
                    mode="datetime"
                    value={value}
                    themeVariant={dark ? 'dark' : 'light'}
                    onValueChange={onValueChange}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
    label: { flexGrow: 1 },
});
