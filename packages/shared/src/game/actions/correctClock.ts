import { currentSecondMs, isPeriodOpen, phaseOf, playingTimeMs } from '../clock';
import { displayedMs, periodEndMs, periodStartMs } from '../periods';
import { disciplineOf, type Reduction } from '../punishments';
import type { Game, Match } from '../records';
import { remainderMs } from '../reductions';
import { clamp, floorToSecond } from '../time';
import { timelineOf } from '../timeline';
import type { Action, Turn } from './action';
import { oneMoreJump, runningFrom, standingAt, withAnchor, withChanges } from './changes';

/** A typed time, or a nudge that keeps a running clock's beat. */
export type Correction = ({ toMs: number } | { byMs: number }) & { keepRemainders?: boolean };

const withinPeriod = (game: Game, gameTimeMs: number) => clamp(gameTimeMs, periodStartMs(game), periodEndMs(game));

export const correctedTimeMs = (game: Game, correction: Correction, now: number) =>
    withinPeriod(game, 'toMs' in correction ? correction.toMs : playingTimeMs(game, now) + correction.byMs);

/** Moves playing time without starting or stopping the clock. A period that had run out stays stopped. */
export function withPlayingTime(match: Match, turn: Turn, gameTimeMs: number): Match {
    const { game } = match;
    const clockElapsedMs = withinPeriod(game, gameTimeMs);
    const phase = phaseOf(game, turn.now);
    const anchor =
        phase === 'running'
            ? runningFrom(clockElapsedMs, turn.now)
            : game.status === 'running'
              ? standingAt(clockElapsedMs, 'paused', turn.now)
              : { clockElapsedMs, interruptedAtMs: undefined };
    const type = phase === 'running' ? 'clockStart' : 'clockStop';
    return withAnchor(match, turn, { ...anchor, ...oneMoreJump(match) }, { type, correction: true });
}

/** The reductions that run before or after the jump; a clock set back brings ended ones back. */
const affectedBy = (match: Match, fromMs: number, toMs: number) =>
    disciplineOf(match).reductions.filter(({ endGameMs }) => endGameMs > Math.min(fromMs, toMs));

export function previewCorrection(match: Match, correction: Correction, now: number) {
    const fromMs = currentSecondMs(match.game, now);
    const toMs = floorToSecond(correctedTimeMs(match.game, correction, now));
    const preview = (reduction: Reduction) => {
        const beforeMs = remainderMs(reduction, fromMs);
        return { reduction, beforeMs, afterMs: correction.keepRemainders ? beforeMs : remainderMs(reduction, toMs) };
    };
    return affectedBy(match, fromMs, toMs).map(preview);
}

export const correctClock = (correction: Correction): Action => ({
    undoAs: 'corrected',
    refusal({ game }) {
        if (!isPeriodOpen(game)) return { code: 'notNow' };
        if ('byMs' in correction || correction.toMs === withinPeriod(game, correction.toMs)) return undefined;
        return {
            code: 'timeOutOfRange',
            fromMs: displayedMs(game, periodStartMs(game)),
            toMs: displayedMs(game, periodEndMs(game)),
        };
    },
    apply(match, turn) {
        const fromMs = currentSecondMs(match.game, turn.now);
        const corrected = withPlayingTime(match, turn, correctedTimeMs(match.game, correction, turn.now));
        const toMs = currentSecondMs(corrected.game, turn.now);
        if (!correction.keepRemainders || toMs === fromMs) return corrected;
        const kept = new Set<Reduction | undefined>(affectedBy(match, fromMs, toMs));
        const offsets = timelineOf(match)
            .filter(({ verdict }) => kept.has(verdict?.reduction))
            .map(({ entry }) => [entry.id, { startOffsetMs: (entry.startOffsetMs ?? 0) + toMs - fromMs || undefined }] as const);
        return withChanges(corrected, turn, new Map(offsets));
    },
});
