import type { Device, Match, UndoStep } from '../records';

/** All that a rule may know of the world. */
export interface Context {
    now: number;
    device: Device;
    newId: () => string;
}

/** `stamp` is later than every change that this device has seen, whatever its own clock says. */
export interface Turn extends Context {
    stamp: number;
}

export type Refusal =
    | {
          code:
              | 'notNow'
              | 'gameFinished'
              | 'alreadyDisqualified'
              | 'noTimeoutLeft'
              | 'nothingToExtend'
              | 'noSuchEntry'
              | 'noSuchShirt';
      }
    | { code: 'logFull'; limit: number }
    | { code: 'timeOutOfRange'; fromMs: number; toMs: number };

/** One thing a referee does. Screens enable their controls from the same `refusal` that guards `apply`. */
export interface Action {
    refusal(match: Match, now: number): Refusal | undefined;
    apply(match: Match, turn: Turn): Match;
    /** Set when Undo can take the action back. */
    undoAs?: UndoStep['kind'];
    /** Set when the action also serves a finished game. */
    afterFinish?: boolean;
}

export const onlyIf = (allowed: boolean, code: 'notNow' | 'noSuchEntry' | 'nothingToExtend' = 'notNow'): Refusal | undefined =>
    allowed ? undefined : { code };
