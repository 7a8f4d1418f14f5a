import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { copyProject, ROOT } from '../support/projectCopy';

test('the source uses no network API and names no address', () => {
  const sources = [
    'App.tsx',
    'index.ts',
    ...readdirSync(path.join(ROOT, 'src'), { recursive: true }).map((it) => `src/${it}`),
  ];
  const network = /\b(fetch\s*\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|openURL|https?:\/\/)/;
  const code = sources.filter((file) => /\.tsx?$/.test(file));
  expect(code.length).toBeGreaterThan(50);
  expect(code.filter((file) => network.test(readFileSync(path.join(ROOT, file), 'utf8')))).toEqual([]);
});

test('no updates, analytics or crash-reporting package is a dependency', () => {
  expect(
    Object.keys(dependencies).filter((name) => /updates|insights|analytics|firebase|sentry|segment/.test(name)),
  ).toEqual([]);
});

describe('the generated native projects', () => {
  let project;
  const read = (...file) => project.read(...file);
  const manifest = (variant) => read('android/app/src', variant, 'AndroidManifest.xml');
  const declared = (xml) =>
    [...xml.matchAll(/<uses-permission[^>]*android:name="android\.permission\.(\w+)"[^>]*>/g)].map(([tag, name]) => ({
      tag,
      name,
    }));
  const isRemoval = ({ tag }) => tag.includes('tools:node="remove"');

  /** What is left of the main manifest's permissions under a build variant's own. */
  function permissionsOf(variant) {
    const own = declared(manifest(variant));
    const inherited = declared(manifest('main')).filter(({ name }) => !own.some((each) => each.name === name));
    return [...inherited, ...own].filter((each) => !isRemoval(each));
  }

  beforeAll(() => {
    project = copyProject();
    project.buildPhone(['android']);
    project.buildPhone(['ios']);
  });
  afterAll(() => project.remove());

  test('an Android release asks for Bluetooth, and for location only up to Android 11', () => {
    const permissions = permissionsOf('release');
    expect(permissions.map(({ name }) => name).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
    ]);
    for (const { name, tag } of permissions) {
      if (name.endsWith('LOCATION')) expect(tag).toContain('maxSdkVersion="30"');
      if (name === 'BLUETOOTH_SCAN') expect(tag).toContain('neverForLocation');
    }
  });

  test('a development build can still reach its bundler', () => {
    expect(permissionsOf('debug').map(({ name }) => name)).toContain('INTERNET');
  });

  test('Android has backup and updates off', () => {
    expect(manifest('main')).toContain('android:allowBackup="false"');
    expect(manifest('main')).toMatch(/updates\.ENABLED" android:value="false"/);
    expect(manifest('main')).not.toContain('EXPO_UPDATE_URL');
  });

  test('iOS has the Bluetooth text, tablet support and no background mode', () => {
    const plist = read('ios/SolarMotorControl/Info.plist');
    expect(plist).toMatch(/NSBluetoothAlwaysUsageDescription<\/key>\s*<string>Bluetooth is used to find/);
    expect(plist).not.toMatch(/UIBackgroundModes|NSLocation/);
    expect(read('ios/SolarMotorControl.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(read('ios/SolarMotorControl/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  });
});
