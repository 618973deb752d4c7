import type { Point, Viewport } from '../../../types/geometry';
import { cosDeg, sinDeg } from '../../math/angles';
import { computeDistance, getPolarPoint, interpolatePoints, movePoint } from '../../math/vectors';
import { getPrismVertices, type PrismVertices } from '../../optics/prism';

/** The space above the apex, for its label. */
const TOP_MARGIN_EM = 2.4;
const BOTTOM_MARGIN = 8;
const MAX_HALF_BASE_FRACTION = 0.32;
/** How far along its face the lower end of the ray is. */
const CROSSING_FRACTION = 0.46;
/** A smaller deviation has no point at which the two rays' lines cross. */
const MIN_DEVIATION_DEG = 1e-3;

/** The angles of one ray through a prism. Each is positive on the base's side of its normal. */
export interface PrismAngles {
  apexDeg: number;
  entryDeg: number;
  firstRefractionDeg: number;
  /** Undefined for a ray that is totally reflected at the second face. */
  exitDeg: number | undefined;
}

export interface PrismGeometry {
  corners: PrismVertices;
  entry: Point;
  exit: Point;
}

export function computePrismGeometry(
  { apexDeg, firstRefractionDeg }: PrismAngles,
  { width, height, labelFontSize }: Viewport,
): PrismGeometry {
  const top = Math.min(TOP_MARGIN_EM * labelFontSize, height / 6);
  const availableHeight = height - top - BOTTOM_MARGIN;
  const faceLength = Math.min(
    availableHeight / cosDeg(apexDeg / 2),
    (width * MAX_HALF_BASE_FRACTION) / sinDeg(apexDeg / 2),
  );
  const apex = {
    x: width * 0.44,
    y: top + (availableHeight - faceLength * cosDeg(apexDeg / 2)) / 2,
  };
  const [, rightDirection, leftDirection] = getPrismVertices(apexDeg);
  const right = movePoint(apex, rightDirection, faceLength);
  const left = movePoint(apex, leftDirection, faceLength);
  // By the sine rule, the ends of the inner ray are at distances from the apex in this ratio.
  const entryShare = cosDeg(apexDeg - firstRefractionDeg);
  const exitShare = cosDeg(firstRefractionDeg);
  const scale = CROSSING_FRACTION / Math.max(entryShare, exitShare);
  return {
    corners: [apex, right, left],
    entry: interpolatePoints(apex, left, entryShare * scale),
    exit: interpolatePoints(apex, right, exitShare * scale),
  };
}

/** Returns the point at which the lines of the incident and the emerging ray cross. */
export function locateDeviation(
  { entryDeg, firstRefractionDeg, apexDeg }: PrismAngles,
  deviationDeg: number,
  { entry, exit }: PrismGeometry,
): Point {
  if (Math.abs(sinDeg(deviationDeg)) < sinDeg(MIN_DEVIATION_DEG)) {
    return exit;
  }
  const secondBendDeg = deviationDeg - (entryDeg - firstRefractionDeg);
  const distance = (computeDistance(entry, exit) * sinDeg(secondBendDeg)) / sinDeg(deviationDeg);
  return getPolarPoint(entry, apexDeg / 2 - entryDeg, distance);
}
