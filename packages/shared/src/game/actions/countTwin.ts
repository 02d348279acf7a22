import { findEntry } from '../log';
import { disciplineOf } from '../punishments';
import { onlyIf, type Action } from './action';
import { withChange } from './changes';

/** "Count it after all": what looked like one suspension entered twice was two. */
export const countTwin = (key: string): Action => ({
    undoAs: 'edited',
    refusal: (match) => onlyIf(disciplineOf(match).verdicts.get(key)?.twin === true),
    apply: (match, turn) => withChange(match, turn, findEntry(match, key), { countedAnyway: true }),
});
