const { execFileSync } = require('node:child_process');
const path = require('node:path');

let manifest;

beforeAll(() => {
    const config = execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
        cwd: path.resolve(__dirname, '../..'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    manifest = JSON.parse(config)._internal.modResults.android.manifest.manifest;
});

test('the manifest is that of a standalone Wear OS app', () => {
    expect(manifest['uses-feature']).toEqual([{ $: { 'android:name': 'android.hardware.type.watch' } }]);
    expect(manifest.application[0]['meta-data']).toContainEqual({
        $: { 'android:name': 'com.google.android.wearable.standalone', 'android:value': 'true' },
    });
});

test('it asks only to sound and to vibrate', () => {
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);
    expect(asked.sort()).toEqual(['android.permission.MODIFY_AUDIO_SETTINGS', 'android.permission.VIBRATE']);
    expect(manifest.application[0].service ?? []).toEqual([]);
});
