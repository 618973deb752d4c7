import type { Point } from './geometry';
import type { NumberRange } from './simulation';

interface AxisTick {
  value: number;
  label: string;
}

export interface ChartAxis extends NumberRange {
  ticks: readonly AxisTick[];
}

export interface ChartSeries {
  id: string;
  /** In data coordinates. */
  points: readonly Point[];
  /** `spectrum` colors the line by x, which must be a wavelength in nm. */
  color: 'accentText' | 'refractionAngle' | 'textMuted' | 'spectrum';
  style: 'solid' | 'dashed';
}

export interface ChartData {
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  series: readonly ChartSeries[];
  /** For a graph that values are read from. It also gets vertical grid lines. */
  axisTitles?: { x: string; y: string };
}
