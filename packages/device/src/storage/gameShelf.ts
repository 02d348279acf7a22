import { decodeListing, idSchema, matchFormat, versionedFormat, type Match } from '@handball/shared';
import type { Vault } from './vault';

const GAMES = 'game/';
const LIVE = 'live';
const liveIdFormat = versionedFormat(1, idSchema);

export type GameShelf = ReturnType<typeof createGameShelf>;

/** The stored games, and which of them this device is running. Start-up reads only that one. */
export function createGameShelf(vault: Vault) {
    const load = (id: string) => vault.read(GAMES + id, matchFormat.decode);
    return {
        load,
        list: () => vault.readAll(GAMES, decodeListing),
        save: (match: Match) => vault.write(GAMES + match.game.id, matchFormat, match),
        remove: (id: string) => vault.remove(GAMES + id),
        markLive: (id: string) => vault.write(LIVE, liveIdFormat, id),
        /** The mark stays on a game that has finished, so that finishing is one write. */
        async loadLive() {
            const id = await vault.read(LIVE, liveIdFormat.decode);
            const match = id === undefined ? undefined : await load(id);
            return match?.game.status === 'finished' ? undefined : match;
        },
    };
}
