const MOST_STEPS = 4;

/** Round, whole numbers from 0 to the first that is at least `highest`. */
export function valueAxis(highest: number): { top: number; ticks: number[] } {
    const least = Math.max(1, highest / MOST_STEPS);
    const power = 10 ** Math.floor(Math.log10(least));
    const step = power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
    const steps = Math.max(1, Math.ceil(highest / step));
    return { top: steps * step, ticks: Array.from({ length: steps + 1 }, (_, index) => index * step) };
}
