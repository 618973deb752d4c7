import {
  ANDROID_MANIFEST_PATH,
  INFO_PLIST_PATH,
  MAIN_ACTIVITY_PATH,
  readCode,
  readManifestAttribute,
  readPlist,
  readXmlElements,
} from './projectFiles';

const SCENE_DELEGATE_PATH = 'ios/Snellscope/SceneDelegate.swift';

test('Android opens snellscope links from other apps', () => {
  const filter = readXmlElements(ANDROID_MANIFEST_PATH, 'intent-filter').at(-1);

  const values = Array.from(
    filter?.getElementsByTagName('*') ?? [],
    element => element.getAttribute('android:name') ?? element.getAttribute('android:scheme'),
  );

  expect(values).toEqual([
    'android.intent.action.VIEW',
    'android.intent.category.DEFAULT',
    'android.intent.category.BROWSABLE',
    'snellscope',
  ]);
});

test('Android delivers a link to the running activity', () => {
  expect(readManifestAttribute('activity', 'android:launchMode')).toBe('singleTask');
});

test('Android keeps a link that arrives before JavaScript runs', () => {
  expect(readCode(MAIN_ACTIVITY_PATH)).toMatch(/fun onNewIntent[^}]*setIntent\(intent\)/);
});

test('a recreated Android activity does not open its first link again', () => {
  expect(readCode(MAIN_ACTIVITY_PATH)).toMatch(
    /savedInstanceState != null[^}]*intent\.data = null/,
  );
});

test('iOS registers the scheme', () => {
  expect(readPlist(INFO_PLIST_PATH).CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: ['snellscope'] },
  ]);
});

test.each([
  ['cold', /launchOptions: connectionOptions\.urlContexts\.first\.map/],
  ['warm', /openLinks\(urlContexts\)[^]*RCTLinkingManager\.application\(/],
  ['reconnected', /openLinks\(connectionOptions\.urlContexts\)/],
])('the iOS scene passes the link of a %s start to React Native', (_description, pattern) => {
  expect(readCode(SCENE_DELEGATE_PATH)).toMatch(pattern);
});
