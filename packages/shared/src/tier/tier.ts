import type { Game } from '../game/records';
import type { Settings } from '../settings/settings';

/** `unavailable` is the free tier during a game: the feature is closed, and nothing may lead to Upgrade. */
export type PaidAccess = 'open' | 'offerUpgrade' | 'unavailable';

const isUnderWay = (game: Game | undefined) => game !== undefined && game.status !== 'draft' && game.status !== 'finished';

export function paidAccess({ isPaid }: Settings, liveGame: Game | undefined): PaidAccess {
    if (isPaid) return 'open';
    return isUnderWay(liveGame) ? 'unavailable' : 'offerUpgrade';
}
