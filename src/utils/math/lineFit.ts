import type { Point } from '../../types/geometry';
import { sumValues } from './collections';

export interface LineFit {
  slope: number;
  /** The standard error of `slope`, with N − 1 degrees of freedom. Null for one point. */
  standardError: number | null;
  pointCount: number;
  /** Σxy. */
  productSum: number;
  /** Σx². */
  squareSum: number;
  /** Σ(y − slope · x)². */
  residualSquareSum: number;
}

/** Fits y = slope · x by least squares. Returns null when every x is 0. */
export function fitLineThroughOrigin(points: readonly Point[]): LineFit | null {
  const squareSum = sumValues(points.map(({ x }) => x * x));
  if (squareSum === 0) {
    return null;
  }
  const pointCount = points.length;
  const productSum = sumValues(points.map(({ x, y }) => x * y));
  const slope = productSum / squareSum;
  const residualSquareSum = sumValues(points.map(({ x, y }) => (y - slope * x) ** 2));
  const standardError =
    pointCount > 1 ? Math.sqrt(residualSquareSum / ((pointCount - 1) * squareSum)) : null;
  return { slope, standardError, pointCount, productSum, squareSum, residualSquareSum };
}
