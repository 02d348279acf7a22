const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's limit on Android, where writes otherwise fail once 6 MB are stored. */
module.exports = function withStorageLimit(config, { megabytes }) {
    return withGradleProperties(config, (mod) => {
        const others = mod.modResults.filter((item) => item.key !== KEY);
        mod.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
        return mod;
    });
};
