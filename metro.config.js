const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readReleaseSetting } = require('./scripts/releaseSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these settings, so a cached transform is valid only for the same values.
  cacheVersion: ['SERVER_URL', 'BUGSNAG_API_KEY']
    .map(readReleaseSetting)
    .join(),
});
