// A symmetric lens, centered on the origin with its axis along x. Lengths are in centimeters.
import { computeSagitta } from '../../optics/faces';
import type { Surface } from '../../optics/surfaces';
import { createLensFaces } from '../bench/model/lensGeometry';

export const LENS_HALF_HEIGHT_CM = 3;
/** At the rim of a convex lens, and at the middle of a concave one. */
const MIN_HALF_THICKNESS_CM = 0.12;
/** In the order of `createLensFaces`. */
const FACE_IDS = ['front', 'rim', 'back', 'rim'];

export interface LensShape {
  /** The radius of both faces: positive when convex, negative when concave and null when flat. */
  radiusCm: number | null;
  centerHalfThicknessCm: number;
  rimHalfThicknessCm: number;
}

export function computeLensShape(radiusCm: number | null): LensShape {
  const sagittaCm = computeSagitta(radiusCm, 2 * LENS_HALF_HEIGHT_CM);
  return {
    radiusCm,
    centerHalfThicknessCm: MIN_HALF_THICKNESS_CM + Math.max(0, sagittaCm),
    rimHalfThicknessCm: MIN_HALF_THICKNESS_CM + Math.max(0, -sagittaCm),
  };
}

export function createLensSurfaces(
  { radiusCm, centerHalfThicknessCm }: LensShape,
  insideIndex: number,
  outsideIndex: number,
): Surface[] {
  const size = { diameter: 2 * LENS_HALF_HEIGHT_CM, thickness: 2 * centerHalfThicknessCm };
  const faces = createLensFaces({
    kind: 'lens',
    ...size,
    frontRadius: radiusCm,
    backRadius: radiusCm,
  });
  return faces.map((face, index) => ({
    id: FACE_IDS[index] ?? 'rim',
    face,
    insideIndex,
    outsideIndex,
  }));
}
