import type { Step } from '../../types/formula';
import type { MeasurementMethod } from '../../types/practical';
import { createStep, formatTex } from '../formulas/steps';
import { describeMedium } from '../materials/media';
import { clampValue, countSignificantDecimals } from '../math/rounding';
import { formatFixed, formatIndex, formatSignificant } from '../text/formatting';
import type { IndexResult } from './analyzeReadings';

const DEFAULT_DECIMAL_COUNT = 3;
export const FULL_DECIMAL_COUNT = 4;
/** Enough for each step of the working to follow from the digits of the previous one. */
const SUM_DIGIT_COUNT = 6;

/** Returns null for an uncertainty that rounds to 0, as that of repeated equal readings does. */
export function getReportedUncertainty({ uncertainty }: IndexResult): number | null {
  return uncertainty !== null && uncertainty >= 0.5 * 10 ** -FULL_DECIMAL_COUNT
    ? uncertainty
    : null;
}

/** Rounds the uncertainty to one digit, or two if the first is 1 or 2, and the index to match. */
export function formatIndexResult(result: IndexResult): string {
  const uncertainty = getReportedUncertainty(result);
  if (uncertainty === null) {
    return formatFixed(result.refractiveIndex, DEFAULT_DECIMAL_COUNT);
  }
  const digitCount = /^[12]/.test(uncertainty.toExponential(1)) ? 2 : 1;
  const decimalCount = clampValue(
    countSignificantDecimals(uncertainty, digitCount),
    0,
    FULL_DECIMAL_COUNT,
  );
  return `${formatFixed(result.refractiveIndex, decimalCount)} ± ${formatFixed(uncertainty, decimalCount)}`;
}

/** The sine in the material is always x, so that the slope is the material's relative index. */
export function getAxisTitles({ direction }: MeasurementMethod): { x: string; y: string } {
  return direction === 'intoMaterial' ? { x: 'sin θ₂', y: 'sin θ₁' } : { x: 'sin θ₁', y: 'sin θ₂' };
}

export function describeDirection({ direction, otherMedium }: MeasurementMethod): string {
  return direction === 'intoMaterial'
    ? `From ${describeMedium(otherMedium)} into the material`
    : `From the material into ${describeMedium(otherMedium)}`;
}

/** Returns the working of a report: the slope, its standard error and the index. */
export function createResultSteps(result: IndexResult, method: MeasurementMethod): Step[] {
  const { fit } = result;
  const productSum = formatSignificant(fit.productSum, SUM_DIGIT_COUNT);
  const squareSum = formatSignificant(fit.squareSum, SUM_DIGIT_COUNT);
  const slope = formatFixed(fit.slope, FULL_DECIMAL_COUNT);
  const ratio = formatTex`\frac{Σxy}{Σx^2} = \frac{${productSum}}{${squareSum}}`;
  const slopeStep = createStep('Slope', 'm', ratio, slope);

  function createIndexStep(slopeNotation: string): Step {
    const otherIndex = formatIndex(method.otherMedium.refractiveIndex);
    const notation = `n = ${otherIndex} × ${slopeNotation} = \\result{${formatIndexResult(result)}}`;
    return { label: 'Index', notation };
  }

  if (fit.standardError === null || getReportedUncertainty(result) === null) {
    return [slopeStep, createIndexStep(slope)];
  }
  const standardError = formatFixed(fit.standardError, FULL_DECIMAL_COUNT);
  const variance = `\\frac{${formatSignificant(fit.residualSquareSum)}}{${fit.pointCount - 1} × ${squareSum}}`;
  const root = formatTex`\sqrt{\frac{Σ(y - mx)^2}{(N - 1) Σx^2}} = \sqrt{${variance}}`;
  const errorStep = createStep('Its error', 'Δm', root, standardError);
  return [slopeStep, errorStep, createIndexStep(`(${slope} ± ${standardError})`)];
}
