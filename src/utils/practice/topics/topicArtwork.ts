import type { Artwork, IllustrationId } from '../../../types/lesson';
import type { InputValues } from '../../../types/simulation';
import {
  buildImageScene,
  createImageModel,
  fitImageLayout,
} from '../../simulations/images/imageScene';

export const MIXED_ARTWORK: Artwork = {
  kind: 'simulation',
  simulationId: 'prism',
  values: { apexDeg: 45, entryDeg: 38 },
  materialIds: { material: 'sf11-glass' },
};

export function createIllustrationArtwork(illustrationId: IllustrationId): Artwork {
  return { kind: 'illustration', illustrationId };
}

export function createExperimentArtwork(simulationId: string, values?: InputValues): Artwork {
  return { kind: 'simulation', simulationId, values };
}

export function createLensArtwork(focalLength: number, objectDistance: number): Artwork {
  const model = createImageModel(focalLength, objectDistance);
  return {
    kind: 'scene',
    description: 'Rays from an object pass through a lens.',
    buildScene(viewport) {
      const scene = buildImageScene(model, {}, fitImageLayout(model, viewport), viewport);
      // The dots of the focal points would cover a thumbnail's rays.
      return { ...scene, shapes: scene.shapes.filter(({ id }) => !id.startsWith('focus')) };
    },
  };
}
