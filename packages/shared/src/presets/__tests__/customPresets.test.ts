import { DEFAULT_SETTINGS, MAX_CUSTOM_PRESETS, settingsSchema } from '../../settings/settings';
import { defaultPreset, NO_ROOM_FOR_PRESET, presetForm, presetSaved, readPreset } from '../customPresets';

function withCopies(count) {
    let settings = DEFAULT_SETTINGS;
    for (let made = 0; made < count; made++) {
        const { value } = readPreset(settings, presetForm(settings, 'senior'));
        settings = { ...settings, ...presetSaved(settings, `own-${made}`, value) };
    }
    return settingsSchema.parse(settings);
}

test('each copy gets a name of its own, and a taken name is refused', () => {
    const settings = withCopies(2);
    expect(settings.customPresets.map(({ name }) => name)).toEqual(['Senior copy', 'Senior copy 2']);
    const renamed = { ...presetForm(settings, 'own-1'), name: ' senior COPY' };
    expect(readPreset(settings, renamed).errors).toEqual({ name: 'Another preset has this name' });
});

test('at the limit a preset can be edited but not added', () => {
    const full = withCopies(MAX_CUSTOM_PRESETS);
    expect(readPreset(full, presetForm(full, 'mini')).errors).toEqual({ name: NO_ROOM_FOR_PRESET });
    const { value } = readPreset(full, { ...presetForm(full, 'own-0'), name: 'Cup' });
    const { customPresets } = presetSaved(full, 'own-0', value);
    expect([customPresets.length, customPresets[0].name]).toEqual([MAX_CUSTOM_PRESETS, 'Cup']);
});

test('a default that no longer exists is the senior preset', () => {
    expect(defaultPreset({ ...DEFAULT_SETTINGS, defaultPresetId: 'gone' }).id).toBe('senior');
});
