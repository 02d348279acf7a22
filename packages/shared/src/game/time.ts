export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

export const floorToSecond = (ms: number) => Math.floor(ms / SECOND) * SECOND;
export const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** `m:ss`, rounded down as a clock that counts up shows it. */
export function formatClock(ms: number): string {
    const seconds = Math.floor(Math.max(0, ms) / SECOND);
    const rest = seconds % 60;
    return `${(seconds - rest) / 60}:${rest < 10 ? '0' : ''}${rest}`;
}

/** `m:ss`, rounded up so that 0:00 shows only once the time is over. */
export const formatCountdown = (ms: number) => formatClock(Math.ceil(ms / SECOND) * SECOND);
