const {
  checkReleaseSettings,
  readReleaseSetting,
} = require('./scripts/releaseSettings');

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');

  // Gradle and Xcode both bundle through Metro, so this check covers every release build.
  if (isMetro && api.env('production')) {
    checkReleaseSettings({
      serverUrl: readReleaseSetting('SERVER_URL'),
      bugsnagApiKey: readReleaseSetting('BUGSNAG_API_KEY'),
    });
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ...(isMetro ? ['module:react-native-dotenv'] : []),
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
