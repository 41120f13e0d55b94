import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies, version } from '../package.json';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => ['uses-permission', 'receiver', 'action'].includes(name),
});

function readManifest(manifestPath: string) {
  return parser.parse(readFileSync(manifestPath, 'utf8')).manifest;
}

const appManifest = readManifest(
  path.join(__dirname, '../android/app/src/main/AndroidManifest.xml'),
);
const libraryManifests = Object.keys(dependencies)
  .map(name =>
    path.join(
      __dirname,
      '../node_modules',
      name,
      'android/src/main/AndroidManifest.xml',
    ),
  )
  .filter(manifestPath => existsSync(manifestPath))
  .map(readManifest);
const buildScript = readFileSync(
  path.join(__dirname, '../android/app/build.gradle'),
  'utf8',
);

/** Applies Gradle's merge rule to the npm packages' manifests. Maven dependencies can add more. */
function listMergedPermissions() {
  const permissions = new Set();
  for (const manifest of [...libraryManifests, appManifest]) {
    for (const element of manifest['uses-permission'] ?? []) {
      const name = element['android:name'].replace('android.permission.', '');
      if (element['tools:node'] === 'remove') {
        permissions.delete(name);
      } else {
        permissions.add(name);
      }
    }
  }
  return [...permissions].sort();
}

test('the merged manifest has exactly the permissions that the app uses', () => {
  expect(listMergedPermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('the receiver that restores reminders after a reboot handles BOOT_COMPLETED', () => {
  const receiver = libraryManifests
    .flatMap(manifest => manifest.application?.receiver ?? [])
    .find(
      element =>
        element['android:name'] === 'app.notifee.core.RebootBroadcastReceiver',
    );

  expect(receiver['intent-filter'].action).toContainEqual({
    'android:name': 'android.intent.action.BOOT_COMPLETED',
  });
});

test('cloud backup is off', () => {
  expect(appManifest.application['android:allowBackup']).toBe('false');
});

test('no build type is assigned the debug key', () => {
  expect(buildScript.match(/signingConfig signingConfigs\.\w+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
});

test('versionName is the version in package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});
