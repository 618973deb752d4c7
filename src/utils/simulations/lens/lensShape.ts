// A symmetric lens, centered on the origin with its axis along x. Lengths are in centimeters.
import { asinDeg } from '../../math/angles';
import { computeSagitta } from '../../optics/faces';
import type { Surface } from '../../optics/surfaces';

export const LENS_HALF_HEIGHT_CM = 3;
/** At the rim of a convex lens, and at the middle of a concave one. */
const MIN_HALF_THICKNESS_CM = 0.12;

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
  { radiusCm, centerHalfThicknessCm, rimHalfThicknessCm }: LensShape,
  lensIndex: number,
  surroundingIndex: number,
): Surface[] {
  const lensInside = { insideIndex: lensIndex, outsideIndex: surroundingIndex };
  const lensOutside = { insideIndex: surroundingIndex, outsideIndex: lensIndex };

  /** `side` is 1 for the top rim and the right face, and -1 for their opposites. */
  function createRimAndFace(side: number): Surface[] {
    const x = side * rimHalfThicknessCm;
    const y = -side * LENS_HALF_HEIGHT_CM;
    const id = side > 0 ? 'back' : 'front';
    const rim: Surface = {
      ...lensInside,
      kind: 'flat',
      id: 'rim',
      start: { x: -x, y },
      end: { x, y },
    };
    if (radiusCm === null) {
      return [rim, { ...lensInside, kind: 'flat', id, start: { x, y }, end: { x, y: -y } }];
    }
    const halfSweepDeg = asinDeg(LENS_HALF_HEIGHT_CM / Math.abs(radiusCm));
    const face: Surface = {
      ...(radiusCm > 0 ? lensInside : lensOutside),
      kind: 'curved',
      id,
      center: { x: side * (centerHalfThicknessCm - radiusCm), y: 0 },
      radius: Math.abs(radiusCm),
      startDeg: (side * radiusCm > 0 ? 0 : 180) - halfSweepDeg,
      sweepDeg: 2 * halfSweepDeg,
    };
    return [rim, face];
  }

  return [-1, 1].flatMap(createRimAndFace);
}
