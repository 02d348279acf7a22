import { z } from 'zod/v3';
import { absentOr, epochMsSchema, idSchema } from '../input/schemas';
import { NAME_LENGTH, textUpTo } from '../input/text';
import { SENIOR_PRESET } from '../presets/builtInPresets';
import { rulePresetSchema } from '../presets/rulePreset';

export const MAX_CUSTOM_PRESETS = 50;
export const MAX_SIGNATURE_LENGTH = 400_000;

const signatureSchema = z
    .string()
    .max(MAX_SIGNATURE_LENGTH)
    .regex(/^[A-Za-z0-9+/]+=*$/);

/** What is the referee's own, and the same on all their devices. */
export const preferencesSchema = z.object({
    refereeName: textUpTo(NAME_LENGTH).default(''),
    /** Base64, without a `data:` prefix. */
    signaturePng: absentOr(signatureSchema),
    defaultPresetId: idSchema.default(SENIOR_PRESET.id),
    /** "+2 min" also stops the clock (2:8). */
    stopClockForPunishments: z.boolean().default(false),
});

export const PREFERENCES = preferencesSchema.keyof().options;

/** The part of the settings that cloud sync carries. */
export const sharedSettingsSchema = preferencesSchema.extend({
    /** When each preference was last changed. One that was never touched has no stamp, and so loses to any that was. */
    changedAt: z.record(preferencesSchema.keyof(), epochMsSchema).default({}),
    /** A merge may leave more than a referee can make on one device. */
    customPresets: z.array(rulePresetSchema).default([]),
    /** When each custom preset was last changed. A stamp without a preset is a deletion. */
    presetChangedAt: z.record(idSchema, epochMsSchema).default({}),
    updatedAt: epochMsSchema.default(0),
});

export const settingsSchema = sharedSettingsSchema.extend({
    appearance: z.enum(['system', 'light', 'dark']).default('system'),
    syncEnabled: z.boolean().default(false),
    isPaid: z.boolean().default(false),
    purchaseReceiptId: z.string().optional(),
    /** Counted on each device, and not from the stored games: deleting one that was played gives nothing back. */
    freeGamesUsed: z.number().int().min(0).default(0),
    /** The games that this device counted, as opposed to those that came from another. */
    freeGameIds: z.array(idSchema).default([]),
});

export type SharedSettings = z.infer<typeof sharedSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const customPresetOf = ({ customPresets }: SharedSettings, id: string) => customPresets.find((preset) => preset.id === id);

/** Applies a change, and stamps the preferences and presets in it later than any that this device has seen. */
export function withSettingsChanged(before: Settings, change: Partial<Settings>, now: number): Settings {
    const after = { ...before, ...change };
    const fields = PREFERENCES.filter((field) => after[field] !== before[field]);
    const presetIds = [...before.customPresets, ...after.customPresets]
        .map(({ id }) => id)
        .filter((id) => customPresetOf(after, id) !== customPresetOf(before, id));
    if (fields.length + presetIds.length === 0) return after;
    const updatedAt = Math.max(now, before.updatedAt + 1);
    const stamped = (keys: string[]) => Object.fromEntries(keys.map((key) => [key, updatedAt]));
    return {
        ...after,
        changedAt: { ...before.changedAt, ...stamped(fields) },
        presetChangedAt: { ...before.presetChangedAt, ...stamped(presetIds) },
        updatedAt,
    };
}
