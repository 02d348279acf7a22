const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WATCH = 'android.hardware.type.watch';

/** Marks the app as one for Wear OS that runs without its phone. */
module.exports = function withStandaloneWear(config) {
    return withAndroidManifest(config, (mod) => {
        const { manifest } = mod.modResults;
        const others = (manifest['uses-feature'] ?? []).filter(({ $ }) => $['android:name'] !== WATCH);
        manifest['uses-feature'] = [...others, { $: { 'android:name': WATCH } }];
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'com.google.android.wearable.standalone', 'true');
        return mod;
    });
};
