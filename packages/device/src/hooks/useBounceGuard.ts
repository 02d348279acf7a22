import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const BOUNCE_MS = 300;
const SAME_SPOT_DP = 20;

/** `once` ignores a second tap. `closing` also shields whatever the control leaves under the thumb when it goes. */
export type BounceGuard = 'once' | 'closing';

let closingTap: { control: string; at: number; x: number; y: number } | undefined;

const isRecent = (at: number) => Math.abs(Date.now() - at) < BOUNCE_MS;

const fellThrough = (control: string, x: number, y: number) =>
    closingTap !== undefined &&
    closingTap.control !== control &&
    isRecent(closingTap.at) &&
    Math.hypot(x - closingTap.x, y - closingTap.y) < SAME_SPOT_DP;

/** Wraps a press handler so that a thumb that bounces does not act twice. */
export function useBounceGuard(control: string, onPress: () => void, guard?: BounceGuard) {
    const lastAt = useRef(-Infinity);
    return (event?: GestureResponderEvent) => {
        const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
        if (guard && isRecent(lastAt.current)) return;
        if (fellThrough(control, x, y)) return;
        lastAt.current = Date.now();
        rememberClosingTap(guard === 'closing' ? { control, at: lastAt.current, x, y } : undefined);
        onPress();
    };
}

function rememberClosingTap(tap: typeof closingTap) {
    closingTap = tap;
}
