import { View } from 'react-native';
import { Icon } from 'react-native-paper';

/** An icon that screen readers pass over. Paper's own is announced on the web as an image without a name. */
export function Glyph(props: { source: string; size: number; color: string }) {
    return (
        <View aria-hidden>
            <Icon {...props} />
        </View>
    );
}
