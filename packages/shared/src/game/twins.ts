import { hadSeen, keyOf } from './log';
import type { Entry } from './records';
import { SECOND } from './time';

const TWIN_WINDOW_MS = 15 * SECOND;

const mayBeTwin = ({ type, shirt, countedAnyway }: Entry) => type === 'suspension' && shirt !== undefined && !countedAnyway;

const areTwins = (a: Entry, b: Entry) => Math.abs(a.createdAt - b.createdAt) <= TWIN_WINDOW_MS && !hadSeen(a, b) && !hadSeen(b, a);

/** One player's suspensions that both devices recorded: the key of each from the watch, with the phone's that it repeats. */
export function twinsAmong(punishments: readonly Entry[]): Map<string, Entry> {
    const from = (device: Entry['deviceOrigin']) =>
        punishments.filter((entry) => entry.deviceOrigin === device && mayBeTwin(entry));
    const twins = new Map<string, Entry>();
    const unpaired = new Set(from('phone'));
    for (const entry of from('watch')) {
        const original = [...unpaired].find((other) => areTwins(entry, other));
        if (!original) continue;
        unpaired.delete(original);
        twins.set(keyOf(entry), original);
    }
    return twins;
}

/** A punishment that doubled a twin's reduction doubles the original's instead. */
export const withoutTwins = (punishments: readonly Entry[], twins: Map<string, Entry>): Entry[] =>
    punishments
        .filter((entry) => !twins.has(keyOf(entry)))
        .map((entry) => {
            const original = entry.extendsId === undefined ? undefined : twins.get(entry.extendsId);
            return original ? { ...entry, extendsId: original.extendsId ?? keyOf(original) } : entry;
        });
