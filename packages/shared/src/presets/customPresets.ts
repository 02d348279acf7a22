import { readName } from '../input/text';
import { submit, type Submitted, type Typed } from '../input/typed';
import { MAX_CUSTOM_PRESETS, type Settings } from '../settings/settings';
import { BUILT_IN_PRESETS, SENIOR_PRESET } from './builtInPresets';
import { readRuleFields, typedRulesOf, type TypedRules } from './ruleFields';
import type { RuleField, RulePreset } from './rulePreset';

type PresetSettings = Pick<Settings, 'customPresets' | 'defaultPresetId'>;

export type PresetField = 'name' | RuleField;

/** A custom preset as text in a form. A new one has no id yet. */
export interface TypedPreset {
    id?: string;
    name: string;
    rules: TypedRules;
}

export const NO_ROOM_FOR_PRESET = `You can keep ${MAX_CUSTOM_PRESETS} presets of your own. Delete one first.`;

export const allPresets = ({ customPresets }: PresetSettings) => [...BUILT_IN_PRESETS, ...customPresets];

export const findPreset = (settings: PresetSettings, id?: string) => allPresets(settings).find((preset) => preset.id === id);

/** Another device may have deleted the preset that the default names. */
export const defaultPreset = (settings: PresetSettings) => findPreset(settings, settings.defaultPresetId) ?? SENIOR_PRESET;

export const hasRoomForPreset = ({ customPresets }: PresetSettings) => customPresets.length < MAX_CUSTOM_PRESETS;

const isNameTaken = (settings: PresetSettings, name: string, ownId?: string) =>
    allPresets(settings).some((preset) => preset.id !== ownId && preset.name.toLowerCase() === name.toLowerCase());

function copyName(settings: PresetSettings, original: string, nth = 1): string {
    const name = nth === 1 ? `${original} copy` : `${original} copy ${nth}`;
    return isNameTaken(settings, name) ? copyName(settings, original, nth + 1) : name;
}

/** What the form opens with: a custom preset itself, a copy of a built-in one, or else a new one. */
export function presetForm(settings: PresetSettings, id?: string): TypedPreset {
    const preset = findPreset(settings, id);
    if (!preset) return { name: '', rules: typedRulesOf(SENIOR_PRESET) };
    const rules = typedRulesOf(preset);
    return preset.builtIn ? { name: copyName(settings, preset.name), rules } : { id: preset.id, name: preset.name, rules };
}

function readPresetName(settings: PresetSettings, typed: TypedPreset): Typed<string> {
    if (!findPreset(settings, typed.id) && !hasRoomForPreset(settings)) return { error: NO_ROOM_FOR_PRESET };
    const name = readName(typed.name);
    return name.value && isNameTaken(settings, name.value, typed.id) ? { error: 'Another preset has this name' } : name;
}

export const readPreset = (settings: PresetSettings, typed: TypedPreset): Submitted<Pick<RulePreset, PresetField>, PresetField> =>
    submit({ name: readPresetName(settings, typed), ...readRuleFields(typed.rules) });

export function presetSaved({ customPresets }: PresetSettings, id: string, fields: Pick<RulePreset, PresetField>) {
    const saved = { ...fields, id, builtIn: false };
    const isNew = !customPresets.some((preset) => preset.id === id);
    return {
        customPresets: isNew ? [...customPresets, saved] : customPresets.map((preset) => (preset.id === id ? saved : preset)),
    };
}

export const presetDeleted = ({ customPresets, defaultPresetId }: PresetSettings, id: string): PresetSettings => ({
    customPresets: customPresets.filter((preset) => preset.id !== id),
    defaultPresetId: defaultPresetId === id ? SENIOR_PRESET.id : defaultPresetId,
});
