import { changesSince, joinCopies, type GameCopy } from '@handball/shared';
import { currentGameSet } from '../state/currentGameSlice';
import type { DeviceStore, Services } from '../state/deviceState';
import { runMatch } from '../state/gameThunks';
import { receiveChanges } from '../state/receiveChanges';
import { linkStatusChanged } from './linkSlice';
import { readMessage, sendMessage, type SyncReply, type SyncRequest } from './messages';
import { createRetry } from './retry';
import type { WatchLink } from './watchLink';

/**
 * Sends the phone what it has not acknowledged, and runs the game that the phone names. Returns what stops it.
 * The stored games are the queue: one is removed only when the phone has all of it and has moved on.
 */
export function startWatchEnd(link: WatchLink, store: DeviceStore, { games, context }: Services): () => void {
    const retry = createRetry();
    const kept = new Map<string, GameCopy>();
    const onPhone = new Map<string, GameCopy>();
    let holds: string | undefined;
    /** Only the reply to the latest request counts, so a late one can never turn the watch back. */
    let awaited: SyncRequest | undefined;
    /** No request goes out while storage is at work; `askAgain` remembers that one is due. */
    let busy = true;
    let askAgain = false;
    let stopped = false;

    const currentMatch = () => store.getState().currentGame?.match;
    const unsentOf = (copy: GameCopy) => changesSince(onPhone.get(copy.game.id), copy);
    const allUnsent = () => [...kept.values()].flatMap((copy) => unsentOf(copy) ?? []);

    function ask() {
        askAgain = busy;
        if (busy || stopped) return;
        const request: SyncRequest = { kind: 'request', id: context().newId(), holds, unsent: allUnsent() };
        awaited = request;
        sendMessage(link, request);
        retry.keepTrying(() => sendMessage(link, request));
        store.dispatch(linkStatusChanged({ synced: false }));
    }

    function followStore() {
        const match = currentMatch();
        if (!match || kept.get(match.game.id) === match) return;
        kept.set(match.game.id, match);
        if (!busy) ask();
    }

    /** Resolves to whether the phone's game is stored. */
    async function run(live: GameCopy | undefined): Promise<boolean> {
        if (!live) {
            store.dispatch(currentGameSet(null));
            return true;
        }
        const { id } = live.game;
        const stored = await store.dispatch(receiveChanges(id, live));
        const other = currentMatch()?.game.id === id ? undefined : await games.load(id);
        if (other && !stopped) store.dispatch(runMatch(other, context().now));
        return stored;
    }

    function dropDeliveredGames() {
        for (const [id, copy] of kept) {
            if (id === currentMatch()?.game.id || unsentOf(copy)) continue;
            kept.delete(id);
            onPhone.delete(id);
            void games.remove(id);
        }
    }

    async function takeReply(request: SyncRequest, { version, paid, live, fromScratch }: SyncReply) {
        awaited = undefined;
        retry.cancel();
        if (live && fromScratch) onPhone.delete(live.game.id);
        for (const copy of [...request.unsent, ...(live ? [live] : [])]) {
            onPhone.set(copy.game.id, joinCopies(onPhone.get(copy.game.id), copy));
        }

        const isNews = version !== holds;
        busy = true;
        const stored = !isNews || (await run(live));
        busy = false;
        if (stopped) return;
        holds = stored ? version : undefined;
        dropDeliveredGames();
        const synced = !isNews && !askAgain && allUnsent().length === 0;
        store.dispatch(linkStatusChanged({ paired: true, locked: !paid, synced }));
        if (!stored) retry.keepTrying(ask);
        else if (!synced) ask();
    }

    async function readQueue() {
        // If the keys cannot be listed, the older games stay stored for the next launch.
        const listed = await games.list().catch(() => []);
        for (const match of await Promise.all(listed.map(({ game }) => games.load(game.id)))) {
            if (match && !kept.has(match.game.id)) kept.set(match.game.id, match);
        }
        busy = false;
        ask();
    }

    followStore();
    const unsubscribe = store.subscribe(followStore);
    const close = link.open({
        onConnected: ask,
        onMessage(text) {
            const message = readMessage(text);
            if (message?.kind === 'nudge') ask();
            if (message?.kind === 'reply' && message.to === awaited?.id) void takeReply(awaited, message);
        },
    });
    void readQueue();

    return () => {
        stopped = true;
        retry.cancel();
        unsubscribe();
        close();
    };
}
