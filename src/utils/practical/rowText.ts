import type { AngleField, Reading } from '../../types/practical';
import { createNumberHint, isIncompleteNumber } from '../forms/numberHint';
import { sinDeg } from '../math/angles';
import { formatFixed } from '../text/formatting';
import { validateAngleText, type Measurement } from './analyzeReadings';
import { isBlankReading } from './practicals';

export const ANGLE_SYMBOLS: Record<AngleField, string> = {
  incidenceText: 'θ₁',
  refractionText: 'θ₂',
};
const MISSING_VALUE = '–';

/** Returns sin θ1, sin θ2 and the reading's own index. */
export function formatComputedValues(measurement: Measurement | null): string[] {
  if (measurement === null) {
    return [MISSING_VALUE, MISSING_VALUE, MISSING_VALUE];
  }
  const { incidenceDeg, refractionDeg, refractiveIndex } = measurement;
  return [
    formatFixed(sinDeg(incidenceDeg), 3),
    formatFixed(sinDeg(refractionDeg), 3),
    refractiveIndex === null ? MISSING_VALUE : formatFixed(refractiveIndex, 2),
  ];
}

/** A blank or incomplete angle has no error while its row is being typed. */
export function findAngleError(
  reading: Reading,
  field: AngleField,
  focusedField: AngleField | null,
): string | null {
  const text = reading[field];
  const validation = validateAngleText(text);
  if (validation.kind === 'valid' || isBlankReading(reading)) {
    return null;
  }
  const isBeingTyped =
    text === '' ? focusedField !== null : focusedField === field && isIncompleteNumber(text, '°');
  return isBeingTyped ? null : `${ANGLE_SYMBOLS[field]}: ${validation.message}`;
}

/** Returns why `reading` does not count, or else the values of its expressions. */
export function createRowNote(reading: Reading, isAlongNormal: boolean): string | null {
  if (reading.isExcluded) {
    return 'Excluded from the result';
  }
  if (isAlongNormal) {
    return 'Along the normal, so it does not count';
  }
  const hints = (Object.keys(ANGLE_SYMBOLS) as AngleField[]).flatMap(field => {
    const hint = createNumberHint(reading[field], '°');
    return hint === null ? [] : `${reading[field]} ${hint}`;
  });
  return hints.length === 0 ? null : hints.join(', ');
}
