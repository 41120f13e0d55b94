/** The settings of a release build. Plain JavaScript, because Babel, Gradle and Xcode load this file with `node`. */

const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

// The files that react-native-dotenv reads, in its order of precedence, so that native code and JavaScript get the same values.
const ENV_FILE_NAMES = [
  '.env.production.local',
  '.env.local',
  '.env.production',
  '.env',
];

/**
 * @param {string} name
 * @returns {string} The first non-empty value in the environment or an env file, or `''`.
 */
function readReleaseSetting(name) {
  const fileValues = ENV_FILE_NAMES.map(fileName =>
    path.join(__dirname, '..', fileName),
  )
    .filter(filePath => existsSync(filePath))
    .map(filePath => parseEnv(readFileSync(filePath, 'utf8'))[name]);
  return [process.env[name], ...fileValues].find(Boolean) ?? '';
}

/**
 * @param {{serverUrl: string, bugsnagApiKey: string}} settings
 * @returns {void}
 */
function checkReleaseSettings({ serverUrl, bugsnagApiKey }) {
  if (!serverUrl.startsWith('https://') || !URL.canParse(serverUrl)) {
    throw new Error(
      `SERVER_URL in .env must be an https:// URL for a release build, received "${serverUrl}"`,
    );
  }
  if (bugsnagApiKey !== '' && !/^[0-9a-f]{32}$/.test(bugsnagApiKey)) {
    throw new Error(
      'BUGSNAG_API_KEY in .env must be empty or 32 lower-case hexadecimal digits',
    );
  }
}

module.exports = { checkReleaseSettings, readReleaseSetting };
