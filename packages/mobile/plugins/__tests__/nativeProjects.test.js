const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { AndroidConfig } = require('expo/config-plugins');

const APP = path.resolve(__dirname, '../..');
const MODULES = path.resolve(APP, '../../node_modules');
const HARMLESS = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'].map((name) => `android.permission.${name}`);

let copy;
let manifest;

const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const readManifest = async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
const permissionsIn = (xml) => (xml['uses-permission'] ?? []).map(({ $ }) => $);

function expo(...args) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
    return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], { cwd: copy, env, stdio: 'pipe' });
}

beforeAll(async () => {
    copy = fs.mkdtempSync(path.join(os.tmpdir(), 'handball-prebuild-'));
    for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
        fs.cpSync(path.join(APP, entry), path.join(copy, entry), { recursive: true });
    }
    fs.symlinkSync(MODULES, path.join(copy, 'node_modules'), 'junction');
    expo('prebuild', '--no-install');
    manifest = await readManifest(path.join(copy, 'android/app/src/main/AndroidManifest.xml'));
}, 180_000);

afterAll(() => fs.rmSync(copy, { recursive: true, force: true }));

describe('the Android project', () => {
    it('asks only for the network, audio settings and vibration, counting what libraries merge in', async () => {
        const libraries = fs
            .readdirSync(MODULES)
            .flatMap((name) =>
                name.startsWith('@') ? fs.readdirSync(path.join(MODULES, name)).map((inner) => `${name}/${inner}`) : name
            )
            .map((name) => path.join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
            .filter((file) => fs.existsSync(file));
        const all = [manifest, ...(await Promise.all(libraries.map(readManifest)))].flatMap(permissionsIn);
        const removed = permissionsIn(manifest).filter((permission) => permission['tools:node'] === 'remove');

        const asked = new Set(all.map((permission) => permission['android:name']));
        removed.forEach((permission) => asked.delete(permission['android:name']));
        expect([...asked].sort()).toEqual(HARMLESS);
    });

    it('runs no background service', () => {
        expect(manifest.application[0].service ?? []).toEqual([]);
    });

    it('keeps games out of the system backup', () => {
        expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    });

    it('raises the storage limit', () => {
        expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
    });
});

// Expo writes no iOS project on Windows.
(process.platform === 'win32' ? describe.skip : describe)('the iOS project', () => {
    it('asks for no permission and no background mode', () => {
        const plist = read('ios/HandballReferee/Info.plist');
        expect(plist).toContain('<string>Handball Referee</string>');
        expect(plist).not.toMatch(/UsageDescription|UIBackgroundModes/);
    });
});
