import type { ChartData, ChartSeries } from '../../types/chart';
import type { Point } from '../../types/geometry';
import { sinDeg } from '../math/angles';
import { createAxis } from '../scene/chart';
import { formatFixed } from '../text/formatting';
import { roundToDecimals } from '../math/rounding';
import { AIR_INDEX, refractRay } from '../optics/snell';

/** The most decimals that `formatInputAngle` shows. */
const INCIDENCE_DECIMAL_COUNT = 3;
const SINE_DECIMAL_COUNT = 3;
/** The axis grows with the readings only, because a range fitted to the index would reveal it. */
const MIN_REFRACTION_SINE_EXTENT = 0.6;

export interface Reading {
  incidenceDeg: number;
  refractionDeg: number;
}

/** Returns the angles of a ray from air as the canvas shows them, θ2 to `precision` decimals. */
export function takeReading(
  refractiveIndex: number,
  incidenceDeg: number,
  precision: number,
): Reading {
  const refraction = refractRay(AIR_INDEX, refractiveIndex, incidenceDeg);
  if (refraction.kind !== 'refracted') {
    throw new Error(`Expected refractiveIndex >= ${AIR_INDEX}; received ${refractiveIndex}`);
  }
  return {
    incidenceDeg: roundToDecimals(incidenceDeg, INCIDENCE_DECIMAL_COUNT),
    refractionDeg: roundToDecimals(refraction.refractionDeg, precision),
  };
}

export function formatSine(angleDeg: number): string {
  return formatFixed(sinDeg(angleDeg), SINE_DECIMAL_COUNT);
}

/** Returns sin θ2 as x and sin θ1 as y, so that the slope is the refractive index. */
function computeSines({ incidenceDeg, refractionDeg }: Reading): Point {
  return { x: sinDeg(refractionDeg), y: sinDeg(incidenceDeg) };
}

/** Fits a line through the origin by least squares. Returns null when no reading has θ2 > 0. */
export function fitSlope(readings: readonly Reading[]): number | null {
  const points = readings.map(computeSines);
  const sumOfProducts = points.reduce((sum, { x, y }) => sum + x * y, 0);
  const sumOfSquares = points.reduce((sum, { x }) => sum + x * x, 0);
  return sumOfSquares === 0 ? null : sumOfProducts / sumOfSquares;
}

export function createReadingsChart(readings: readonly Reading[]): ChartData {
  const points = readings.map(computeSines);
  const maxX = Math.max(MIN_REFRACTION_SINE_EXTENT, ...points.map(point => point.x));
  const xAxis = createAxis({ min: 0, max: maxX }, 0.2);
  const yAxis = createAxis({ min: 0, max: 1 }, 0.2);
  const series: ChartSeries[] = [{ id: 'readings', points, color: 'accentText', style: 'dots' }];

  const slope = fitSlope(readings);
  if (slope !== null) {
    const endX = Math.min(xAxis.max, yAxis.max / slope);
    const linePoints = [
      { x: 0, y: 0 },
      { x: endX, y: slope * endX },
    ];
    series.unshift({ id: 'fit', points: linePoints, color: 'textMuted', style: 'dashed' });
  }
  return { xAxis, yAxis, series };
}
