import type { Action } from './action';

/** Halls differ: some run the second half from 30:00, some from 0:00. */
export const chooseDisplay = (periodsFromZero: boolean): Action => ({
    refusal: () => undefined,
    apply: (match, turn) => ({ ...match, game: { ...match.game, periodsFromZero, displayChosenAt: turn.stamp } }),
});
