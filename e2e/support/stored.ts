import { storedGames } from '../../bench/support/inventedGames';
import { encodeVersioned, type Match, type Settings } from '../../packages/shared/src';
import type { Phone } from './phone';

/** Opens the app afresh on a phone that has these games and settings stored. */
export async function reopenWith(phone: Phone, matches: Match[], settings: Partial<Settings>, path: string) {
    const stored = { ...storedGames(matches), 'handball/settings': encodeVersioned(1, settings) };
    await phone.page.evaluate((values) => Object.assign(localStorage, values) && undefined, stored);
    await phone.reopen({ path });
}
