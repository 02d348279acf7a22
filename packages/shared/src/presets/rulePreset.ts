import { z } from 'zod/v3';
import { idSchema } from '../input/schemas';
import { nameSchema } from '../input/text';

export const RULE_RANGES = {
    periods: [1, 4],
    halfLengthSec: [60, 3600],
    suspensionSec: [30, 300],
    playersOnCourt: [3, 7],
    timeoutsPerTeam: [0, 5],
    timeoutSec: [15, 120],
} as const;

export type RuleField = keyof typeof RULE_RANGES;
export type Rules = Record<RuleField, number>;

const ranged = (field: RuleField) => z.number().int().min(RULE_RANGES[field][0]).max(RULE_RANGES[field][1]);

export const rulePresetSchema = z.object({
    id: idSchema,
    name: nameSchema,
    halfLengthSec: ranged('halfLengthSec'),
    periods: ranged('periods'),
    suspensionSec: ranged('suspensionSec'),
    playersOnCourt: ranged('playersOnCourt'),
    timeoutsPerTeam: ranged('timeoutsPerTeam'),
    timeoutSec: ranged('timeoutSec'),
    builtIn: z.boolean(),
});

export type RulePreset = z.infer<typeof rulePresetSchema>;
