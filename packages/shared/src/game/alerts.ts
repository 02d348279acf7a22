import { reopenableUntil } from './actions/finishGame';
import { STOP_MISTAKE_WINDOW_MS } from './actions/resumeAfterMistake';
import { currentSecondMs, phaseOf } from './clock';
import { periodEndMs } from './periods';
import { disciplineOf, type Reduction } from './punishments';
import type { Match } from './records';
import { runningReductions } from './reductions';
import { SECOND } from './time';
import { currentTimeout } from './timeouts';

const TIMEOUT_WARNING_MS = 10 * SECOND;
const TIMEOUT_ZERO_SHOWN_MS = 5 * SECOND;
const REMINDER_EVERY_MS = 30 * SECOND;
/** What fell due longer ago than this did so while the app slept, and is not replayed. */
const FRESH_MS = 2 * SECOND;

export type Alert =
    | { kind: 'periodOver' | 'timeoutEnding' | 'timeoutOver' | 'stillStopped' }
    | { kind: 'reductionsEnded'; reductions: Reduction[] };

export interface Moment {
    match: Match;
    now: number;
}

/** The time-out whose countdown is on screen. It rests on 0:00 for a moment before the plain stoppage takes over. */
export function shownTimeout(match: Match, now: number) {
    const timeout = currentTimeout(match);
    return timeout && phaseOf(match.game, now) === 'stopped' && now < timeout.endsAt + TIMEOUT_ZERO_SHOWN_MS ? timeout : undefined;
}

function stoppageAlerts(match: Match, after: number): { at: number; alert: Alert }[] {
    const timeout = currentTimeout(match);
    const quietUntil = timeout?.endsAt ?? match.game.clockStoppedAt ?? after;
    const remindersGiven = Math.max(0, Math.floor((after - quietUntil) / REMINDER_EVERY_MS));
    const reminder = { at: quietUntil + (remindersGiven + 1) * REMINDER_EVERY_MS, alert: { kind: 'stillStopped' } } as const;
    if (!timeout) return [reminder];
    return [
        { at: timeout.endsAt - TIMEOUT_WARNING_MS, alert: { kind: 'timeoutEnding' } },
        { at: timeout.endsAt, alert: { kind: 'timeoutOver' } },
        reminder,
    ];
}

/** What the referee must hear or feel for the step from one moment to the next. */
export function alertsBetween(before: Moment, after: Moment): Alert[] {
    const since = Math.max(before.now, after.now - FRESH_MS);
    const phase = phaseOf(after.match.game, after.now);
    const alerts: Alert[] = [];
    if (phase === 'finished') return alerts;

    const wasRunning = new Set(runningReductions(before.match, since).map(({ key }) => key));
    const second = currentSecondMs(after.match.game, after.now);
    const reductions = disciplineOf(after.match).reductions.filter(
        ({ key, endGameMs }) => wasRunning.has(key) && endGameMs <= second
    );
    if (reductions.length > 0) alerts.push({ kind: 'reductionsEnded', reductions });

    // The clock also runs out when "Stopped by mistake" catches up past the end.
    const ranOut = phase === 'signalled' && after.match.game.status === 'running';
    if (ranOut && phaseOf(before.match.game, since) !== 'signalled') alerts.push({ kind: 'periodOver' });
    if (phase === 'stopped') {
        const due = stoppageAlerts(after.match, since).filter(({ at }) => at > since && at <= after.now);
        alerts.push(...due.map(({ alert }) => alert));
    }
    return alerts;
}

/** The next wall time at which more than digits change by time alone. Until then nothing needs working out again. */
export function nextMilestoneAt(match: Match, now: number): number {
    const { game } = match;
    const phase = phaseOf(game, now);
    if (phase === 'running') {
        const nextMs = Math.min(periodEndMs(game), runningReductions(match, now)[0]?.endGameMs ?? Infinity);
        return (game.clockRunningSince ?? now) + nextMs - game.clockElapsedMs;
    }
    if (phase === 'finished') return now < reopenableUntil(game) ? reopenableUntil(game) : Infinity;
    if (phase !== 'stopped') return Infinity;
    const milestones = [
        ...stoppageAlerts(match, now).map(({ at }) => at),
        (currentTimeout(match)?.endsAt ?? 0) + TIMEOUT_ZERO_SHOWN_MS,
        (game.clockStoppedAt ?? 0) + STOP_MISTAKE_WINDOW_MS,
    ];
    return Math.min(...milestones.filter((at) => at > now));
}

/** A wall time at which the displayed second changed; it changes again every 1,000 ms. Absent when no digit moves. */
export function tickOrigin(match: Match, now: number): number | undefined {
    const { game } = match;
    const phase = phaseOf(game, now);
    if (phase === 'running') return (game.clockRunningSince ?? now) - game.clockElapsedMs;
    if (phase === 'stopped' || phase === 'break') return shownTimeout(match, now)?.endsAt ?? game.clockStoppedAt;
    return undefined;
}
