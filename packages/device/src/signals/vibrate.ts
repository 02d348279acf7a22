import { Vibration } from 'react-native';

/** `pattern` alternates buzzes and pauses, in milliseconds. A phone's own patterns begin with a pause. */
export const vibrate = (pattern: number[]) => Vibration.vibrate([0, ...pattern]);
