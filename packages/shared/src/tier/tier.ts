import type { Game, Match } from '../game/records';
import type { Settings } from '../settings/settings';

export const FREE_GAMES = 3;

/** `unavailable` is the free tier during a game: the feature is closed, and nothing may lead to Upgrade. */
export type PaidAccess = 'open' | 'offerUpgrade' | 'unavailable';

const isUnderWay = (game: Game | undefined) => game !== undefined && game.status !== 'draft' && game.status !== 'finished';

export function paidAccess({ isPaid }: Settings, liveGame: Game | undefined): PaidAccess {
    if (isPaid) return 'open';
    return isUnderWay(liveGame) ? 'unavailable' : 'offerUpgrade';
}

export const mayBeginGame = ({ isPaid, freeGamesUsed }: Settings) => isPaid || freeGamesUsed < FREE_GAMES;

/** A lowered limit can leave more games used than there are. */
export const freeCountText = ({ freeGamesUsed }: Settings) => `${Math.min(freeGamesUsed, FREE_GAMES)} of ${FREE_GAMES}`;

/** What changes when this device begins a game on the free tier. */
export const freeGameTaken = ({ freeGamesUsed, freeGameIds }: Settings, gameId: string): Partial<Settings> => ({
    freeGamesUsed: freeGamesUsed + 1,
    freeGameIds: [...freeGameIds, gameId],
});

/** A start that was taken back stays in the log as a deleted event, and still counts. */
const wasEverStarted = ({ events }: Match) => events.some(({ type }) => type === 'periodStart');

/** What changes when a game is deleted: nothing, unless this device counted it and its clock never ran. */
export function freeGameReturned({ freeGamesUsed, freeGameIds }: Settings, deleted: Match): Partial<Settings> | undefined {
    const { id } = deleted.game;
    if (!freeGameIds.includes(id) || wasEverStarted(deleted)) return undefined;
    return { freeGamesUsed: Math.max(0, freeGamesUsed - 1), freeGameIds: freeGameIds.filter((counted) => counted !== id) };
}
