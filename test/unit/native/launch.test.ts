import { readdirSync } from 'node:fs';
import {
  APP_DELEGATE_PATH,
  INFO_PLIST_PATH,
  MAIN_ACTIVITY_PATH,
  listXcodePhaseFiles,
  readCode,
  readManifestAttribute,
  readPlist,
  resolveProjectPath,
} from './projectFiles';

function selectSwiftFiles(fileNames: string[]): string[] {
  return fileNames.filter(fileName => fileName.endsWith('.swift')).sort();
}

describe('Android launch', () => {
  test('starts in the launch-screen theme', () => {
    expect(readManifestAttribute('activity', 'android:theme')).toBe('@style/BootTheme');
  });

  test('initializes the launch screen before super.onCreate', () => {
    expect(readCode(MAIN_ACTIVITY_PATH)).toMatch(/RNBootSplash\.init\(.*super\.onCreate\(/s);
  });

  test('sets the fragment factory of react-native-screens before super.onCreate', () => {
    expect(readCode(MAIN_ACTIVITY_PATH)).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate\(/s,
    );
  });
});

describe('iOS launch', () => {
  test('starts with the launch-screen storyboard', () => {
    expect(readPlist(INFO_PLIST_PATH).UILaunchStoryboardName).toBe('BootSplash');
  });

  test('covers the root view with the same storyboard', () => {
    expect(readCode(APP_DELEGATE_PATH)).toContain('RNBootSplash.initWithStoryboard("BootSplash"');
  });

  test.each(['BootSplash.storyboard', 'Colors.xcassets', 'Images.xcassets'])(
    'copies %s into the app',
    fileName => {
      expect(listXcodePhaseFiles('Resources')).toContain(fileName);
    },
  );

  test('uses the scene life cycle', () => {
    expect(readPlist(INFO_PLIST_PATH).UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  test('has every Swift file in the Sources phase', () => {
    const expectedFiles = selectSwiftFiles(readdirSync(resolveProjectPath('ios/Snellscope')));

    expect(selectSwiftFiles(listXcodePhaseFiles('Sources'))).toEqual(expectedFiles);
  });
});
