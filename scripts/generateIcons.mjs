// Renders the app icons and the launch screens of both platforms from one SVG.
import { Buffer } from 'node:buffer';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { runPackageBinary } from './runPackageBinary.mjs';

const SOURCE_PATH = 'assets/icon/icon.svg';
const IOS_ICON_PATH = 'ios/Snellscope/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const INTERMEDIATE_DIRECTORY = 'build/icons';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ADAPTIVE_LAYER_DP = 108;
const ADAPTIVE_VIEWPORT_DP = 72;
const LEGACY_ICON_DP = 48;
const LAUNCH_LOGO_DP = 132;
const FULL_SIZE_PX = 1024;
const CANVAS_COLOR = '#070A12';

/** Renders the top-level SVG element `layerId` alone, uncropped. */
function renderLayer(layerId, sizePx) {
  const stylesheet = `svg > rect, svg > g { display: none } #${layerId} { display: inline }`;
  return sharp(SOURCE_PATH, { svg: { stylesheet } }).resize(sizePx);
}

/** Renders the color icon, cropped to the viewport of an adaptive icon. */
function renderSquareIcon(sizePx) {
  const marginPx = Math.round((sizePx * (ADAPTIVE_LAYER_DP / ADAPTIVE_VIEWPORT_DP - 1)) / 2);
  return sharp(SOURCE_PATH)
    .resize(sizePx + 2 * marginPx)
    .extract({ left: marginPx, top: marginPx, width: sizePx, height: sizePx });
}

function renderRoundedIcon(sizePx, cornerRadiusPx) {
  const maskSvg = `<svg width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${cornerRadiusPx}" />
  </svg>`;
  return renderSquareIcon(sizePx).composite([{ input: Buffer.from(maskSvg), blend: 'dest-in' }]);
}

async function writeIosIcon() {
  // App Store Connect rejects an icon with an alpha channel. Xcode derives the smaller sizes.
  await renderSquareIcon(FULL_SIZE_PX).removeAlpha().toFile(IOS_ICON_PATH);
}

async function writeAndroidIcons(density, scale) {
  const directory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  const legacyPx = LEGACY_ICON_DP * scale;
  const layerPx = ADAPTIVE_LAYER_DP * scale;

  mkdirSync(directory, { recursive: true });
  await renderRoundedIcon(legacyPx, legacyPx / 5).toFile(`${directory}/ic_launcher.png`);
  await renderRoundedIcon(legacyPx, legacyPx / 2).toFile(`${directory}/ic_launcher_round.png`);
  await renderLayer('foreground', layerPx).toFile(`${directory}/ic_launcher_foreground.png`);
  await renderLayer('monochrome', layerPx).toFile(`${directory}/ic_launcher_monochrome.png`);
}

async function writeLaunchScreens() {
  const logoPath = `${INTERMEDIATE_DIRECTORY}/launch-logo.png`;

  mkdirSync(INTERMEDIATE_DIRECTORY, { recursive: true });
  await renderRoundedIcon(FULL_SIZE_PX, FULL_SIZE_PX / 2).toFile(logoPath);
  runPackageBinary('react-native-bootsplash', [
    'generate',
    logoPath,
    '--platforms=android,ios',
    `--background=${CANVAS_COLOR}`,
    `--logo-width=${LAUNCH_LOGO_DP}`,
    // These assets serve only useHideAnimation, which the app does not use.
    `--assets-output=${INTERMEDIATE_DIRECTORY}/bootsplash`,
  ]);
}

await writeIosIcon();
for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  await writeAndroidIcons(density, scale);
}
await writeLaunchScreens();
