import { format } from 'date-fns/format';
import { TextInput, useTheme } from 'react-native-paper';
import type { StartTimeProps } from './StartTimeField';

const PATTERN = "yyyy-MM-dd'T'HH:mm";

/** The browser's own picker. A half-typed date changes nothing, and leaving it shows the date that will be used. */
export function StartTimeField({ value, onChange }: StartTimeProps) {
    const { colors, dark } = useTheme();
    const shown = format(value, PATTERN);
    return (
        <TextInput
            mode="outlined"
            label="Throw-off"
            value={shown}
            render={() => (
                <input
                    type="datetime-local"
                    data-testid="starts-at"
                    aria-label="Throw-off"
                    required
                    min="2000-01-01T00:00"
                    max="2999-12-31T23:59"
                    defaultValue={shown}
                    onChange={({ target }) => target.validity.valid && onChange(new Date(target.value))}
                    onBlur={({ target }) => (target.value = shown)}
                    style={{ ...inputStyle, color: colors.onSurface, colorScheme: dark ? 'dark' : 'light' }}
                />
            )}
        />
    );
}

const inputStyle = { height: 56, padding: '0 16px', border: 0, background: 'none', font: '16px system-ui', zIndex: 1 };
