import type { Artwork, IllustrationId } from '../../../types/lesson';
import { computeThinLensImage } from '../../optics/thinLens';
import { createImageDiagram } from '../drawing/imageDiagram';

export const MIXED_ARTWORK: Artwork = {
  kind: 'simulation',
  simulationId: 'prism',
  values: { apexDeg: 45, entryDeg: 38 },
  materialIds: { material: 'sf11-glass' },
};

export function createIllustrationArtwork(illustrationId: IllustrationId): Artwork {
  return { kind: 'illustration', illustrationId };
}

export function createExperimentArtwork(simulationId: string): Artwork {
  return { kind: 'simulation', simulationId };
}

export function createLensArtwork(
  focalLengthCm: number,
  objectDistanceCm: number,
  objectHeightCm: number,
): Artwork {
  const image = computeThinLensImage(focalLengthCm, objectDistanceCm);
  if (image.kind !== 'finite') {
    throw new RangeError(`objectDistanceCm ${objectDistanceCm} must differ from focalLengthCm`);
  }
  return createImageDiagram(
    { focalLengthCm, objectDistanceCm, objectHeightCm },
    { distanceCm: image.imageDistance, heightCm: image.magnification * objectHeightCm },
  );
}
