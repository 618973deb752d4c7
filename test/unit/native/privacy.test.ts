import {
  ANDROID_RESOURCE_DIRECTORY,
  APP_DELEGATE_PATH,
  listXcodePhaseFiles,
  readCode,
  readManifestAttribute,
  readPlist,
  readXmlElements,
} from './projectFiles';

describe('Android backup', () => {
  test('is disabled in the manifest', () => {
    expect(readManifestAttribute('application', 'android:allowBackup')).toBe('false');
  });

  test('follows the data extraction rules from Android 12', () => {
    expect(readManifestAttribute('application', 'android:dataExtractionRules')).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test.each([
    ['cloud-backup', ['root', 'file', 'database', 'sharedpref']],
    ['device-transfer', []],
  ])('%s excludes the domains %j', (sectionName, expectedDomains) => {
    const rulesPath = `${ANDROID_RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`;

    const excludedDomains = readXmlElements(rulesPath, 'exclude')
      .filter(rule => rule.parentNode?.nodeName === sectionName)
      .filter(rule => rule.getAttribute('path') === '.')
      .map(rule => rule.getAttribute('domain'));

    expect(excludedDomains).toEqual(expectedDomains);
  });
});

describe('iOS backup', () => {
  test('AppDelegate excludes the records at launch', () => {
    expect(readCode(APP_DELEGATE_PATH)).toContain('excludeRecordsFromBackup()');
  });
});

describe('iOS privacy manifest', () => {
  const privacyManifest = readPlist('ios/Snellscope/PrivacyInfo.xcprivacy');

  test('declares no collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  test('declares no tracking', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('is copied into the app', () => {
    expect(listXcodePhaseFiles('Resources')).toContain('PrivacyInfo.xcprivacy');
  });
});
