import { currentSecondMs } from '../clock';
import { findEntry, isPunishment, shirtOf } from '../log';
import { periodAt } from '../periods';
import type { GameEvent, Team, Who } from '../records';
import { timeoutsLeft } from '../timeouts';
import { onlyIf, type Action } from './action';
import { withChange } from './changes';
import { refusalOfShirt, type PunishmentType } from './punish';

export interface EntryEdit {
    team?: Team;
    gameTimeMs?: number;
    /** Punishments only, as is `type`. */
    who?: Who;
    type?: PunishmentType;
}

export const deleteEntry = (key: string): Action => ({
    undoAs: 'deleted',
    refusal: (match) => onlyIf(findEntry(match, key) !== undefined, 'noSuchEntry'),
    apply: (match, turn) => withChange(match, turn, findEntry(match, key), { deleted: true }),
});

export const editEntry = (key: string, { team, gameTimeMs, who, type }: EntryEdit): Action => ({
    undoAs: 'edited',
    refusal(match, now) {
        const entry = findEntry(match, key);
        if (!entry) return { code: 'noSuchEntry' };
        if (!isPunishment(entry) && (who !== undefined || type !== undefined)) return { code: 'notNow' };
        if (entry.type === 'timeout' && team && team !== entry.team && timeoutsLeft(match, team) === 0)
            return { code: 'noTimeoutLeft' };
        const toMs = currentSecondMs(match.game, now);
        if (gameTimeMs !== undefined && (gameTimeMs < 0 || gameTimeMs > toMs)) return { code: 'timeOutOfRange', fromMs: 0, toMs };
        return who === undefined ? undefined : refusalOfShirt(who);
    },
    apply(match, turn) {
        const entry = findEntry(match, key);
        if (!entry) return match;
        const change: Partial<GameEvent> = { team: team ?? entry.team, type: type ?? entry.type };
        if (who !== undefined) change.shirt = shirtOf(who);
        if (gameTimeMs !== undefined && gameTimeMs !== entry.gameTimeMs) {
            const period = periodAt(match.game, gameTimeMs, entry.period);
            Object.assign(change, { gameTimeMs, period, startOffsetMs: undefined, beforeThrowOff: undefined });
        }
        const differs = (Object.keys(change) as (keyof GameEvent)[]).some((field) => change[field] !== entry[field]);
        return differs ? withChange(match, turn, entry, change) : match;
    },
});
