import { changesSince, joinCopies, versionedFormat, type GameCopy, type Match } from '@handball/shared';
import { z } from 'zod/v3';
import { selectLiveMatch, type DeviceStore, type Services } from '../state/deviceState';
import { receiveChanges } from '../state/receiveChanges';
import { linkStatusChanged } from './linkSlice';
import { readMessage, sendMessage, type SyncRequest } from './messages';
import { createRetry } from './retry';
import type { WatchLink } from './watchLink';

const PAIRED = 'watch-paired';
const pairedFormat = versionedFormat(1, z.literal(true));
// A watch that names an older version than these is sent the whole game.
const VERSIONS_KEPT = 8;

/** What the phone has for the watch at one moment. */
interface Offer {
    paid: boolean;
    match?: Match;
    /** Given when the offer is first sent. */
    version?: string;
}

/** Answers the watch's requests, and nudges it whenever there is something new. Returns what stops it. */
export function startPhoneEnd(link: WatchLink, store: DeviceStore, services: Services, isPaid: () => boolean): () => void {
    const retry = createRetry();
    let offer = currentOffer();
    let sent: Offer[] = [];
    let acknowledged: Offer | undefined;
    let paired = false;
    let answering = 0;
    let stopped = false;

    function currentOffer(): Offer {
        const paid = isPaid();
        return { paid, match: paid ? selectLiveMatch(store.getState()) : undefined };
    }

    const nudge = () => sendMessage(link, { kind: 'nudge' });

    // Without a watch there is nobody to retry for, and a tap costs one short message.
    function followUp() {
        if (!paired || stopped) return;
        const synced = acknowledged === offer;
        if (synced || !offer.paid) retry.cancel();
        else retry.keepTrying(nudge);
        store.dispatch(linkStatusChanged({ paired, synced }));
    }

    function followStore() {
        const next = currentOffer();
        if (next.paid === offer.paid && next.match === offer.match) return;
        offer = next;
        // A reply that is on its way will carry the change.
        if (answering === 0) nudge();
        followUp();
    }

    async function takeIn({ game, events }: GameCopy): Promise<boolean> {
        const current = store.getState().currentGame?.match;
        const own = current?.game.id === game.id ? current : await services.games.load(game.id);
        // The game was deleted here, and the watch must not bring it back.
        if (!own) return true;
        // A watch that had not heard of the end adds its entries, but does not reopen the game.
        const staysFinished = own.game.status === 'finished' && game.status !== 'finished';
        const record = staysFinished ? { ...own.game, updatedAt: Math.max(own.game.updatedAt, game.updatedAt) } : game;
        return store.dispatch(receiveChanges(game.id, { game: record, events }));
    }

    function reply({ id, holds, unsent }: SyncRequest) {
        const { newId } = services.context();
        if (!offer.version) sent = [...sent, offer].slice(-VERSIONS_KEPT);
        offer.version ??= newId();
        const { paid, match, version } = offer;
        const held = sent.find((earlier) => earlier.version === holds);
        if (held === offer) acknowledged = offer;

        const isLive = (copy?: GameCopy): copy is GameCopy => copy?.game.id === match?.game.id;
        const known = match && [held?.match, ...unsent].filter(isLive).reduce<GameCopy | undefined>(joinCopies, undefined);
        const live = match && (changesSince(known, match) ?? { game: match.game, events: [] });
        sendMessage(link, { kind: 'reply', to: id, version, paid, live, fromScratch: !isLive(held?.match) });
    }

    async function answer(request: SyncRequest) {
        if (!paired) void services.vault.write(PAIRED, pairedFormat, true);
        paired = true;
        answering++;
        const stored = await Promise.all(request.unsent.map(takeIn)).finally(() => answering--);
        if (!stopped && stored.every(Boolean)) reply(request);
        followUp();
    }

    const unsubscribe = store.subscribe(followStore);
    const close = link.open({
        onConnected: nudge,
        onMessage(text) {
            const message = readMessage(text);
            if (message?.kind === 'request') void answer(message);
        },
    });
    void services.vault.read(PAIRED, pairedFormat.decode).then((known) => {
        paired ||= known === true;
        followUp();
    });

    return () => {
        stopped = true;
        retry.cancel();
        unsubscribe();
        close();
    };
}
