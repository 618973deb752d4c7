import { existsSync } from 'node:fs';
import {
  ANDROID_MANIFEST_PATH,
  INFO_PLIST_PATH,
  readPlist,
  readText,
  readXmlElements,
  resolveProjectPath,
} from './projectFiles';

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';

/** Lists the permissions whose manifest merger rule is `mergeRule`. "merge" requests one. */
function listPermissions(
  manifestPath: string,
  mergeRule: 'merge' | 'remove' = 'merge',
): (string | null)[] {
  return readXmlElements(manifestPath, 'uses-permission')
    .filter(element => (element.getAttribute('tools:node') ?? 'merge') === mergeRule)
    .map(element => element.getAttribute('android:name'));
}

function listLibraryManifestPaths(): string[] {
  return Object.keys(JSON.parse(readText('package.json')).dependencies)
    .flatMap(packageName => [
      `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
      `node_modules/${packageName}/ReactAndroid/src/main/AndroidManifest.xml`,
    ])
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)));
}

describe('Android permissions', () => {
  test.each([ANDROID_MANIFEST_PATH, RELEASE_MANIFEST_PATH])('%s requests none', manifestPath => {
    expect(listPermissions(manifestPath)).toEqual([]);
  });

  test.each(listLibraryManifestPaths())('library manifest %s requests none', manifestPath => {
    expect(listPermissions(manifestPath)).toEqual([]);
  });

  test('the release manifest removes INTERNET from merged manifests', () => {
    expect(listPermissions(RELEASE_MANIFEST_PATH, 'remove')).toContain(INTERNET_PERMISSION);
  });

  test('the debug manifest requests only INTERNET, for Metro', () => {
    expect(listPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
      INTERNET_PERMISSION,
    ]);
  });
});

describe('iOS permissions', () => {
  test('Info.plist has no usage description', () => {
    const keys = Object.keys(readPlist(INFO_PLIST_PATH));

    expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([]);
  });
});
