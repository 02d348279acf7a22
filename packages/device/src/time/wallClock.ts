// The two clocks are read a moment apart and drift a little; less than this is no step.
const TOLERANCE_MS = 2000;

/**
 * `Date.now()`, with a report whenever the device's clock was set back since the last reading.
 * `performance.now()` stands still in sleep, so a step forward cannot be told from sleep and is believed.
 */
export function createWallClock(onSteppedBack: (byMs: number) => void): () => number {
    let lastWall = Date.now();
    let lastSteady = performance.now();
    return () => {
        const wall = Date.now();
        const steady = performance.now();
        const behindMs = Math.round(lastWall + (steady - lastSteady) - wall);
        const stepped = wall < lastWall || behindMs > TOLERANCE_MS;
        lastWall = wall;
        lastSteady = steady;
        if (stepped) onSteppedBack(behindMs);
        return wall;
    };
}
