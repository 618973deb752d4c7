import { LESSONS } from '../../../src/api/lessons';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { Artwork } from '../../../src/types/lesson';
import type { SceneRay } from '../../../src/types/scene';
import { computeDistance } from '../../../src/utils/math/vectors';
import { createViewport } from '../../../src/utils/scene/viewport';
import { buildArtworkScene } from '../../../src/utils/lessons/artworkScenes';

const VIEWPORT = createViewport({ width: 64, height: 52 }, 'thumbnail');

function buildRays(artwork: Artwork): SceneRay[] {
  return buildArtworkScene(artwork, getBuiltInMedium, VIEWPORT).rays;
}

function measureCrestSpacing(rayId: string): number {
  const rays = buildRays({ kind: 'illustration', illustrationId: 'wavefronts' });
  const [first, second] = rays.filter(ray => ray.id.startsWith(`${rayId}-crest`));
  return computeDistance(first!.start, second!.start);
}

test.each(LESSONS)('the thumbnail of $id has finite coordinates', ({ thumbnail }) => {
  const points = buildRays(thumbnail).flatMap(({ start, end }) => [start, end]);

  expect(points.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
});

test('the crests are closer together in water by the factor of its index', () => {
  expect(measureCrestSpacing('incident') / measureCrestSpacing('refracted')).toBeCloseTo(1.333);
});
