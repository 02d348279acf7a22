import { z } from 'zod/v3';
import { absentOr, epochMsSchema, idSchema } from '../input/schemas';
import { nameSchema, PLACE_LENGTH, textUpTo } from '../input/text';
import { rulePresetSchema } from '../presets/rulePreset';

export const TEAMS = ['home', 'away'] as const;
export const ENTRY_TYPES = ['goal', 'suspension', 'disqualification', 'timeout'] as const;
export const CHANGEABLE_FIELDS = [
    'type',
    'team',
    'shirt',
    'period',
    'gameTimeMs',
    'startOffsetMs',
    'beforeThrowOff',
    'countedAnyway',
] as const;
export const HIGHEST_SHIRT = 99;
export const MAX_EXTRA_TIMES = 2;

const teamSchema = z.enum(TEAMS);
const deviceSchema = z.enum(['phone', 'watch']);
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const isoDateSchema = z.string().datetime({ offset: true });
const countSchema = z.number().int().min(0);
const periodSchema = z.number().int().min(1).max(8);

/** The fields that only a clock action changes. They are read, and merged, as one. */
export const clockSchema = z.object({
    status: z.enum(['draft', 'running', 'paused', 'halftime', 'finished']),
    /** In a break, the period that has ended. */
    period: periodSchema,
    clockElapsedMs: countSchema,
    clockRunningSince: absentOr(epochMsSchema),
    /** When the present stoppage or break began. */
    clockStoppedAt: epochMsSchema.optional(),
    /** The stamp of the latest clock action. */
    clockUpdatedAt: epochMsSchema.default(0),
    /** How often playing time was set instead of played: corrections and changes of period. */
    clockJumps: countSchema.default(0),
    extraTimes: countSchema.max(MAX_EXTRA_TIMES).default(0),
    /** The team time-outs called in this stoppage. The countdown is that of the latest that stands. */
    timeouts: z.array(z.object({ key: idSchema, since: epochMsSchema })).optional(),
    /** The playing time that the latest Stop interrupted, while that Stop can still be taken back. */
    interruptedAtMs: countSchema.optional(),
    /** The status that reopening a finished game returns to. */
    finishedFrom: z.enum(['draft', 'paused', 'halftime']).optional(),
});

export const gameSchema = clockSchema.extend({
    id: idSchema,
    createdAt: isoDateSchema,
    startsAt: isoDateSchema.optional(),
    homeName: nameSchema,
    awayName: nameSchema,
    homeColor: colorSchema,
    awayColor: colorSchema,
    presetSnapshot: rulePresetSchema,
    venue: absentOr(textUpTo(PLACE_LENGTH)),
    competition: absentOr(textUpTo(PLACE_LENGTH)),
    /** The display counts each period from 0:00. Stored times stay continuous. */
    periodsFromZero: z.boolean().optional(),
    /** The stamp of that choice, so that a later tap on a device that has not heard of it does not undo it. */
    displayChosenAt: epochMsSchema.optional(),
    homeGoals: countSchema,
    awayGoals: countSchema,
    countsTowardFree: z.boolean(),
    deviceOrigin: deviceSchema,
    updatedAt: epochMsSchema,
});

export const gameEventSchema = z
    .object({
        id: idSchema,
        gameId: idSchema,
        type: z.enum([...ENTRY_TYPES, 'periodStart', 'periodEnd', 'clockStart', 'clockStop']),
        team: absentOr(teamSchema),
        /** A punishment without a shirt is a team official's. */
        shirt: absentOr(z.number().int().min(1).max(HIGHEST_SHIRT)),
        period: periodSchema,
        gameTimeMs: countSchema,
        createdAt: epochMsSchema,
        updatedAt: epochMsSchema,
        deviceOrigin: deviceSchema,
        deleted: z.boolean(),
        /** Place in the order of entry, where `createdAt` does not give it. */
        order: epochMsSchema.optional(),
        /** The id that a restored entry first had. Links and undo steps go by it. */
        firstId: idSchema.optional(),
        /** The punishment whose reduction this one doubles (16:9). */
        extendsId: idSchema.optional(),
        /** Moves the reduction against the entry, when a correction kept its remainder. */
        startOffsetMs: z.number().int().optional(),
        beforeThrowOff: z.boolean().optional(),
        /** A clock event that records a correction, not a tap on Start or Stop. */
        correction: z.boolean().optional(),
        /** The place, in the order of entry, of the latest event that had arrived from the other device. */
        sawUpTo: epochMsSchema.optional(),
        /** A merge moved the entry to `toMs`, which is what the winning clock showed at `wallTime`. */
        retimed: z.object({ wallTime: epochMsSchema, toMs: countSchema }).optional(),
        /** The referee has said that this is no twin of a suspension from the other device. */
        countedAnyway: z.boolean().optional(),
    })
    .refine((event) => event.team !== undefined || !isEntryType(event.type), { path: ['team'], message: 'Required' });

export const undoStepSchema = z.object({
    kind: z.enum(['added', 'deleted', 'edited', 'corrected']),
    /** Each entry that the step touched, as it was before. An added entry has no `before`. */
    changes: z.array(
        z.object({
            key: idSchema,
            before: gameEventSchema.optional(),
            /** What the step changed of an entry that it left standing. Undo puts back nothing else. */
            fields: z.array(z.enum(CHANGEABLE_FIELDS)).optional(),
        })
    ),
    clockShift: z.object({ period: periodSchema, byMs: z.number().int() }).optional(),
});

export const matchSchema = z.object({
    game: gameSchema,
    events: z.array(gameEventSchema),
    undoSteps: z.array(undoStepSchema),
    /** Third suspensions whose banner this device has dismissed. */
    acknowledged: z.array(idSchema),
});

export type Team = z.infer<typeof teamSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type Clock = z.infer<typeof clockSchema>;
export type Game = z.infer<typeof gameSchema>;
export type GameEvent = z.infer<typeof gameEventSchema>;
export type UndoStep = z.infer<typeof undoStepSchema>;
/** A game with its log. `undoSteps` and `acknowledged` belong to one device and never travel. */
export type Match = z.infer<typeof matchSchema>;

export type EntryType = (typeof ENTRY_TYPES)[number];
/** An event that the referee entered, as opposed to one that the clock logged. */
export type Entry = GameEvent & { type: EntryType; team: Team };
export type Who = number | 'official';

export function isEntryType(type: string): type is EntryType {
    return (ENTRY_TYPES as readonly string[]).includes(type);
}
