import { benchAlreadySuspended, punish, reductionBeingServed, reductionJoinedBy, type Offence } from '../game/actions/punish';
import { padSecondMs, type PadMark } from '../game/padMark';
import { DISQUALIFYING_COUNT, offenderOf } from '../game/punishments';
import { HIGHEST_SHIRT, type Match, type Team, type Who } from '../game/records';
import { standingText } from './entries';
import { suspensionLabel } from './labels';
import { shownTimeText } from './readouts';
import { refusalText } from './refusals';

export const padSecondText = ({ game }: Match, mark: PadMark, now: number) => shownTimeText(game, padSecondMs(game, mark, now));

/** What the pad says about the shirt that is typed so far. */
export function padMessage(match: Match, team: Team, who: Who | undefined): { text: string; warns: boolean } {
    if (who === undefined) return { text: `Shirt number, 1–${HIGHEST_SHIRT}`, warns: false };
    const refusal = punish('suspension', { team, who }).refusal(match, match.game.updatedAt);
    if (refusal) return { text: refusalText(refusal), warns: true };
    if (benchAlreadySuspended(match, { team, who }))
        return { text: 'Bench suspended before: this should be a red card', warns: true };
    const offender = offenderOf(match, team, who);
    return { text: standingText(offender), warns: offender?.suspensions.length === DISQUALIFYING_COUNT - 1 };
}

/** The suspension key says what it will do to a player who is already out. */
export function suspendKeyText(match: Match, offence: Offence | undefined, now: number): { label: string; detail?: string } {
    const { game } = match;
    if (offence && reductionJoinedBy(match, offence, now))
        return { label: 'Suspend', detail: `${suspensionLabel(game, 2)} in all` };
    if (offence && reductionBeingServed(match, offence, now))
        return { label: `New ${suspensionLabel(game)}`, detail: '(after the restart)' };
    return { label: 'Suspend', detail: suspensionLabel(game) };
}
