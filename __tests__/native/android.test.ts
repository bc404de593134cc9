import { existsSync } from 'node:fs';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from '../../scripts/project';
import { findInSources, readXml } from './nativeProjects';

const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');
const wearManifest = readXml(
  'android/wear/app/src/main/AndroidManifest.xml',
).manifest;

const listNames = elements => elements.map(({ name }) => name);
const qualifyPermission = name => `android.permission.${name}`;
const permissions = manifest['uses-permission'].filter(
  ({ node }) => node !== 'remove',
);
const findService = name =>
  manifest.application.service.find(service => service.name === name);

describe('the phone app', () => {
  test('declares every permission that an adapter requests', () => {
    const requested = findInSources(
      'src/adapters',
      '.ts',
      /'android\.permission\.(\w+)'/g,
    );

    expect(listNames(permissions)).toEqual(
      expect.arrayContaining(requested.map(qualifyPermission)),
    );
  });

  test('declares or removes every permission in the manifest of an npm dependency', () => {
    const libraryPermissions = Object.keys(packageJson.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(filePath => existsSync(resolveProjectPath(filePath)))
      .flatMap(filePath =>
        listNames(readXml(filePath).manifest['uses-permission'] ?? []),
      )
      .filter(name => name.startsWith('android.'));

    expect(libraryPermissions).not.toEqual([]);
    expect(listNames(manifest['uses-permission'])).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  test('limits the location permissions to Android 11 and earlier', () => {
    const locationPermissions = permissions.filter(({ name }) =>
      name.endsWith('_LOCATION'),
    );

    expect(
      locationPermissions.map(({ maxSdkVersion }) => maxSdkVersion),
    ).toEqual(['30', '30']);
  });

  test('removes the duplicate location permissions that Google Play rejects', () => {
    expect(manifest['uses-permission-sdk-23']).toEqual([
      { name: qualifyPermission('ACCESS_FINE_LOCATION'), node: 'remove' },
      { name: qualifyPermission('ACCESS_COARSE_LOCATION'), node: 'remove' },
    ]);
  });

  test('declares the foreground service type that the adapter starts', () => {
    expect(
      findInSources('src/adapters', '.ts', /FOREGROUND_SERVICE_TYPE_(\w+)/g),
    ).toEqual(['CONNECTED_DEVICE']);
    expect(findService('app.notifee.core.ForegroundService')).toMatchObject({
      foregroundServiceType: 'connectedDevice',
      replace: 'android:foregroundServiceType',
    });
  });

  test.each([
    'CHANGE_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ])('declares %s for background monitoring', name => {
    expect(listNames(permissions)).toContain(qualifyPermission(name));
  });

  test('has the drawable that notifications use as their icon', () => {
    const [name] = findInSources('src/adapters', '.ts', /smallIcon: '(\w+)'/g);

    expect(
      readXml(`android/app/src/main/res/drawable/${name}.xml`),
    ).toHaveProperty('vector');
  });

  test('allows cleartext traffic in release builds, for the repeater', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('true');
  });

  test('excludes its files from cloud backup and device transfer', () => {
    const { allowBackup, dataExtractionRules } = manifest.application;
    const rulesPath = `android/app/src/main/res/${dataExtractionRules.slice(1)}.xml`;
    const rules = readXml(rulesPath)['data-extraction-rules'];

    expect(allowBackup).toBe('false');
    expect(rules['cloud-backup'].exclude).toContainEqual({
      domain: 'file',
      path: '.',
    });
    expect(rules['device-transfer'].exclude).toContainEqual({
      domain: 'file',
      path: '.',
    });
  });

  test('removes the telemetry backend of the billing library', () => {
    const service = findService(
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    );

    expect(service.node).toBe('remove');
  });

  test('starts the component that app.json names', () => {
    expect(
      findInSources(
        'android/app',
        '.kt',
        /getMainComponentName\(\): String = "(\w+)"/g,
      ),
    ).toEqual([appJson.name]);
  });
});

describe('the Wear OS app', () => {
  test('is not part of the phone build', () => {
    expect(readProjectFile('android/settings.gradle')).not.toMatch(/wear/i);
  });

  test('installs only on a watch', () => {
    expect(wearManifest['uses-feature']).toEqual([
      { name: 'android.hardware.type.watch' },
    ]);
  });

  test('needs no permission but vibration', () => {
    expect(listNames(wearManifest['uses-permission'])).toEqual([
      qualifyPermission('VIBRATE'),
    ]);
  });
});

test('signs releases with the upload key only', () => {
  expect(findInSources('android', '.gradle', /signingConfigs\.(\w+)/g)).toEqual(
    ['upload'],
  );
});

test('defines every resource that an XML file refers to', () => {
  const definedNames = [
    ...listProjectFiles('android', '.xml').map(
      filePath => filePath.match(/(\w+)\.xml$/)[1],
    ),
    ...findInSources(
      'android',
      '.xml',
      /<(?:color|string|style) name="(\w+)"/g,
    ),
  ];
  // AppCompat defines the abc_ resources.
  const referencedNames = findInSources(
    'android',
    '.xml',
    /"@(?:color|drawable|mipmap|string|style|xml)\/(?!abc_)(\w+)/g,
  );

  expect(definedNames).toEqual(expect.arrayContaining(referencedNames));
});

test('takes its version from app.json', () => {
  expect(findInSources('android', '.gradle', /versionName = (.+)/g)).toEqual([
    'appJson.version',
  ]);
});
