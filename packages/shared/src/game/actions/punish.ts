import { currentSecondMs } from '../clock';
import { byOrderOfEntry, entriesOf, keyOf, latestEvent, orderOf, shirtOf, whoOf } from '../log';
import { padSecondMs, type PadMark } from '../padMark';
import { disciplineOf, isDisqualified, offenderOf, type Reduction } from '../punishments';
import { HIGHEST_SHIRT, type Entry, type Match, type Team, type Who } from '../records';
import { onlyIf, type Action, type Refusal, type Turn } from './action';
import { refusalIfLogFull, withEvent } from './changes';

export interface Offence {
    team: Team;
    who: Who;
    /** Absent when the punishment takes the current second. */
    mark?: PadMark;
}

export type PunishmentType = 'suspension' | 'disqualification';

export const refusalOfShirt = (who: Who): Refusal | undefined =>
    who === 'official' || (Number.isInteger(who) && who >= 1 && who <= HIGHEST_SHIRT) ? undefined : { code: 'noSuchShirt' };

const entriesInSameSecond = (match: Match, { team, who, mark }: Offence, now: number) =>
    entriesOf(match).filter(
        (entry) => entry.team === team && whoOf(entry) === who && entry.gameTimeMs === padSecondMs(match.game, mark, now)
    );

/** The reduction that a new punishment joins because it falls in the same second, before the restart (16:9). */
export function reductionJoinedBy(match: Match, offence: Offence, now: number): Reduction | undefined {
    if (offence.who === 'official') return undefined;
    const { verdicts } = disciplineOf(match);
    // An entry that a correction moved here with its remainder kept has been partly served: play restarted since.
    return entriesInSameSecond(match, offence, now)
        .filter(({ startOffsetMs }) => !startOffsetMs)
        .map((entry) => verdicts.get(keyOf(entry))?.reduction)
        .filter((reduction) => reduction !== undefined)
        .pop();
}

/** An official's suspension in the same second, which a red card replaces if it is for the same person (16:6). */
export const suspensionOfSameBench = (match: Match, offence: Offence, now: number): Entry | undefined =>
    offence.who === 'official'
        ? entriesInSameSecond(match, offence, now)
              .filter(({ type }) => type === 'suspension')
              .pop()
        : undefined;

/** A bench may be suspended only once (16:3). The app says so, and leaves the decision to the referee. */
export const benchAlreadySuspended = (match: Match, { team, who }: Offence) =>
    who === 'official' && (offenderOf(match, team, who)?.suspensions.length ?? 0) > 0;

/** The player's latest reduction, while it runs. */
export function reductionBeingServed(match: Match, { team, who }: Offence, now: number): Reduction | undefined {
    if (who === 'official') return undefined;
    const running = offenderOf(match, team, who)?.reductions.filter(
        ({ endGameMs }) => endGameMs > currentSecondMs(match.game, now)
    );
    return running?.sort((a, b) => byOrderOfEntry(a.entry, b.entry)).pop();
}

function withPunishment(match: Match, turn: Turn, type: PunishmentType, { team, who, mark }: Offence, joins?: Reduction) {
    return withEvent(match, turn, {
        type,
        team,
        shirt: shirtOf(who),
        gameTimeMs: padSecondMs(match.game, mark, turn.now),
        extendsId: joins && (joins.entry.extendsId ?? joins.key),
    });
}

/** A suspension or a direct red card. It leaves the clock as it is. */
export const punish = (type: PunishmentType, offence: Offence): Action => ({
    undoAs: 'added',
    refusal(match) {
        if (isDisqualified(offenderOf(match, offence.team, offence.who))) return { code: 'alreadyDisqualified' };
        return refusalOfShirt(offence.who) ?? refusalIfLogFull(match);
    },
    apply: (match, turn) => withPunishment(match, turn, type, offence, reductionJoinedBy(match, offence, turn.now)),
});

function restartedSince(match: Match, entry: Entry): boolean {
    const start = latestEvent(match, ({ type, correction }) => (type === 'clockStart' || type === 'periodStart') && !correction);
    return start !== undefined && orderOf(start) > orderOf(entry);
}

/** "Make it 4 min": doubles a reduction from its start, for a further offence before the restart (16:9). */
export const extendReduction = (offence: Offence): Action => ({
    undoAs: 'added',
    refusal(match, now) {
        const reduction = reductionBeingServed(match, offence, now);
        const offered = reduction !== undefined && !reduction.doubled && !restartedSince(match, reduction.entry);
        return onlyIf(offered, 'nothingToExtend') ?? refusalIfLogFull(match);
    },
    apply: (match, turn) => withPunishment(match, turn, 'suspension', offence, reductionBeingServed(match, offence, turn.now)),
});
