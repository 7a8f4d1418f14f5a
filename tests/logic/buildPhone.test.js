import { existsSync, writeFileSync } from 'node:fs';

import { copyProject } from '../support/projectCopy';

let project;
beforeAll(() => (project = copyProject()));
afterAll(() => project.remove());

test('a real Android build after a demo keeps nothing of it, whatever is left in the shell', () => {
  const demo = project.buildPhone(['android', '--demo', '--dev']);
  expect(demo.build).toEqual({ command: 'expo run:android --device', demo: '1' });
  expect(project.read('android/app/build.gradle')).toContain("applicationId 'app.solarmotorcontrol.demo'");
  expect(project.read('android/app/src/main/res/values/strings.xml')).toContain('>Solar Motor Demo<');
  writeFileSync(project.at('android/app/index.android.bundle'), 'the demo');

  const real = project.buildPhone(['android'], { MOTOR_DEMO: '1' });
  expect(real.build).toEqual({ command: 'expo run:android --device --variant release', demo: '0' });
  expect(project.read('android/app/build.gradle')).toContain("applicationId 'app.solarmotorcontrol'");
  expect(project.read('android/app/src/main/res/values/strings.xml')).toContain('>Solar Motor Control<');
  expect(existsSync(project.at('android/app/index.android.bundle'))).toBe(false);
});

describe('iOS', () => {
  const xcodeProject = (name) => project.read(`ios/${name}.xcodeproj/project.pbxproj`);
  let demo;
  let real;
  beforeAll(() => {
    demo = { ...project.buildPhone(['ios'], { npm_config_demo: 'true' }), project: xcodeProject('SolarMotorDemo') };
    real = { ...project.buildPhone(['ios']), project: xcodeProject('SolarMotorControl') };
  });

  test('the demo has its own id, and the real build after it keeps nothing of it', () => {
    expect(demo.build.demo).toBe('1');
    expect(demo.project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.solarmotorcontrol\.demo"?;/);
    expect(real.build).toEqual({ command: 'expo run:ios --device --configuration Release', demo: '0' });
    expect(real.project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.solarmotorcontrol"?;/);
    expect(existsSync(project.at('ios/SolarMotorDemo'))).toBe(false);
  });

  test('the app starts from a scene, as Xcode 27 requires', () => {
    expect(project.read('ios/SolarMotorControl/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
    const appDelegate = project.read('ios/SolarMotorControl/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('UIWindow(frame:');
  });

  test('a release keeps its source map out of the bytecode', () => {
    const configurations = real.project.split('isa = XCBuildConfiguration;');
    const release = configurations.find((it) => it.includes('INFOPLIST_FILE') && it.includes('name = Release;'));
    expect(release).toContain('SOURCEMAP_FILE = "$(PROJECT_DIR)/main.jsbundle.map";');
  });

  test('a path with a space is refused before anything is built', () => {
    const spaced = copyProject('my motors-');
    const result = spaced.buildPhone(['ios']);
    spaced.remove();
    expect(result).toEqual({ status: 1, stderr: expect.stringContaining('path with a space'), build: null });
  });
});

test.each([[['src']], [['android', '--demmo']], [[]]])(
  'the arguments %j are refused, and nothing is deleted',
  (args) => {
    expect(project.buildPhone(args)).toEqual({ status: 1, stderr: expect.stringContaining('Usage'), build: null });
    expect(existsSync(project.at('src/assets'))).toBe(true);
  },
);
