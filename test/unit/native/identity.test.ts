import {
  APP_GRADLE_PATH,
  INFO_PLIST_PATH,
  MAIN_ACTIVITY_PATH,
  readAndroidResource,
  readCode,
  readPlist,
  readText,
  readXcodeSettingValues,
} from './projectFiles';

const packageVersion: string = JSON.parse(readText('package.json')).version;
const rootComponentName: string = JSON.parse(readText('app.json')).name;

describe('Android identity', () => {
  test('uses the application ID app.snellscope', () => {
    expect(readCode(APP_GRADLE_PATH)).toContain('applicationId "app.snellscope"');
  });

  test('displays the name Snellscope', () => {
    expect(readAndroidResource('values/strings.xml', 'string', 'app_name')).toBe('Snellscope');
  });

  test('has the version of package.json', () => {
    expect(readCode(APP_GRADLE_PATH)).toContain(`versionName "${packageVersion}"`);
  });

  test('starts the root component named in app.json', () => {
    expect(readCode(MAIN_ACTIVITY_PATH)).toContain(
      `getMainComponentName(): String = "${rootComponentName}"`,
    );
  });
});

describe('iOS identity', () => {
  test('uses the bundle identifier app.snellscope', () => {
    expect(readXcodeSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.snellscope']);
  });

  test('displays the name Snellscope', () => {
    expect(readPlist(INFO_PLIST_PATH).CFBundleDisplayName).toBe('Snellscope');
  });

  test('has the version of package.json', () => {
    expect(readXcodeSettingValues('MARKETING_VERSION')).toEqual([packageVersion]);
  });

  test('has the build number of the Android app', () => {
    const versionCode = readCode(APP_GRADLE_PATH).match(/versionCode (\d+)/)?.[1];

    expect(readXcodeSettingValues('CURRENT_PROJECT_VERSION')).toEqual([versionCode]);
  });

  test('starts the root component named in app.json', () => {
    expect(readCode('ios/Snellscope/SceneDelegate.swift')).toContain(
      `withModuleName: "${rootComponentName}"`,
    );
  });
});
