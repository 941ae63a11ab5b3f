import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { PNG } from 'pngjs';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { COLORS } from '../../src/shared/theme/colors';
import { FONT_FAMILIES } from '../../src/shared/theme/typography';
import {
  getProjectPath,
  listAdapterMatches,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Tallyho';
const CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const FONT_FILES = Object.values(FONT_FAMILIES).map(name => `${name}.ttf`);

const info = plist.parse(readProjectFile(APP_DIRECTORY, 'Info.plist'));
const { objects } = parseXcodeProject(
  readProjectFile('ios/Tallyho.xcodeproj/project.pbxproj'),
);

function listObjects(isa) {
  return Object.values(objects).filter(object => object.isa === isa);
}

/** The absolute paths of the files in a build phase. */
function listPhaseFiles(isa) {
  return listObjects(isa)[0].files.map(buildFileId => {
    const { fileRef } = objects[buildFileId];
    const group = listObjects('PBXGroup').find(({ children }) =>
      children.includes(fileRef),
    );
    return getProjectPath('ios', group.path ?? '', objects[fileRef].path);
  });
}

function readCatalogEntry(name) {
  return JSON.parse(readProjectFile(CATALOG_DIRECTORY, name, 'Contents.json'));
}

test('compiles each Swift file', () => {
  expect(listPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(
    listProjectFiles(APP_DIRECTORY, /\.swift$/)
      .map(fileName => getProjectPath(APP_DIRECTORY, fileName))
      .sort(),
  );
});

test('bundles the fonts, the tones and the privacy manifest from existing files', () => {
  const resourcePaths = listPhaseFiles('PBXResourcesBuildPhase');

  expect(resourcePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  expect(resourcePaths.map(filePath => path.basename(filePath))).toEqual(
    expect.arrayContaining([
      ...FONT_FILES,
      ...listProjectFiles('src/shared/assets/sounds', /\.wav$/),
      'Images.xcassets',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('registers the text fonts and the icon font', () => {
  expect([...info.UIAppFonts].sort()).toEqual(
    [...FONT_FILES, 'MaterialDesignIcons.ttf'].sort(),
  );
});

test('names a scene delegate that exists', () => {
  const [{ UISceneDelegateClassName: qualifiedName }] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, className] = qualifiedName.split('.');

  expect(readProjectFile(APP_DIRECTORY, `${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('has a handler and a usage text for each permission that the adapters use', () => {
  expect(listAdapterMatches(/PERMISSIONS\.IOS\.(\w+)/g)).toEqual([
    'LOCATION_WHEN_IN_USE',
  ]);
  expect(readProjectFile('ios/Podfile')).toContain(
    "setup_permissions(['LocationAccuracy', 'LocationWhenInUse'])",
  );
  expect(info).toMatchObject({
    NSLocalNetworkUsageDescription: expect.stringContaining('receiver'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('position'),
    NSLocationTemporaryUsageDescriptionDictionary: expect.anything(),
  });
});

test('enables background audio and location', () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('supports landscape on a phone', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test("launches on the theme's background colour", () => {
  const { colors } = readCatalogEntry(
    `${info.UILaunchScreen.UIColorName}.colorset`,
  );
  const { red, green, blue } = colors[0].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
    COLORS.day.background,
  );
});

test('has a 1024 px icon without an alpha channel', () => {
  const [{ filename }] = readCatalogEntry('AppIcon.appiconset').images;
  const { width, height, alpha } = PNG.sync.read(
    readFileSync(
      getProjectPath(CATALOG_DIRECTORY, 'AppIcon.appiconset', filename),
    ),
  );

  expect([width, height, alpha]).toEqual([1024, 1024, false]);
});

test('declares no tracking and no collected data', () => {
  expect(
    plist.parse(readProjectFile(APP_DIRECTORY, 'PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('has the version and component name of the JavaScript app', () => {
  const versions = listObjects('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
  );

  expect(versions).toEqual([version, version]);
  expect(readProjectFile(APP_DIRECTORY, 'AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});
