import { keyOf } from '../log';
import { unacknowledgedThird } from '../punishments';
import { onlyIf, type Action } from './action';

/** Dismisses the banner that is up. */
export const acknowledgeThird: Action = {
    afterFinish: true,
    refusal: (match) => onlyIf(unacknowledgedThird(match) !== undefined),
    apply(match) {
        const third = unacknowledgedThird(match);
        return third ? { ...match, acknowledged: [...match.acknowledged, keyOf(third)] } : match;
    },
};
