import type { SyncReport } from './syncSlice';

export const PHASE_TEXT: Record<SyncReport['phase'], string> = {
    syncing: 'Syncing…',
    synced: 'Up to date',
    unreachable: 'The server cannot be reached. Changes are kept and will be sent later.',
    notStored: 'This device cannot save what it receives. Free some storage.',
    paused: 'Paused: the server did not accept this purchase. Changes are kept.',
};

/** What did not sync, and what to do about it. */
export function syncNotes({ rejections, needsUpdate, keptGames }: SyncReport): string[] {
    const changes = rejections.length === 1 ? '1 change, which stays' : `${rejections.length} changes, which stay`;
    const games =
        keptGames === 1
            ? '1 game that was being played here. It stays'
            : `${keptGames} games that were being played here. They stay`;
    return [
        rejections.length > 0 && `The server rejected ${changes} on this device (${rejections[0]}).`,
        needsUpdate && 'Some changes come from a newer version. Update the app to get them.',
        keptGames > 0 && `Another device deleted ${games} on this device only.`,
    ].filter((note) => note !== false);
}
