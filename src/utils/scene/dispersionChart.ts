import type { ChartAxis, ChartData, ChartSeries } from '../../types/chart';
import type { Material } from '../../types/material';
import type { NumberRange } from '../../types/simulation';
import { hasInfraredIndex, isBuiltIn } from '../materials/materialGroups';
import { createMaterialMedium } from '../materials/media';
import { countDecimals } from '../math/rounding';
import { computeIndexAtWavelength, DEFAULT_CAUCHY_B } from '../optics/dispersion';
import { RED_LINE, SPECTRUM_RANGE_NM, VIOLET_LINE } from '../optics/spectrum';
import { formatFixed } from '../text/formatting';
import { createAxis, fitAxis, sampleCurve } from './chart';

/** Resolves the dispersion of a gas. */
const MIN_INDEX_STEP = 1e-6;

/** Returns false where the chart would be a flat line, or no visible light passes. */
export function hasDispersionChart(material: Material): boolean {
  return material.nD > 1 && material.cauchyB > 0 && !hasInfraredIndex(material);
}

function computeIndex(material: Material, wavelengthNm: number): number {
  return computeIndexAtWavelength(createMaterialMedium(material), wavelengthNm);
}

function createWavelengthAxis(): ChartAxis {
  const axis = createAxis(SPECTRUM_RANGE_NM, 100);
  const ticks = axis.ticks.map(tick =>
    tick.value === axis.max ? { ...tick, label: `${tick.label} nm` } : tick,
  );
  return { ...axis, ticks };
}

type CurveSection = NumberRange & Pick<ChartSeries, 'id' | 'style'>;

function getCurveSections(material: Material): CurveSection[] {
  const fitRange = isBuiltIn(material) ? material.fitRangeNm : null;
  if (fitRange === null) {
    return [{ id: 'estimate', style: 'dashed', ...SPECTRUM_RANGE_NM }];
  }
  const sections: CurveSection[] = [
    { id: 'shortEstimate', style: 'dashed', min: SPECTRUM_RANGE_NM.min, max: fitRange.min },
    { id: 'fit', style: 'solid', ...fitRange },
    { id: 'longEstimate', style: 'dashed', min: fitRange.max, max: SPECTRUM_RANGE_NM.max },
  ];
  return sections.filter(({ min, max }) => min < max);
}

/** Plots index against wavelength: solid where fitted to measurements, dashed where estimated. */
export function createDispersionChart(material: Material): ChartData {
  const series = getCurveSections(material).map(({ id, style, ...range }): ChartSeries => ({
    id,
    style,
    color: 'spectrum',
    points: sampleCurve(range, wavelengthNm => computeIndex(material, wavelengthNm)),
  }));
  const indices = series.flatMap(({ points }) => points.map(point => point.y));
  return { xAxis: createWavelengthAxis(), yAxis: fitAxis(indices, MIN_INDEX_STEP), series };
}

/** Says how far the curve can be trusted. */
export function describeDispersionBasis(material: Material): string {
  if (!isBuiltIn(material)) {
    return material.cauchyB === DEFAULT_CAUCHY_B
      ? 'An estimate that uses the dispersion of ordinary glass.'
      : 'An estimate from the dispersion (B) that you entered.';
  }
  const { dispersionBasis, fitRangeNm } = material;
  if (fitRangeNm === null) {
    return dispersionBasis === 'fromAbbe'
      ? 'An estimate from the Abbe number.'
      : 'An estimate that uses the dispersion of ordinary glass, because the source gives only one index.';
  }
  const { min, max } = fitRangeNm;
  return min > SPECTRUM_RANGE_NM.min || max < SPECTRUM_RANGE_NM.max
    ? `Fitted to measurements from ${min} to ${max} nm. The dashed line is an estimate.`
    : 'Fitted to measurements across the visible spectrum.';
}

/** Describes the chart in a sentence for screen readers. */
export function describeDispersionChart(material: Material): string {
  const decimalCount = Math.max(3, countDecimals(material.nD));
  const [violetEnd, redEnd] = [VIOLET_LINE, RED_LINE].map(
    ({ name, wavelengthNm }) =>
      `${formatFixed(computeIndex(material, wavelengthNm), decimalCount)} for ${name} light`,
  );
  return `Chart of the index against wavelength: ${violetEnd} and ${redEnd}.`;
}
