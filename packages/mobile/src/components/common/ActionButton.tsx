import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { TOUCH } from '../../styles/theme';

/** Paper's button, tall enough for a thumb. */
export function ActionButton(props: ButtonProps) {
    return <Button mode="contained" contentStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
    content: { minHeight: TOUCH },
});
