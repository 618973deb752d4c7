import type { Point } from '../../types/geometry';
import type { MeasurementMethod, Reading } from '../../types/practical';
import {
  validateAngleRange,
  validateNumberText,
  type NumberValidation,
} from '../forms/numberRules';
import { sinDeg } from '../math/angles';
import { fitLineThroughOrigin, type LineFit } from '../math/lineFit';
import { memoizePerObject } from '../math/memoize';
import { roundToDecimals } from '../math/rounding';
import { findOutliers } from './outliers';

/** Makes an angle such as 1e-200 zero, whose sine would overflow the slope. */
const ANGLE_DECIMAL_COUNT = 6;

/** A reading whose two angles are valid. They are measured from the normal. */
export interface Measurement {
  incidenceDeg: number;
  refractionDeg: number;
  /** x is the sine in the material and y the sine in the other medium. */
  sines: Point;
  /** The index from this reading alone. Null when the angle in the material is 0. */
  refractiveIndex: number | null;
  /** `fitted` and `outlier` readings count in the fit. */
  status: 'fitted' | 'outlier' | 'excluded' | 'alongNormal';
}

export interface IndexResult {
  refractiveIndex: number;
  /** The standard error of `refractiveIndex`. Null for one reading. */
  uncertainty: number | null;
  fit: LineFit;
}

export interface Analysis {
  method: MeasurementMethod;
  /** One entry for each reading. Null where an angle is blank or invalid. */
  measurements: (Measurement | null)[];
  result: IndexResult | null;
}

export function validateAngleText(text: string): NumberValidation {
  return validateNumberText(text, validateAngleRange, '°');
}

function parseAngleFromNormal(text: string, { angleReference }: MeasurementMethod): number | null {
  const angle = validateAngleText(text);
  if (angle.kind === 'invalid') {
    return null;
  }
  const angleDeg = angleReference === 'normal' ? angle.value : 90 - angle.value;
  return roundToDecimals(angleDeg, ANGLE_DECIMAL_COUNT);
}

/** Returns null for a blank or invalid angle. Only `analyzeReadings` gives the status `outlier`. */
function measureReading(reading: Reading, method: MeasurementMethod): Measurement | null {
  const incidenceDeg = parseAngleFromNormal(reading.incidenceText, method);
  const refractionDeg = parseAngleFromNormal(reading.refractionText, method);
  if (incidenceDeg === null || refractionDeg === null) {
    return null;
  }
  const sines =
    method.direction === 'intoMaterial'
      ? { x: sinDeg(refractionDeg), y: sinDeg(incidenceDeg) }
      : { x: sinDeg(incidenceDeg), y: sinDeg(refractionDeg) };
  const includedStatus = incidenceDeg === 0 && refractionDeg === 0 ? 'alongNormal' : 'fitted';
  return {
    incidenceDeg,
    refractionDeg,
    sines,
    refractiveIndex: sines.x > 0 ? (method.otherMedium.refractiveIndex * sines.y) / sines.x : null,
    status: reading.isExcluded ? 'excluded' : includedStatus,
  };
}

/** A keystroke parses only the reading that it changes. */
export const getMeasurement = memoizePerObject(measureReading);

/** Returns the measurements that count in the fit. */
export function listFittedMeasurements(measurements: Analysis['measurements']): Measurement[] {
  return measurements
    .filter(measurement => measurement !== null)
    .filter(({ status }) => status === 'fitted' || status === 'outlier');
}

export function analyzeReadings(readings: readonly Reading[], method: MeasurementMethod): Analysis {
  const measurements = readings.map(reading => getMeasurement(reading, method));
  const points = listFittedMeasurements(measurements).map(({ sines }) => sines);
  const outliers = findOutliers(points);
  const fit = fitLineThroughOrigin(points);
  const otherIndex = method.otherMedium.refractiveIndex;
  return {
    method,
    measurements: measurements.map(measurement =>
      measurement !== null && outliers.includes(measurement.sines)
        ? { ...measurement, status: 'outlier' }
        : measurement,
    ),
    result: fit && {
      refractiveIndex: otherIndex * fit.slope,
      uncertainty: fit.standardError === null ? null : otherIndex * fit.standardError,
      fit,
    },
  };
}
