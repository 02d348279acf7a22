import { useGame } from '@handball/device';
import type { Game } from '@handball/shared';

/** The live game, for its names, colours and rules alone. Those never change, so a goal redraws nothing that uses it. */
export const useGameSetup = (): Game =>
    useGame(
        ({ game }) => game,
        (a, b) => a.id === b.id
    );
