import { nextUndoStep } from '../game/actions/undo';
import { findEntry, isEntry, isPunishment, whoOf } from '../game/log';
import { DISQUALIFYING_COUNT, isDisqualified, type Offender, type Reduction } from '../game/punishments';
import type { Entry, EntryType, Game, Match, Team } from '../game/records';
import { formatClock } from '../game/time';
import type { TimelineRow } from '../game/timeline';
import { countOf, ordinal, briefPersonLabel, SIDE_LABELS, suspensionLabel, whoLabel } from './labels';

const ENTRY_NOUNS: Record<EntryType, string> = {
    goal: 'goal',
    suspension: 'suspension',
    disqualification: 'red card',
    timeout: 'time-out',
};

/** One line of the timeline, without its time and team. */
export function entryText(game: Game, { entry, verdict }: TimelineRow): string {
    if (!verdict) return entry.type === 'goal' ? 'Goal' : 'Team time-out';
    const who = whoLabel(whoOf(entry));
    if (verdict.twin) return `${who} suspension: also entered on the watch, counted once`;
    if (!verdict.counted) return `${who} ${ENTRY_NOUNS[entry.type]}: not counted, already disqualified`;
    const { suspensionNumber, disqualifies, doubles } = verdict;
    const suspension = suspensionNumber ? `${ordinal(suspensionNumber)} suspension` : 'further offence';
    const what = entry.type === 'disqualification' ? 'red card' : entry.shirt === undefined ? 'suspension' : suspension;
    return `${who} ${what}${disqualifies ? ' — disqualification' : ''}${doubles ? `, ${suspensionLabel(game, 2)} in all` : ''}`;
}

export const timesOf = (entries: Entry[]) => entries.map(({ gameTimeMs }) => formatClock(gameTimeMs)).join(', ');

/** A player's whole record, for the summary and the report. */
export function offenderText({ suspensions, disqualifications }: Offender): string {
    const how = disqualifications[0]?.type === 'suspension' ? 'third suspension' : 'red card';
    return [
        suspensions.length > 0 && `${countOf(suspensions.length, 'suspension')} (${timesOf(suspensions)})`,
        disqualifications.length > 0 && `disqualified (${how}, ${timesOf(disqualifications)})`,
    ]
        .filter(Boolean)
        .join('; ');
}

/** What the pad says of a player before he is punished. */
export function standingText(offender: Offender | undefined): string {
    const count = offender?.suspensions.length ?? 0;
    if (isDisqualified(offender)) return count === 0 ? 'Red card' : `${countOf(count, 'suspension')}, out of the game`;
    if (count === 0) return 'No suspension so far';
    const warning = count === DISQUALIFYING_COUNT - 1 && offender?.who !== 'official' ? ': the next disqualifies' : '';
    return countOf(count, 'suspension') + warning;
}

export const reductionsEndedText = (game: Game, reductions: Reduction[]) =>
    reductions
        .map((ended) => `${briefPersonLabel(game, ended)}${ended.playerReturns ? ' may return' : ': team fills up'}`)
        .join(' · ');

/** Names what Undo would take back, and whose it is. */
export function undoOffer(match: Match): { label: string; team?: Team } | undefined {
    const step = nextUndoStep(match);
    const change = step?.changes[0];
    if (step?.kind === 'corrected') return { label: 'Undo clock correction' };
    const entry = change && (findEntry(match, change.key) ?? change.before);
    if (!step || !entry || !isEntry(entry)) return undefined;
    const what = ENTRY_NOUNS[entry.type] + { added: '', deleted: ' removal', edited: ' edit' }[step.kind];
    const who = isPunishment(entry) ? ` ${whoLabel(whoOf(entry))}` : '';
    return { label: `Undo ${what}, ${SIDE_LABELS[entry.team]}${who}`, team: entry.team };
}
