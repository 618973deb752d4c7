import type { Point } from '../../types/geometry';
import { asinDeg } from '../math/angles';
import { findMinimum, sumValues } from '../math/collections';

/** Of two readings that disagree, neither can be identified as the wrong one. */
const MIN_POINT_COUNT = 3;
/** A smaller residual is ordinary scatter for a ray box and a protractor. */
const MIN_OUTLIER_RESIDUAL_DEG = 3;
/** Three standard deviations of a normal distribution, in median absolute residuals. */
const MEDIAN_RESIDUAL_FACTOR = 4.5;

/** Returns the change of the smaller angle, which is the better conditioned, that reaches the line. */
function computeResidualDeg({ x, y }: Point, slope: number): number {
  return Math.abs(slope >= 1 ? asinDeg(x) - asinDeg(y / slope) : asinDeg(y) - asinDeg(x * slope));
}

function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  const middleValues = sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return sumValues(middleValues) / middleValues.length;
}

function computeTruncatedLoss(residualsDeg: readonly number[]): number {
  return sumValues(residualsDeg.map(residual => Math.min(residual, MIN_OUTLIER_RESIDUAL_DEG)));
}

/**
 * Returns the `points` of sines that are far from the line on which the others agree. An outlier
 * attracts the least-squares line, so the reference is the best line through one of the points.
 */
export function findOutliers(points: readonly Point[]): Point[] {
  const slopes = points.filter(({ x }) => x > 0).map(({ x, y }) => y / x);
  if (points.length < MIN_POINT_COUNT || slopes.length === 0) {
    return [];
  }
  const referenceSlope =
    findMinimum(slopes, slope =>
      computeTruncatedLoss(points.map(point => computeResidualDeg(point, slope))),
    ) ?? 1;
  const medianDeg = computeMedian(points.map(point => computeResidualDeg(point, referenceSlope)));
  const thresholdDeg = Math.max(MIN_OUTLIER_RESIDUAL_DEG, MEDIAN_RESIDUAL_FACTOR * medianDeg);
  return points.filter(point => computeResidualDeg(point, referenceSlope) > thresholdDeg);
}
