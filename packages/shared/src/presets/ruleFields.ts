import { formatClock } from '../game/time';
import { readMinutes, readWholeNumber } from '../input/numbers';
import type { Typed } from '../input/typed';
import { RULE_RANGES, type RuleField, type Rules } from './rulePreset';

/** The rules as text in a form. The length of a period is typed in minutes. */
export type TypedRules = Record<RuleField, string>;

const minutesText = (seconds: number) => (seconds % 60 === 0 ? String(seconds / 60) : formatClock(seconds * 1000));

export const typedRulesOf = (rules: Rules): TypedRules => ({
    periods: String(rules.periods),
    halfLengthSec: minutesText(rules.halfLengthSec),
    suspensionSec: String(rules.suspensionSec),
    playersOnCourt: String(rules.playersOnCourt),
    timeoutsPerTeam: String(rules.timeoutsPerTeam),
    timeoutSec: String(rules.timeoutSec),
});

function readPeriodLength(typed: string): Typed<number> {
    const [min, max] = RULE_RANGES.halfLengthSec;
    const range = `${min / 60}–${max / 60} minutes`;
    const seconds = readMinutes(typed);
    if (seconds.error !== undefined) return { error: `${seconds.error} (${range})` };
    return seconds.value >= min && seconds.value <= max ? seconds : { error: `Enter ${range}` };
}

function readCount(typed: TypedRules, field: RuleField, unit: string): Typed<number> {
    const [min, max] = RULE_RANGES[field];
    const value = readWholeNumber(typed[field]);
    if (value === undefined) return { error: `Enter a whole number, ${min}–${max} ${unit}` };
    return value >= min && value <= max ? { value } : { error: `Enter ${min}–${max} ${unit}` };
}

export const readRuleFields = (typed: TypedRules): Record<RuleField, Typed<number>> => ({
    periods: readCount(typed, 'periods', 'periods'),
    halfLengthSec: readPeriodLength(typed.halfLengthSec),
    suspensionSec: readCount(typed, 'suspensionSec', 'seconds'),
    playersOnCourt: readCount(typed, 'playersOnCourt', 'players'),
    timeoutsPerTeam: readCount(typed, 'timeoutsPerTeam', 'time-outs'),
    timeoutSec: readCount(typed, 'timeoutSec', 'seconds'),
});

export const playingTimeText = (rules: Rules) => `${rules.periods} × ${minutesText(rules.halfLengthSec)}`;

export function rulesText(rules: Rules): string {
    const { timeoutsPerTeam, timeoutSec } = rules;
    return [
        `${playingTimeText(rules)} min`,
        `${rules.playersOnCourt} a side`,
        `${formatClock(rules.suspensionSec * 1000)} suspensions`,
        timeoutsPerTeam === 0 ? 'no time-outs' : `${timeoutsPerTeam} × ${timeoutSec} s time-outs`,
    ].join(' · ');
}
