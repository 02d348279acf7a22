import { groupsOf, type Group } from '../groups';
import { byOrderOfEntry, byPlayingTime, entriesOf, isPunishment, keyOf, oncePerLog, reductionStartOf, whoOf } from './log';
import type { Entry, Match, Team, Who } from './records';
import { SECOND } from './time';
import { twinsAmong, withoutTwins } from './twins';

export const DISQUALIFYING_COUNT = 3;

/** One place that a team has lost, from its start up to but not including its end. */
export interface Reduction {
    key: string;
    team: Team;
    who: Who;
    startGameMs: number;
    endGameMs: number;
    /** The player's suspensions up to and including this reduction; 0 for an official. */
    playerCount: number;
    redCard: boolean;
    doubled: boolean;
    /** False when the place is filled by a team-mate: an official, a disqualified player, or one who is out again. */
    playerReturns: boolean;
    entry: Entry;
}

/** What one punishment in the log comes to. */
export interface Verdict {
    /** False for a punishment that stands after its player's disqualification, and for a twin. */
    counted: boolean;
    /** The watch's record of a suspension that the phone recorded too. */
    twin?: boolean;
    /** Which of the player's, or the bench's, suspensions this is. Absent when it is none. */
    suspensionNumber?: number;
    disqualifies?: boolean;
    doubles?: boolean;
    reduction?: Reduction;
}

/** One player, or all of a team's officials together. */
export interface Offender {
    team: Team;
    who: Who;
    suspensions: Entry[];
    /** A player has at most one: a red card, or his third suspension. */
    disqualifications: Entry[];
    reductions: Reduction[];
}

export interface Discipline {
    verdicts: ReadonlyMap<string, Verdict>;
    offenders: readonly Offender[];
    /** Earliest end first, ties in order of entry. */
    reductions: readonly Reduction[];
}

export const isDisqualified = (offender: Offender | undefined) =>
    offender !== undefined && offender.who !== 'official' && offender.disqualifications.length > 0;

/** Punishments that an edit has put a whole suspension apart cannot both have come before one restart. */
function splitWhereApart([first, ...rest]: Entry[], lengthMs: number): Group<Entry>[] {
    if (!first) return [];
    const near = (entry: Entry) => Math.abs(reductionStartOf(entry) - reductionStartOf(first)) < lengthMs;
    const apart = rest.filter((entry) => !near(entry));
    return [[first, ...rest.filter(near)], ...splitWhereApart(apart, lengthMs)];
}

/** One person's punishments in the groups that each share a reduction (16:9), the punishment that opened it first. */
function incidentsOf(punishments: Entry[], lengthMs: number): Group<Entry>[] {
    const linkOf = (entry: Entry) => (entry.shirt === undefined ? keyOf(entry) : (entry.extendsId ?? keyOf(entry)));
    return groupsOf([...punishments].sort(byOrderOfEntry), linkOf)
        .flatMap((linked) => splitWhereApart(linked, lengthMs))
        .sort(([a], [b]) => byPlayingTime(a, b));
}

/** Adds a punishment to its offender's record. */
function charge(offender: Offender, entry: Entry): Verdict {
    if (isDisqualified(offender)) return { counted: true };
    const suspensionNumber = entry.type === 'suspension' ? offender.suspensions.push(entry) : undefined;
    const third = offender.who !== 'official' && suspensionNumber === DISQUALIFYING_COUNT;
    const disqualifies = third || entry.type === 'disqualification';
    if (disqualifies) offender.disqualifications.push(entry);
    return { counted: true, suspensionNumber, disqualifies };
}

// A red card before the first throw-off costs the team no place (16:11).
const costsAPlace = (entry: Entry) => !(entry.type === 'disqualification' && entry.beforeThrowOff);

function judgeIncident(offender: Offender, incident: Entry[], lengthMs: number, verdicts: Map<string, Verdict>) {
    const outOfTheGame = isDisqualified(offender);
    let reduction: Reduction | undefined;
    for (const entry of incident) {
        if (outOfTheGame || (isDisqualified(offender) && reduction?.doubled !== false)) {
            verdicts.set(keyOf(entry), { counted: false });
            continue;
        }
        const verdict = charge(offender, entry);
        if (costsAPlace(entry) && !reduction) {
            reduction = openReduction(entry, lengthMs);
            offender.reductions.push(reduction);
        } else if (costsAPlace(entry) && reduction && !reduction.doubled) {
            reduction.endGameMs += lengthMs;
            reduction.doubled = verdict.doubles = true;
        }
        if (reduction) {
            reduction.playerCount = offender.who === 'official' ? 0 : offender.suspensions.length;
            reduction.redCard ||= entry.type === 'disqualification';
        }
        verdicts.set(keyOf(entry), { ...verdict, reduction });
    }
}

function openReduction(entry: Entry, lengthMs: number): Reduction {
    const startGameMs = reductionStartOf(entry);
    return {
        key: keyOf(entry),
        team: entry.team,
        who: whoOf(entry),
        startGameMs,
        endGameMs: startGameMs + lengthMs,
        playerCount: 0,
        redCard: false,
        doubled: false,
        playerReturns: false,
        entry,
    };
}

function judgeOffender(punishments: Group<Entry>, lengthMs: number, verdicts: Map<string, Verdict>): Offender {
    const [first] = punishments;
    const offender: Offender = { team: first.team, who: whoOf(first), suspensions: [], disqualifications: [], reductions: [] };
    const twins = twinsAmong(punishments);
    for (const key of twins.keys()) verdicts.set(key, { counted: false, twin: true });
    for (const incident of incidentsOf(withoutTwins(punishments, twins), lengthMs))
        judgeIncident(offender, incident, lengthMs, verdicts);
    if (offender.who === 'official' || isDisqualified(offender)) return offender;
    for (const reduction of offender.reductions) {
        const { endGameMs } = reduction;
        reduction.playerReturns = !offender.reductions.some(
            (other) => other.startGameMs < endGameMs && other.endGameMs > endGameMs
        );
    }
    return offender;
}

/** Counts, disqualifications and reductions, all derived from the log so that they follow every edit and merge. */
export const disciplineOf = oncePerLog((match): Discipline => {
    const verdicts = new Map<string, Verdict>();
    const lengthMs = match.game.presetSnapshot.suspensionSec * SECOND;
    const offenders = groupsOf(entriesOf(match).filter(isPunishment), (entry) => `${entry.team} ${whoOf(entry)}`)
        .map((punishments) => judgeOffender(punishments, lengthMs, verdicts))
        .sort((a, b) => shirtRank(a.who) - shirtRank(b.who));
    const reductions = offenders
        .flatMap((offender) => offender.reductions)
        .sort((a, b) => a.endGameMs - b.endGameMs || byOrderOfEntry(a.entry, b.entry));
    return { verdicts, offenders, reductions };
});

const shirtRank = (who: Who) => (who === 'official' ? Number.MAX_SAFE_INTEGER : who);

export const offenderOf = (match: Match, team: Team, who: Who) =>
    disciplineOf(match).offenders.find((offender) => offender.team === team && offender.who === who);

export const thirdSuspensionsOf = (match: Match) =>
    disciplineOf(match).offenders.flatMap(({ disqualifications }) => disqualifications.filter(({ type }) => type === 'suspension'));

/** The third suspension whose banner is up, however it came about: a tap, an edit or a merge. */
export const unacknowledgedThird = (match: Match) =>
    thirdSuspensionsOf(match).find((entry) => !match.acknowledged.includes(keyOf(entry)));
