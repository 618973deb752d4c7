import type { AngleField, MeasurementMethod, Practical, Reading } from '../../types/practical';
import type { RecordIdentity } from '../../types/records';
import { AIR } from '../simulations/definition/defaultMedia';

export const MAX_PRACTICAL_COUNT = 200;
export const MAX_READING_COUNT = 100;
export const RESOLUTIONS_DEG = [0.1, 0.5, 1, 2];

export const READING_LIMIT_MESSAGE = `A table holds up to ${MAX_READING_COUNT} readings. Delete one to add another.`;

export const BLANK_READING: Reading = { incidenceText: '', refractionText: '', isExcluded: false };

export const DEFAULT_METHOD: MeasurementMethod = {
  direction: 'intoMaterial',
  otherMedium: AIR,
  angleReference: 'normal',
  resolutionDeg: 1,
};

/** Creates an empty practical whose name none of `practicals` has. */
export function createPractical(
  identity: RecordIdentity,
  practicals: readonly Practical[],
): Practical {
  const names = new Set(practicals.map(({ name }) => name));
  let sequenceNumber = practicals.length + 1;
  while (names.has(`Practical ${sequenceNumber}`)) {
    sequenceNumber += 1;
  }
  const name = `Practical ${sequenceNumber}`;
  return { ...identity, name, method: DEFAULT_METHOD, readings: [], referenceMedium: null };
}

export function isBlankReading({ incidenceText, refractionText }: Reading): boolean {
  return incidenceText === '' && refractionText === '';
}

/** `rowIndex` may be that of the blank row after the last reading. An emptied last row is removed. */
export function setAngleText(
  readings: readonly Reading[],
  rowIndex: number,
  field: AngleField,
  text: string,
): Reading[] {
  const reading = { ...(readings[rowIndex] ?? BLANK_READING), [field]: text };
  const followingReadings = readings.slice(rowIndex + 1);
  const isRemoved = isBlankReading(reading) && followingReadings.length === 0;
  return [...readings.slice(0, rowIndex), ...(isRemoved ? [] : [reading]), ...followingReadings];
}

export function swapAngleColumns(readings: readonly Reading[]): Reading[] {
  return readings.map(reading => ({
    ...reading,
    incidenceText: reading.refractionText,
    refractionText: reading.incidenceText,
  }));
}
