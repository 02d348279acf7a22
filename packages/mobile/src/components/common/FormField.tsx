import { useEffect, useRef } from 'react';
import { View, type KeyboardTypeOptions, type StyleProp, type TextInput as NativeInput, type ViewStyle } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';

interface Props extends Pick<TextInputProps, 'onSubmitEditing' | 'onBlur' | 'placeholder' | 'autoCapitalize'> {
    testID: string;
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
    keyboardType?: KeyboardTypeOptions;
    /** The field takes the focus, and so scrolls into view, whenever this becomes another number than 0. */
    focusRequest?: number;
    style?: StyleProp<ViewStyle>;
}

export function FormField({ error, focusRequest, style, ...input }: Props) {
    const ref = useRef<NativeInput>(null);
    useEffect(() => {
        if (focusRequest) ref.current?.focus();
    }, [focusRequest]);
    return (
        <View style={style}>
            <TextInput
                ref={ref}
                mode="outlined"
                aria-label={input.label}
                autoCorrect={false}
                error={error !== undefined}
                {...input}
            />
            {error !== undefined && (
                <HelperText type="error" role="alert" testID={`${input.testID}-error`}>
                    {error}
                </HelperText>
            )}
        </View>
    );
}
