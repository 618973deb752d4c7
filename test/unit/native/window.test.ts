import {
  APP_DELEGATE_PATH,
  INFO_PLIST_PATH,
  readAndroidResource,
  readCode,
  readManifestAttribute,
  readPlist,
  readText,
} from './projectFiles';

describe('Android window', () => {
  test('is not locked to an orientation', () => {
    expect(readManifestAttribute('activity', 'android:screenOrientation')).toBeNull();
  });

  test.each(['navigation', 'orientation', 'screenSize', 'uiMode'])(
    'is not recreated when %s changes',
    changeName => {
      const handledChanges = readManifestAttribute('activity', 'android:configChanges')?.split('|');

      expect(handledChanges).toContain(changeName);
    },
  );

  test('resizes for the keyboard', () => {
    expect(readManifestAttribute('activity', 'android:windowSoftInputMode')).toBe('adjustResize');
  });

  test('is edge-to-edge on every Android version', () => {
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  test('opts out of predictive back, which React Navigation does not support', () => {
    expect(readManifestAttribute('application', 'android:enableOnBackInvokedCallback')).toBe(
      'false',
    );
  });

  test('is not mirrored in right-to-left locales, which would reverse the formulas', () => {
    expect(readManifestAttribute('application', 'android:supportsRtl')).not.toBe('true');
  });

  test('replaces the default background color', () => {
    expect(readAndroidResource('values/styles.xml', 'item', 'android:windowBackground')).toBe(
      '@color/window_background',
    );
  });
});

describe('iOS window', () => {
  const infoPlist = readPlist(INFO_PLIST_PATH);

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    '%s has portrait and landscape',
    key => {
      expect(infoPlist[key]).toEqual(
        expect.arrayContaining([
          'UIInterfaceOrientationPortrait',
          'UIInterfaceOrientationLandscapeLeft',
          'UIInterfaceOrientationLandscapeRight',
        ]),
      );
    },
  );

  test('leaves the status bar to the root view controller', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('replaces the default background color of the root view', () => {
    expect(readCode(APP_DELEGATE_PATH)).toContain(
      'rootView.backgroundColor = UIColor(named: "WindowBackground")',
    );
  });
});
