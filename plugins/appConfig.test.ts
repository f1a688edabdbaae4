import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../package.json';

interface XmlElement {
  $: Record<string, string>;
}

const projectRoot = path.join(__dirname, '..');
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: projectRoot,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function getPermissionNames({ isRemoved }: { isRemoved: boolean }) {
  const permissions: XmlElement[] = manifest['uses-permission'];
  return permissions
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'])
    .sort();
}

describe('Android', () => {
  test('declares exact alarms, vibration and the INTERNET permission of debug builds', () => {
    expect(getPermissionNames({ isRemoved: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('removes the storage, overlay, push and install referrer permissions', () => {
    expect(getPermissionNames({ isRemoved: true })).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  test('applies the release manifest plugin', () => {
    expect(config.plugins).toContain('./plugins/withReleaseManifest');
  });

  test('disables cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('allows a 200 MB AsyncStorage database', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('locks the activity to portrait', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test.each([
    ['colors', '#F7F8FA'],
    ['colorsNight', '#0F1115'],
  ])('sets the splash background in %s to %s', (resourceName, expectedColor) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: expectedColor,
    });
  });
});

describe('iOS', () => {
  test('has no entitlements', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('has no background modes', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('excludes AsyncStorage from backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('supports English and Korean', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'ko']);
  });

  test('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('takes its version from package.json', () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test('bundles the silent sound', () => {
    expect(config.plugins).toContainEqual([
      'expo-notifications',
      expect.objectContaining({ sounds: ['./assets/sounds/silence.wav'] }),
    ]);
  });

  test('has a 1024 px icon without an alpha channel (PNG colour type 2)', () => {
    const png = readFileSync(path.join(projectRoot, config.icon));

    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png.readUInt8(25),
    }).toEqual({ width: 1024, height: 1024, colorType: 2 });
  });
});

test('localizes the launcher name on both platforms', () => {
  expect(config.locales).toEqual({
    en: { ios: { CFBundleDisplayName: 'Gongbu Dojang' }, android: { app_name: 'Gongbu Dojang' } },
    ko: { ios: { CFBundleDisplayName: '공부도장' }, android: { app_name: '공부도장' } },
  });
});
