import { entriesOf, keyOf, oncePerLog } from './log';
import { disciplineOf, type Verdict } from './punishments';
import type { Entry, Match } from './records';
import type { Score } from './score';

export interface TimelineRow {
    key: string;
    entry: Entry;
    /** The score after this entry. */
    score: Score;
    verdict?: Verdict;
}

/** The log in playing order, as the log sheet, the summary and the report show it. */
export const timelineOf = oncePerLog((match): TimelineRow[] => {
    const { verdicts } = disciplineOf(match);
    const score = { home: 0, away: 0 };
    return entriesOf(match).map((entry) => {
        if (entry.type === 'goal') score[entry.team]++;
        return { key: keyOf(entry), entry, score: { ...score }, verdict: verdicts.get(keyOf(entry)) };
    });
});

/** Players' and officials' together; a third suspension counts as both a suspension and a disqualification. */
export function punishmentTotals(match: Match) {
    const { offenders } = disciplineOf(match);
    return {
        suspensions: offenders.reduce((sum, offender) => sum + offender.suspensions.length, 0),
        disqualifications: offenders.reduce((sum, offender) => sum + offender.disqualifications.length, 0),
    };
}
