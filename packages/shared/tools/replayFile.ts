import { readFileSync } from 'node:fs';
import { z } from 'zod/v3';
import { HIGHEST_SHIRT, MAX_EXTRA_TIMES, RULE_RANGES, TEAMS } from '../src';

const count = z.number().int().min(0);
const score = z.tuple([count, count]);
const perTeam = z.object({ home: count, away: count });

const stepFacts = {
    t: count,
    period: count.min(1),
    team: z.enum(TEAMS),
    when: z.enum(['break', 'beforeGame']).optional(),
    refused: z.boolean().optional(),
};

const shirt = z.union([count.min(1).max(HIGHEST_SHIRT), z.literal('official')], {
    errorMap: () => ({ message: `Expected 1–${HIGHEST_SHIRT} or "official"` }),
});

const stepSchema = z.discriminatedUnion('do', [
    z.object({ ...stepFacts, do: z.enum(['goal', 'timeout']) }),
    z.object({ ...stepFacts, do: z.enum(['suspend', 'disqualify', 'extend']), shirt }),
]);

const replaySchema = z.object({
    halfLengthSec: count.min(RULE_RANGES.halfLengthSec[0]).max(RULE_RANGES.halfLengthSec[1]),
    extraHalves: count.max(2 * MAX_EXTRA_TIMES).default(0),
    steps: z.array(stepSchema),
    checks: z.array(perTeam.extend({ t: count })),
    // Strict, since a result under a misspelt name would pass unchecked.
    result: z
        .object({ final: score.optional(), halfTime: score.optional(), disqualified: z.array(z.string()), timeoutsLeft: perTeam })
        .strict(),
});

/** A game to play through the app, with the right answers. */
export type Replay = z.infer<typeof replaySchema>;
export type Step = Replay['steps'][number];
export type Check = Replay['checks'][number];

export function parseReplay(json: unknown): Replay {
    const parsed = replaySchema.safeParse(json);
    if (parsed.success) return parsed.data;
    const faults = parsed.error.issues.slice(0, 3).map(({ path, message }) => `${path.join('.') || 'the file'}: ${message}`);
    throw new Error(`Not a replay. ${faults.join('; ')}`);
}

export const readReplay = (path: string) => parseReplay(JSON.parse(new TextDecoder().decode(readFileSync(path))));
