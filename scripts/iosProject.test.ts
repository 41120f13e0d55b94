import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { codegenConfig } from 'react-native-date-picker/package.json';
import sharp from 'sharp';
import xcode from 'xcode';
import { version } from '../package.json';

function readAppFile(relativePath: string) {
  return readFileSync(
    path.join(__dirname, '../ios/Frimas', relativePath),
    'utf8',
  );
}

const infoPlist = plist.parse(readAppFile('Info.plist'));
const usageDescriptionKeys = Object.keys(infoPlist).filter(key =>
  key.endsWith('UsageDescription'),
);
const project = xcode
  .project(path.join(__dirname, '../ios/Frimas.xcodeproj/project.pbxproj'))
  .parseSync();

// App Store validation requires the photo library entry because the file and share libraries link Photos.framework.
test('Info.plist has only the required usage descriptions', () => {
  expect(usageDescriptionKeys).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(['fr', 'en'])(
  'every usage description has a translation in %s',
  language => {
    const strings = readAppFile(`${language}.lproj/InfoPlist.strings`);

    expect(strings.match(/\w+(?=" = ".+";)/g)).toEqual(usageDescriptionKeys);
  },
);

test('Info.plist permits the background fetch task', () => {
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('Info.plist registers the icon font', () => {
  expect(infoPlist.UIAppFonts).toEqual(['Ionicons.ttf']);
});

test.each([
  'InfoPlist.strings',
  'PrivacyInfo.xcprivacy',
  'LaunchScreen.storyboard',
])('the app target copies %s', fileName => {
  const { files } = project.pbxResourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );

  expect(files).toContainEqual(
    expect.objectContaining({ comment: `${fileName} in Resources` }),
  );
});

test('MARKETING_VERSION is the version in package.json', () => {
  expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
    version,
  );
});

test('the App Store icon is an opaque 1024 px square', async () => {
  const iconPath = path.join(
    __dirname,
    '../ios/Frimas/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the date picker is patched to have no modulesProvider', () => {
  expect(Object.keys(codegenConfig.ios)).toEqual(['componentProvider']);
});
