import { sameContent } from '../merge/content';
import { laterOf } from '../merge/versions';
import { customPresetOf, PREFERENCES, type SharedSettings } from '../settings/settings';

/**
 * Field by field and preset by preset, so that a name typed on one device and a signature drawn on another both stay.
 * Returns `a` itself if `b` adds nothing.
 */
export function mergeSettings(a: SharedSettings, b: SharedSettings): SharedSettings {
    const later = laterOf(a, b);
    const merged: SharedSettings = { ...a, changedAt: {}, customPresets: [], presetChangedAt: {}, updatedAt: later.updatedAt };
    let changed = merged.updatedAt !== a.updatedAt;

    function latest<T>(partOf: (settings: SharedSettings) => [value: T, stamp: number | undefined]) {
        const versionOf = (settings: SharedSettings) => {
            const [value, updatedAt = 0] = partOf(settings);
            return { value, updatedAt };
        };
        const [ofA, ofB] = [versionOf(a), versionOf(b)];
        const winner = ofA.updatedAt + ofB.updatedAt === 0 ? versionOf(later) : laterOf(ofA, ofB);
        changed ||= !sameContent(winner, ofA);
        return winner;
    }

    for (const field of PREFERENCES) {
        const { value, updatedAt } = latest((settings) => [settings[field], settings.changedAt[field]]);
        Object.assign(merged, { [field]: value });
        if (updatedAt > 0) merged.changedAt[field] = updatedAt;
    }
    const presetIds = [a, b].flatMap((settings) => [
        ...settings.customPresets.map(({ id }) => id),
        ...Object.keys(settings.presetChangedAt),
    ]);
    for (const id of new Set(presetIds)) {
        const { value, updatedAt } = latest((settings) => [customPresetOf(settings, id), settings.presetChangedAt[id]]);
        if (value) merged.customPresets.push(value);
        if (updatedAt > 0) merged.presetChangedAt[id] = updatedAt;
    }
    return changed ? merged : a;
}
