import type { Reading } from '../../../types/practical';
import { sumValues } from '../../math/collections';
import { roundToDecimals } from '../../math/rounding';
import { AIR_INDEX, computeRefractionAngle } from '../../optics/snell';
import { formatAngle, formatFixed, formatInputAngle } from '../../text/formatting';
import {
  analyzeReadings,
  listFittedMeasurements,
  type Analysis,
  type Measurement,
} from '../analyzeReadings';
import { computePercentDifference } from '../materialComparison';
import { DEFAULT_METHOD } from '../practicals';

const MAX_EXCELLENT_ERROR_PERCENT = 1;
const MAX_CLOSE_ERROR_PERCENT = 5;
/** An answer within this of a value is taken to come from it, as one rounded to 2 decimals is. */
const MAX_ROUNDING_PERCENT = 0.7;
/** A larger error of θ2 is a misreading, not the protractor's resolution. */
const MAX_READING_ERROR_DEG = 1.5;
const MIN_PRECISE_INCIDENCE_DEG = 50;

export type Accuracy = 'excellent' | 'close' | 'inaccurate';

export interface AnswerFeedback {
  /** Relative to the actual index, rounded to the one decimal that is shown. */
  errorPercent: number;
  accuracy: Accuracy;
  message: string;
}

function classifyError(errorPercent: number): Accuracy {
  if (errorPercent <= MAX_EXCELLENT_ERROR_PERCENT) {
    return 'excellent';
  }
  return errorPercent <= MAX_CLOSE_ERROR_PERCENT ? 'close' : 'inaccurate';
}

function matchesValue(answer: number, value: number | null): boolean {
  return (
    value !== null && Math.abs(computePercentDifference(answer, value)) <= MAX_ROUNDING_PERCENT
  );
}

/** Explains why the line through `measurements` misses `actualIndex`. */
function diagnoseReadings(measurements: readonly Measurement[], actualIndex: number): string {
  const worstReading = measurements
    .map(({ incidenceDeg, refractionDeg }) => {
      const actualDeg = computeRefractionAngle(AIR_INDEX, actualIndex, incidenceDeg);
      return {
        incidenceDeg,
        refractionDeg,
        actualDeg,
        errorDeg: Math.abs(refractionDeg - actualDeg),
      };
    })
    .reduce((worst, reading) => (reading.errorDeg > worst.errorDeg ? reading : worst));
  const { incidenceDeg, refractionDeg, actualDeg, errorDeg } = worstReading;
  if (errorDeg > MAX_READING_ERROR_DEG) {
    const isFromSurface = Math.abs(90 - refractionDeg - actualDeg) <= MAX_READING_ERROR_DEG;
    const comparison = `At θ₁ = ${formatInputAngle(incidenceDeg, 0)} you read ${formatInputAngle(refractionDeg, 0)}, but the ray was at ${formatAngle(actualDeg, 1)}.`;
    return isFromSurface
      ? `${comparison} Measure from the normal, not from the surface.`
      : comparison;
  }
  return measurements.some(measurement => measurement.incidenceDeg >= MIN_PRECISE_INCIDENCE_DEG)
    ? 'No reading is far out. More readings, each to half a degree, would average out the small errors.'
    : 'No reading is far out, but small angles magnify small errors. Take some above 50°.';
}

/** Explains why `answer` differs from the `slope` of the line through `measurements`. */
function diagnoseCalculation(
  answer: number,
  slope: number,
  measurements: readonly Measurement[],
): string {
  if (answer === roundToDecimals(slope, 1)) {
    return 'Your answer rounds it too far. Give at least two decimal places.';
  }
  if (measurements.some(({ refractiveIndex }) => matchesValue(answer, refractiveIndex))) {
    return 'Your answer matches a single reading. The line uses all of them.';
  }
  const angleRatios = measurements.map(
    ({ incidenceDeg, refractionDeg }) => incidenceDeg / refractionDeg,
  );
  const meanRatio = sumValues(angleRatios) / angleRatios.length;
  return [...angleRatios, meanRatio].some(ratio => matchesValue(answer, ratio))
    ? 'Your answer is θ₁ ÷ θ₂. Divide the sines, not the angles.'
    : 'To find the slope, pick a point far along the line and divide sin θ₁ by sin θ₂.';
}

function createMessage(
  answer: number,
  actualIndex: number,
  accuracy: Accuracy,
  { measurements, result }: Analysis,
): string {
  if (result === null) {
    return 'Your readings give no line, so this was a guess. Record a few at different angles.';
  }
  const slopeText = `Your line has a slope of ${formatFixed(result.refractiveIndex, 3)}.`;
  if (accuracy === 'excellent') {
    return `An excellent result. ${slopeText}`;
  }
  const fittedMeasurements = listFittedMeasurements(measurements);
  const isLineAccurate =
    Math.abs(computePercentDifference(result.refractiveIndex, actualIndex)) <=
    MAX_EXCELLENT_ERROR_PERCENT;
  const followsLine = matchesValue(answer, result.refractiveIndex);
  return [
    slopeText,
    ...(followsLine
      ? []
      : [diagnoseCalculation(answer, result.refractiveIndex, fittedMeasurements)]),
    ...(isLineAccurate && !followsLine ? [] : [diagnoseReadings(fittedMeasurements, actualIndex)]),
  ].join(' ');
}

/** Grades `answer`, and attributes its error to the readings, the calculation or both. */
export function createFeedback(
  answer: number,
  actualIndex: number,
  analysis: Analysis,
): AnswerFeedback {
  const errorPercent = Math.abs(computePercentDifference(answer, actualIndex));
  const accuracy = classifyError(errorPercent);
  return {
    errorPercent,
    accuracy,
    message: createMessage(answer, actualIndex, accuracy, analysis),
  };
}

/** States the fitted line's point at the largest angle, as a text alternative to the graph. */
export function createSlopeHint(readings: readonly Reading[]): string {
  const { measurements, result } = analyzeReadings(readings, DEFAULT_METHOD);
  if (result === null) {
    return 'You have no line yet, so this will be a guess.';
  }
  const x = Math.max(...listFittedMeasurements(measurements).map(({ sines }) => sines.x));
  return `Your line reaches sin θ₁ = ${formatFixed(result.fit.slope * x, 3)} at sin θ₂ = ${formatFixed(x, 3)}. Divide the first by the second to get its slope.`;
}
