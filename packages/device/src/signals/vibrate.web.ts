import { Vibration } from 'react-native';

export const vibrate = (pattern: number[]) => Vibration.vibrate(pattern);
