import { selectLiveMatch } from '@handball/device';
import type { OutboxEntry } from '../../services/sync/outbox';
import type { Phone } from './connection';

function entryFor(key: string): OutboxEntry | undefined {
    const [kind, id] = key.split('/');
    if (kind === 'settings') return { kind, id: kind };
    return (kind === 'game' || kind === 'review') && id ? { kind, id } : undefined;
}

/**
 * Puts each change in the outbox just before the change itself is written, so the app cannot die with one that is unnoted.
 * It does so with sync off too: a game deleted meanwhile would otherwise come back.
 */
export function trackChanges({ store, services, outbox }: Phone, onChange: () => void) {
    // Launch may already have written the live game.
    const live = selectLiveMatch(store.getState());
    if (live) void outbox.add({ kind: 'game', id: live.game.id });

    return services.vault.beforeEachWrite((key, removing) => {
        const entry = entryFor(key);
        if (!entry) return;
        void outbox.add(removing ? { ...entry, deletedAt: Date.now() } : entry);
        onChange();
    });
}
