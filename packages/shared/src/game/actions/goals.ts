import { entriesOf } from '../log';
import type { Match, Team } from '../records';
import { onlyIf, type Action } from './action';
import { refusalIfLogFull, withChange, withEvent } from './changes';

export const addGoal = (team: Team): Action => ({
    undoAs: 'added',
    refusal: refusalIfLogFull,
    apply: (match, turn) => withEvent(match, turn, { type: 'goal', team }),
});

const latestGoal = (match: Match, team: Team) =>
    entriesOf(match)
        .filter((entry) => entry.type === 'goal' && entry.team === team)
        .pop();

export const takeBackGoal = (team: Team): Action => ({
    undoAs: 'deleted',
    refusal: (match) => onlyIf(latestGoal(match, team) !== undefined, 'noSuchEntry'),
    apply: (match, turn) => withChange(match, turn, latestGoal(match, team), { deleted: true }),
});
