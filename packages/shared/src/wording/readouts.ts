import { correctedTimeMs, previewCorrection, type Correction } from '../game/actions/correctClock';
import { currentSecondMs, stoodForMs } from '../game/clock';
import { breakLengthMs, displayedMs } from '../game/periods';
import type { Reduction } from '../game/punishments';
import type { Game, Match } from '../game/records';
import { remainderMs } from '../game/reductions';
import { formatClock, formatCountdown, SECOND } from '../game/time';
import { currentTimeout } from '../game/timeouts';
import { briefPersonLabel } from './labels';

/** A playing time as the display shows it. */
export const shownTimeText = (game: Game, gameTimeMs: number) => formatClock(displayedMs(game, gameTimeMs));

export const clockText = ({ game }: Match, now: number) => shownTimeText(game, currentSecondMs(game, now));

export const remainderText = ({ game }: Match, reduction: Reduction, now: number) =>
    formatClock(remainderMs(reduction, currentSecondMs(game, now)));

export const returnText = (game: Game, { playerReturns, endGameMs }: Reduction) =>
    `${playerReturns ? 'back' : 'fills up'} ${shownTimeText(game, endGameMs)}`;

export const stoodForText = ({ game }: Match, now: number) => formatClock(stoodForMs(game, now));

export const timeoutLeftText = (match: Match, now: number) => formatCountdown((currentTimeout(match)?.endsAt ?? now) - now);

/** Counts down, then shows the overrun. */
export function breakText({ game }: Match, now: number): string {
    const leftMs = breakLengthMs(game) - stoodForMs(game, now);
    return leftMs > -SECOND ? formatCountdown(leftMs) : `+${formatClock(-leftMs)} over`;
}

export function correctionPreviewText(match: Match, correction: Correction, now: number): string {
    const { game } = match;
    const remainders = previewCorrection(match, correction, now)
        .filter(({ beforeMs, afterMs }) => beforeMs > 0 || afterMs > 0)
        .map(
            ({ reduction, beforeMs, afterMs }) =>
                `${briefPersonLabel(game, reduction)}: ${formatClock(beforeMs)} → ${formatClock(afterMs)}`
        );
    return [`Clock: ${clockText(match, now)} → ${shownTimeText(game, correctedTimeMs(game, correction, now))}`, ...remainders].join(
        '\n'
    );
}
