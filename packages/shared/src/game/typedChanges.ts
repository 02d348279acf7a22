import { readClock, readWholeNumber } from '../input/numbers';
import { submit, type Submitted, type Typed } from '../input/typed';
import { refusalText } from '../wording/refusals';
import type { Correction } from './actions/correctClock';
import type { EntryEdit } from './actions/editLog';
import { refusalOfShirt } from './actions/punish';
import { isPunishment } from './log';
import { fromDisplayedMs } from './periods';
import type { Entry, Game, Team, Who } from './records';
import { formatClock } from './time';

/** The correction sheet: a time as the display shows it, or none, and the sum of the ± keys tapped since. */
export function readCorrection(game: Game, typed: string, nudgeMs: number): Typed<Correction> {
    if (typed.trim() === '') return { value: { byMs: nudgeMs } };
    const shown = readClock(typed);
    return shown.error === undefined ? { value: { toMs: fromDisplayedMs(game, shown.value) + nudgeMs } } : shown;
}

export interface TypedEdit {
    team: Team;
    time: string;
    shirt: string;
    official: boolean;
    redCard: boolean;
}

export const typedEditOf = (entry: Entry): TypedEdit => ({
    team: entry.team,
    time: formatClock(entry.gameTimeMs),
    shirt: String(entry.shirt ?? ''),
    official: entry.shirt === undefined,
    redCard: entry.type === 'disqualification',
});

function readWho({ official, shirt }: TypedEdit): Typed<Who> {
    const value = official ? 'official' : (readWholeNumber(shirt.replace('#', '')) ?? 0);
    const refusal = refusalOfShirt(value);
    return refusal ? { error: refusalText(refusal) } : { value };
}

export function readEntryEdit(entry: Entry, typed: TypedEdit): Submitted<EntryEdit, 'gameTimeMs' | 'who'> {
    const form = submit({ gameTimeMs: readClock(typed.time), who: readWho(typed) });
    if (form.errors) return form;
    const { gameTimeMs, who } = form.value;
    const punishment = { who, type: typed.redCard ? 'disqualification' : 'suspension' } as const;
    return { value: { team: typed.team, gameTimeMs, ...(isPunishment(entry) && punishment) } };
}
