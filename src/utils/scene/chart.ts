import type { ChartAxis, ChartData } from '../../types/chart';
import type { Point, Rectangle } from '../../types/geometry';
import type { NumberRange } from '../../types/simulation';
import { formatFixed } from '../text/formatting';
import { countDecimals } from '../math/rounding';

const MAX_INTERVAL_COUNT = 4;

/** Creates an axis that covers `range`, with a tick at each multiple of `step`. */
export function createAxis(range: NumberRange, step: number, unit = ''): ChartAxis {
  const firstMultiple = Math.floor(range.min / step);
  const lastMultiple = Math.max(firstMultiple + 1, Math.ceil(range.max / step));
  const ticks = Array.from({ length: lastMultiple - firstMultiple + 1 }, (_, index) => {
    const value = (firstMultiple + index) * step;
    return { value, label: formatFixed(value, countDecimals(step)) + unit };
  });
  return { min: firstMultiple * step, max: lastMultiple * step, ticks };
}

/** Creates an axis whose step is 1, 2 or 5 times a power of ten, and at least `minStep`. */
export function fitAxis(values: readonly number[], minStep: number, unit = ''): ChartAxis {
  const range = { min: Math.min(...values), max: Math.max(...values) };
  const exactStep = Math.max(minStep, (range.max - range.min) / MAX_INTERVAL_COUNT);
  const powerOfTen = 10 ** Math.floor(Math.log10(exactStep));
  const multiplier = [1, 2, 5].find(candidate => candidate * powerOfTen >= exactStep) ?? 10;
  return createAxis(range, multiplier * powerOfTen, unit);
}

/** Evaluates `computeY` at evenly spaced values of x, including both ends of `range`. */
export function sampleCurve(
  { min, max }: NumberRange,
  computeY: (x: number) => number,
  intervalCount = 90,
): Point[] {
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const x = index === intervalCount ? max : min + ((max - min) * index) / intervalCount;
    return { x, y: computeY(x) };
  });
}

/** Converts `point` from data coordinates to a position in `plotArea`. */
export function projectChartPoint(
  point: Point,
  { xAxis, yAxis }: Pick<ChartData, 'xAxis' | 'yAxis'>,
  plotArea: Rectangle,
): Point {
  return {
    x: plotArea.x + (plotArea.width * (point.x - xAxis.min)) / (xAxis.max - xAxis.min),
    y: plotArea.y + (plotArea.height * (yAxis.max - point.y)) / (yAxis.max - yAxis.min),
  };
}
