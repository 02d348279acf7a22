import { isPeriodOpen, playingTimeMs, uncappedTimeMs } from '../clock';
import { findEntry, isEntry, keyOf } from '../log';
import { CHANGEABLE_FIELDS, type GameEvent, type Match, type UndoStep } from '../records';
import { onlyIf, type Action, type Turn } from './action';
import { withChange } from './changes';
import { withPlayingTime } from './correctClock';

export const UNDO_DEPTH = 200;

type Change = UndoStep['changes'][number];

function changeBetween(before: GameEvent | undefined, after: GameEvent): Change {
    const fields = before && !after.deleted ? CHANGEABLE_FIELDS.filter((field) => before[field] !== after[field]) : undefined;
    return { key: keyOf(after), before, fields };
}

/** Records what an action did to the entries, by comparing the log before and after it. Actions only append or replace. */
export function withUndoStep(before: Match, after: Match, kind: UndoStep['kind'], now: number): Match {
    const changes = after.events.flatMap((event, index) =>
        event !== before.events[index] && isEntry(event) ? [changeBetween(before.events[index], event)] : []
    );
    // The entry that was added comes first, since it names the step.
    if (kind === 'added') changes.reverse();
    const byMs = kind === 'corrected' ? playingTimeMs(after.game, now) - playingTimeMs(before.game, now) : 0;
    if (changes.length === 0 && byMs === 0) return after;
    const step = { kind, changes, clockShift: kind === 'corrected' ? { period: after.game.period, byMs } : undefined };
    return { ...after, undoSteps: [...after.undoSteps, step].slice(-UNDO_DEPTH) };
}

// A step lapses when its period is over, or when another device has already changed what it would take back.
function stillApplies(match: Match, { kind, changes, clockShift }: UndoStep): boolean {
    if (clockShift) return isPeriodOpen(match.game) && clockShift.period === match.game.period;
    const stands = changes[0] !== undefined && findEntry(match, changes[0].key) !== undefined;
    return kind === 'deleted' ? !stands : stands;
}

/** The step that Undo would take back. */
export function nextUndoStep(match: Match): UndoStep | undefined {
    for (let index = match.undoSteps.length - 1; index >= 0; index--) {
        const step = match.undoSteps[index];
        if (step && stillApplies(match, step)) return step;
    }
    return undefined;
}

function withChangeUndone(match: Match, turn: Turn, { key, before, fields }: Change): Match {
    const current = findEntry(match, key);
    if (!before) return withChange(match, turn, current, { deleted: true });
    if (fields) return withChange(match, turn, current, Object.fromEntries(fields.map((field) => [field, before[field]])));
    if (current) return match;
    // Deleted beats live in a merge, so what comes back needs a new id.
    return { ...match, events: [...match.events, { ...before, id: turn.newId(), firstId: key, updatedAt: turn.stamp }] };
}

/** Takes back one entry, edit, deletion or correction. It never starts or stops the clock. */
export const undo: Action = {
    refusal: (match) => onlyIf(nextUndoStep(match) !== undefined),
    apply(match, turn) {
        const step = nextUndoStep(match);
        if (!step) return match;
        let undone = { ...match, undoSteps: match.undoSteps.slice(0, match.undoSteps.lastIndexOf(step)) };
        for (const change of step.changes) undone = withChangeUndone(undone, turn, change);
        if (!step.clockShift) return undone;
        // Uncapped, since without a forward jump the period would have had that much longer to run.
        return withPlayingTime(undone, turn, uncappedTimeMs(match.game, turn.now) - step.clockShift.byMs);
    },
};
