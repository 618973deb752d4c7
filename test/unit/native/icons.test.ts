import sharp from 'sharp';
import { ANDROID_RESOURCE_DIRECTORY, readXmlElements, resolveProjectPath } from './projectFiles';

describe('iOS icon', () => {
  const iconPath = resolveProjectPath(
    'ios/Snellscope/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  test('is 1024 pixels square', async () => {
    expect(await sharp(iconPath).metadata()).toMatchObject({ width: 1024, height: 1024 });
  });

  test('has no alpha channel', async () => {
    expect(await sharp(iconPath).metadata()).toMatchObject({ hasAlpha: false });
  });
});

describe.each(['foreground', 'monochrome'])('Android %s layer', layerName => {
  test.each(['ic_launcher', 'ic_launcher_round'])('is part of the adaptive %s', iconName => {
    const iconPath = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${iconName}.xml`;

    const [layer] = readXmlElements(iconPath, layerName);

    expect(layer?.getAttribute('android:drawable')).toBe(`@mipmap/ic_launcher_${layerName}`);
  });

  test.each([
    ['mdpi', 108],
    ['hdpi', 162],
    ['xhdpi', 216],
    ['xxhdpi', 324],
    ['xxxhdpi', 432],
  ])('at %s is %i pixels square', async (density, expectedPx) => {
    const layerPath = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_${layerName}.png`;

    const metadata = await sharp(resolveProjectPath(layerPath)).metadata();

    expect(metadata).toMatchObject({ width: expectedPx, height: expectedPx });
  });
});
