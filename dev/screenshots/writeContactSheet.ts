import path from 'node:path';
import sharp from 'sharp';

const SHEET = { width: 2000, height: 1000, channels: 3, background: '#7C8391' } as const;

const TILES = [
  { variantName: '390x844-dark', left: 0, top: 0, width: 390 },
  { variantName: '390x844-light', left: 400, top: 0, width: 390 },
  { variantName: 'large-text-dark', left: 800, top: 0, width: 390 },
  { variantName: '320x568-light', left: 1200, top: 0, width: 320 },
  { variantName: '820x1180-dark', left: 1570, top: 0, width: 430 },
  { variantName: '844x390-light', left: 1200, top: 628, width: 800 },
];

/** Writes `<sceneDirectory>.png`, which shows the scene at every size side by side. */
export async function writeContactSheet(sceneDirectory: string): Promise<void> {
  const layers = await Promise.all(
    TILES.map(async ({ variantName, width, ...position }) => {
      const image = sharp(path.join(sceneDirectory, `${variantName}.png`));
      return { input: await image.resize({ width }).toBuffer(), ...position };
    }),
  );
  await sharp({ create: SHEET }).composite(layers).toFile(`${sceneDirectory}.png`);
}
