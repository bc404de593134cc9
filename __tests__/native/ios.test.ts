import { existsSync } from 'node:fs';
import appJson from '../../app.json';
import { listProjectFiles, resolveProjectPath } from '../../scripts/project';
import { findInSources, readPlist, readXcodeProject } from './nativeProjects';

const project = readXcodeProject();
const phoneTarget = project.getTarget('Tautline');
const watchTarget = project.getTarget('TautlineWatch');
const info = readPlist('ios/Tautline/Info.plist');

const listSettingValues = (owner, name) => [
  ...new Set(owner.settings.map(settings => settings[name])),
];

describe('the Xcode project', () => {
  test('refers only to files that exist', () => {
    const missingPaths = project.filePaths
      .filter(filePath => !filePath.startsWith('ios/Pods/'))
      .filter(filePath => !existsSync(resolveProjectPath(filePath)));

    expect(missingPaths).toEqual([]);
  });

  test.each(['Tautline', 'TautlineWatch'])(
    'compiles every Swift file of %s',
    name => {
      expect(project.getTarget(name).sourcePaths.sort()).toEqual(
        listProjectFiles(`ios/${name}`, '.swift').sort(),
      );
    },
  );

  test('has the version in app.json', () => {
    expect(listSettingValues(project, 'MARKETING_VERSION')).toEqual([
      appJson.version,
    ]);
  });
});

describe('the phone app', () => {
  test('has the application id of the Android app', () => {
    expect(listSettingValues(phoneTarget, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual(
      findInSources('android', '.gradle', /applicationId = "(.+)"/g),
    );
  });

  test('starts the component that app.json names', () => {
    expect(
      findInSources('ios/Tautline', '.swift', /withModuleName: "(\w+)"/g),
    ).toEqual([appJson.name]);
  });

  test('names its scene delegate in Info.plist', () => {
    const [className] = findInSources(
      'ios/Tautline',
      '.swift',
      /class (\w+): .*UIWindowSceneDelegate/g,
    );
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;

    expect(scene.UISceneDelegateClassName).toBe(
      `$(PRODUCT_MODULE_NAME).${className}`,
    );
  });

  test('runs in the background for Bluetooth only', () => {
    expect(info.UIBackgroundModes).toEqual(['bluetooth-central']);
  });

  test.each([
    'BluetoothAlways',
    'Camera',
    'LocalNetwork',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ])('explains its use of %s', name => {
    expect(info[`NS${name}UsageDescription`]).toMatch(/\w/);
  });

  test('is entitled to the interruption level of its notifications', () => {
    const [entitlementsPath] = listSettingValues(
      phoneTarget,
      'CODE_SIGN_ENTITLEMENTS',
    );

    expect(
      findInSources('src/adapters', '.ts', /interruptionLevel: '(\w+)'/g),
    ).toContain('timeSensitive');
    expect(readPlist(`ios/${entitlementsPath}`)).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('bundles a privacy manifest that declares no data collection', () => {
    const manifestPath = 'ios/Tautline/PrivacyInfo.xcprivacy';

    expect(phoneTarget.resourcePaths).toContain(manifestPath);
    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});

describe('the Apple Watch app', () => {
  test('is not part of the phone build', () => {
    expect(phoneTarget).toMatchObject({ dependencies: [], embeddedPaths: [] });
  });

  test('is the companion of the phone app', () => {
    const [phoneId] = listSettingValues(
      phoneTarget,
      'PRODUCT_BUNDLE_IDENTIFIER',
    );

    expect(
      readPlist('ios/TautlineWatch/Info.plist').WKCompanionAppBundleIdentifier,
    ).toBe(phoneId);
    expect(listSettingValues(watchTarget, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual(
      [`${phoneId}.watchkitapp`],
    );
  });
});
