import { isEntryType, type Device, type Entry, type GameEvent, type Match, type Who } from './records';

/** An entry's lasting identity: restoring a deleted entry gives it a new id, but not a new key. */
export const keyOf = (event: GameEvent) => event.firstId ?? event.id;
export const orderOf = (event: GameEvent) => event.order ?? event.createdAt;
export const whoOf = (entry: GameEvent): Who => entry.shirt ?? 'official';
/** When the reduction that a punishment opens would start. */
export const reductionStartOf = (entry: GameEvent) => entry.gameTimeMs + (entry.startOffsetMs ?? 0);
export const shirtOf = (who: Who) => (who === 'official' ? undefined : who);

export const isEntry = (event: GameEvent): event is Entry => isEntryType(event.type);
export const isPunishment = (event: GameEvent) => event.type === 'suspension' || event.type === 'disqualification';

export const byOrderOfEntry = (a: GameEvent, b: GameEvent) => orderOf(a) - orderOf(b) || (keyOf(a) < keyOf(b) ? -1 : 1);

/** Whether the device that made `event` held `other` by then. The link delivers one device's events without gaps. */
export const hadSeen = (event: GameEvent, other: GameEvent) =>
    orderOf(other) <= (other.deviceOrigin === event.deviceOrigin ? orderOf(event) : (event.sawUpTo ?? -1));

export function latestFromOtherDevice({ events }: Match, device: Device): number | undefined {
    const latest = events.reduce((most, event) => (event.deviceOrigin === device ? most : Math.max(most, orderOf(event))), -1);
    return latest < 0 ? undefined : latest;
}

/** The one order of the log, the same on every device. */
export const byPlayingTime = (a: GameEvent, b: GameEvent) =>
    a.gameTimeMs - b.gameTimeMs || a.period - b.period || byOrderOfEntry(a, b);

/** Works a value out once for each version of a log. Logs are never changed in place, and a game's rules never change. */
export function oncePerLog<T>(derive: (match: Match) => T): (match: Match) => T {
    const known = new WeakMap<GameEvent[], T>();
    return (match) => {
        const value = known.get(match.events) ?? derive(match);
        known.set(match.events, value);
        return value;
    };
}

/** The entries that stand, in playing order. */
export const entriesOf = oncePerLog((match): readonly Entry[] =>
    match.events.filter((event): event is Entry => !event.deleted && isEntry(event)).sort(byPlayingTime)
);

export const findEntry = (match: Match, key: string) => entriesOf(match).find((entry) => keyOf(entry) === key);

/** The standing event that was made last among those that pass `test`. */
export const latestEvent = (match: Match, test: (event: GameEvent) => boolean) =>
    match.events
        .filter((event) => !event.deleted && test(event))
        .sort(byOrderOfEntry)
        .pop();
