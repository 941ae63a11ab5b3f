import { existsSync } from 'node:fs';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { COLORS } from '../../src/shared/theme/colors';
import {
  getProjectPath,
  listAdapterMatches,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const XML_FILES = listProjectFiles(MAIN_DIRECTORY, /\.xml$/);

function parseXml(filePath) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => tagName === 'uses-permission',
  }).parse(readProjectFile(filePath));
}

function listPermissions(elements) {
  return elements.map(({ name }) => name.replace('android.permission.', ''));
}

const { manifest } = parseXml(MANIFEST_PATH);
const { application } = manifest;
const appGradle = readProjectFile('android/app/build.gradle');
const declaredPermissions = listPermissions(
  manifest['uses-permission'].filter(({ node }) => node !== 'remove'),
);

test.each(XML_FILES)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readProjectFile(MAIN_DIRECTORY, filePath))).toBe(
    true,
  );
});

test('defines each resource that the XML files reference', () => {
  const xml = XML_FILES.map(filePath =>
    readProjectFile(MAIN_DIRECTORY, filePath),
  ).join('');
  const resourceFiles = listProjectFiles(`${MAIN_DIRECTORY}/res`, /\./).join();
  // AppCompat defines the abc_ resources.
  const references = [...xml.matchAll(/[">]@(\w+)\/(?!abc_)(\w+)/g)];
  const undefinedReferences = references.filter(
    ([, type, name]) =>
      !xml.includes(`<${type} name="${name}"`) &&
      !new RegExp(`${type}[\\w-]*/${name}\\.`).test(resourceFiles),
  );

  expect(references.length).toBeGreaterThan(0);
  expect(undefinedReferences.map(([reference]) => reference)).toEqual([]);
});

test('has the launcher and notification icons in each density', () => {
  const [notificationIcon] = listAdapterMatches(/taskIcon: \{ name: '(\w+)'/g);
  const expectedFiles = ['m', 'h', 'xh', 'xxh', 'xxxh'].flatMap(density => [
    `mipmap-${density}dpi/ic_launcher.png`,
    `mipmap-${density}dpi/ic_launcher_foreground.png`,
    `drawable-${density}dpi/${notificationIcon}.png`,
  ]);

  expect(listProjectFiles(`${MAIN_DIRECTORY}/res`, /\.png$/).sort()).toEqual(
    expectedFiles.sort(),
  );
});

test('declares the permissions that the adapters use', () => {
  expect(declaredPermissions).toEqual(
    expect.arrayContaining([
      ...listAdapterMatches(/\b(ACCESS_[A-Z]+_LOCATION)\b/g),
      'CHANGE_WIFI_MULTICAST_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]),
  );
});

test('declares or removes each permission that a library adds', () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(getProjectPath(filePath)))
    .flatMap(filePath => parseXml(filePath).manifest['uses-permission'] ?? []);

  expect(libraryPermissions.length).toBeGreaterThan(0);
  expect(listPermissions(manifest['uses-permission'])).toEqual(
    expect.arrayContaining(listPermissions(libraryPermissions)),
  );
});

test('declares the foreground service with a permission for each type', () => {
  expect(application.service).toMatchObject({
    name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    foregroundServiceType: 'connectedDevice|location',
  });
  expect(declaredPermissions).toEqual(
    expect.arrayContaining([
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
    ]),
  );
});

test('declares local network access from target API 37', () => {
  const [, targetApi] = readProjectFile('android/build.gradle').match(
    /targetSdkVersion = (\d+)/,
  );

  expect(declaredPermissions.includes('ACCESS_LOCAL_NETWORK')).toBe(
    Number(targetApi) >= 37,
  );
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes all data from %s',
  section => {
    const rules = parseXml(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    )['data-extraction-rules'];

    expect(application).toMatchObject({
      allowBackup: 'false',
      fullBackupContent: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    expect(rules[section].exclude.map(({ domain }) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('gives SQLite a temporary directory before React Native loads', () => {
  expect(
    readProjectFile(
      MAIN_DIRECTORY,
      'java/app/tallyho/radar/MainApplication.kt',
    ),
  ).toMatch(/setenv\("SQLITE_TMPDIR", cacheDir[^]*loadReactNative\(this\)/);
});

test('rotates without recreating the activity', () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges).toMatch(/orientation.*screenSize/);
});

test('packages the shared fonts and tones as assets', () => {
  const [, assetDirectory] = appGradle.match(/assets\.srcDirs \+= "(.+)"/);

  expect(getProjectPath('android/app', assetDirectory)).toBe(
    getProjectPath('src/shared/assets'),
  );
});

test("uses the theme's colours", () => {
  const { color: colors } = parseXml(
    `${MAIN_DIRECTORY}/res/values/colors.xml`,
  ).resources;

  expect(COLORS.day).toMatchObject(
    Object.fromEntries(colors.map(color => [color.name, color['#text']])),
  );
});

test('has the version and component name of the JavaScript app', () => {
  expect(appGradle).toContain(`versionName "${version}"`);
  expect(
    readProjectFile(MAIN_DIRECTORY, 'java/app/tallyho/radar/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});
