import { existsSync, readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import { name } from '../../app.json';
import { version } from '../../package.json';

const APP = 'ios/Plumbline';
const ASSETS = `${APP}/Images.xcassets`;
const read = (file) => readFileSync(file, 'utf8');
const info = plist.parse(read(`${APP}/Info.plist`));
const project = read(`${APP}.xcodeproj/project.pbxproj`);
const sceneDelegate = read(`${APP}/SceneDelegate.swift`);

test('asks for the camera alone, and never runs in the background', () => {
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
  ]);
  expect(info.NSCameraUsageDescription).toContain('never leave your phone');
  expect(info.NSMicrophoneUsageDescription).toContain('never uses the microphone');
  expect(info.UIBackgroundModes).toBeUndefined();
});

test("doesn't ask for 120 Hz", () => {
  expect(info.CADisableMinimumFrameDurationOnPhone).toBeUndefined();
});

test('raises every target of the Pods project, resource bundles included', () => {
  expect(read('ios/Podfile')).toMatch(
    /pods_project\.targets.*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
  );
});

test('declares no tracking and no collection', () => {
  expect(plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`))).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: expect.anything(),
  });
});

test('keeps stored data out of iCloud', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('works in portrait and in both landscapes', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('starts the registered component from a scene, and covers it on leaving', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
  expect(sceneDelegate).toContain(`withModuleName: "${name}"`);
  expect(sceneDelegate).toMatch(/sceneWillResignActive.*addSubview\(cover\)/s);
});

test("mixes its sounds with the user's music from launch", () => {
  expect(read(`${APP}/AppDelegate.swift`)).toMatch(/\.playback,.*\.mixWithOthers/);
});

test('the Xcode project builds every file in the folder, and no other', () => {
  const built = project.match(/[\w.]+(?= in (Sources|Resources) \*\/,)/g);
  expect([...built, 'Info.plist'].sort()).toEqual(
    readdirSync(APP)
      .filter((file) => !file.startsWith('.'))
      .sort(),
  );
});

test('the Xcode project defines every object that it refers to', () => {
  expect(new Set(project.match(/\b[0-9A-F]{24}\b/g))).toEqual(
    new Set(project.match(/(?<=^\t\t)[0-9A-F]{24}/gm)),
  );
});

test("has the package's version", () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});

test('has its launch screen, and an icon that the App Store accepts', async () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  expect(existsSync(`${ASSETS}/${UIColorName}.colorset`)).toBe(true);
  expect(existsSync(`${ASSETS}/${UIImageName}.imageset`)).toBe(true);
  expect(await sharp(`${ASSETS}/AppIcon.appiconset/icon.png`).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
