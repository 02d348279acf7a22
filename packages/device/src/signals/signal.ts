import type { Alert } from '@handball/shared';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { chime } from './chime';
import { vibrate } from './vibrate';

// Most urgent first: one pattern cancels another, so only the first that is due plays.
const BUZZES: [Alert['kind'], number[]][] = [
    ['periodOver', [700, 200, 700, 200, 700]],
    ['timeoutOver', [400, 150, 400]],
    ['reductionsEnded', [300]],
    ['timeoutEnding', [300]],
    ['stillStopped', [150]],
];

// A device without a speaker or a motor must still run the game.
const carryOn = () => undefined;

export function signal(alerts: Alert[]) {
    const isDue = (kind: Alert['kind']) => alerts.some((alert) => alert.kind === kind);
    if (isDue('reductionsEnded')) chime().catch(carryOn);
    if (isDue('periodOver')) notificationAsync(NotificationFeedbackType.Warning).catch(carryOn);
    const buzz = BUZZES.find(([kind]) => isDue(kind));
    if (buzz) vibrate(buzz[1]);
}
