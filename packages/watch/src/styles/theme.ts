import { SCOREBOARD } from '@handball/device';

export const COLORS = {
    ground: SCOREBOARD.black,
    ink: SCOREBOARD.white,
    dim: SCOREBOARD.chalkDim,
    key: SCOREBOARD.navyRaised,
    attention: SCOREBOARD.amber,
    danger: SCOREBOARD.red,
};

/** Everything is laid out inside a circle this wide, the smallest round display. A taller one gives its height to the middle. */
export const FACE = 192;
export const TALLEST_FACE = 242;
export const KEY_SIZE = 40;
