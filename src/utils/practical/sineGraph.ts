import type { ChartData } from '../../types/chart';
import type { Point } from '../../types/geometry';
import type { MeasurementMethod } from '../../types/practical';
import { asinDeg, sinDeg } from '../math/angles';
import { memoizeLastCall } from '../math/memoize';
import { clampValue } from '../math/rounding';
import { createAxis } from '../scene/chart';
import { formatCount } from '../text/text';
import type { Analysis, Measurement } from './analyzeReadings';
import { getAxisTitles } from './resultText';

/** The axis grows with the readings only: a range fitted to a hidden index would reveal it. */
const MIN_X_EXTENT = 0.6;
/** A longer axis has too little space for a label at each tenth. */
const MAX_FINE_X_EXTENT = 0.8;

export interface GraphPoint {
  center: Point;
  /** The lower and upper ends of the two error bars. */
  min: Point;
  max: Point;
  status: Measurement['status'];
}

/** All coordinates are sines. */
interface SineGraph {
  /** Keeps its identity until the x axis grows, so that a keystroke does not redraw it. */
  axes: ChartData;
  points: GraphPoint[];
  /** Where the best-fit line, which starts at the origin, leaves the plot. */
  lineEnd: Point | null;
}

function offsetSines({ x, y }: Point, offsetDeg: number): Point {
  const offsetSine = (sine: number): number => sinDeg(clampValue(asinDeg(sine) + offsetDeg, 0, 90));
  return { x: offsetSine(x), y: offsetSine(y) };
}

const getAxes = memoizeLastCall((xExtent: number, method: MeasurementMethod): ChartData => ({
  xAxis: createAxis({ min: 0, max: xExtent }, xExtent > MAX_FINE_X_EXTENT ? 0.2 : 0.1),
  yAxis: createAxis({ min: 0, max: 1 }, 0.2),
  axisTitles: getAxisTitles(method),
  series: [],
}));

export function createSineGraph({ measurements, method, result }: Analysis): SineGraph {
  const points = measurements
    .filter(measurement => measurement !== null)
    .map(({ sines, status }) => ({
      center: sines,
      min: offsetSines(sines, -method.resolutionDeg),
      max: offsetSines(sines, method.resolutionDeg),
      status,
    }));
  const maxX = Math.max(MIN_X_EXTENT, ...points.map(({ max }) => max.x));
  const axes = getAxes(Math.ceil(maxX * 10) / 10, method);
  if (result === null) {
    return { axes, points, lineEnd: null };
  }
  const endX = Math.min(axes.xAxis.max, axes.yAxis.max / result.fit.slope);
  return { axes, points, lineEnd: { x: endX, y: result.fit.slope * endX } };
}

/** Describes the graph for screen readers, without its slope, which Mystery material hides. */
export function describeSineGraph({ measurements, result }: Analysis): string {
  const outlierCount = measurements.filter(measurement => measurement?.status === 'outlier').length;
  const content =
    result === null
      ? 'It has no line yet.'
      : `A line through the origin fits ${formatCount(result.fit.pointCount, 'reading')}, with ${outlierCount || 'none'} far from it.`;
  return `Graph of the sine of the angle outside the material against the sine of the angle inside it. ${content}`;
}
