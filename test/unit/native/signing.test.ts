import { APP_GRADLE_PATH, readCode, readText } from './projectFiles';

describe('Android release signing', () => {
  const buildScript = readCode(APP_GRADLE_PATH);

  test.each([
    'SNELLSCOPE_UPLOAD_STORE_FILE',
    'SNELLSCOPE_UPLOAD_STORE_PASSWORD',
    'SNELLSCOPE_UPLOAD_KEY_ALIAS',
    'SNELLSCOPE_UPLOAD_KEY_PASSWORD',
  ])('reads the Gradle property %s', propertyName => {
    expect(buildScript).toContain(`project.property("${propertyName}")`);
  });

  test('uses no signing configuration other than the release one', () => {
    const releaseBuildType = buildScript.match(/buildTypes \{.*?release \{(.*)/s)?.[1];

    expect(releaseBuildType?.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  test('has no credentials in the committed Gradle properties', () => {
    expect(readText('android/gradle.properties')).not.toContain('SNELLSCOPE_UPLOAD');
  });
});
