import type { AngleReference } from './calculator';
import type { Medium } from './material';

export type AngleField = 'incidenceText' | 'refractionText';

/** One row of a table. Its angles are kept as typed, so an invalid or unfinished one is not lost. */
export interface Reading extends Record<AngleField, string> {
  isExcluded: boolean;
}

/** How the readings were taken. */
export interface MeasurementMethod {
  direction: 'intoMaterial' | 'outOfMaterial';
  otherMedium: Medium;
  angleReference: AngleReference;
  /** The protractor's smallest division. */
  resolutionDeg: number;
}

export interface Practical {
  id: string;
  /** ISO 8601 timestamp. */
  createdAt: string;
  name: string;
  method: MeasurementMethod;
  readings: Reading[];
  /** The medium that the result is compared with. */
  referenceMedium: Medium | null;
}

export interface MysteryRound {
  medium: Medium;
  incidenceDeg: number;
  readings: Reading[];
  /** The index that the user entered. `medium` is hidden while this is null. */
  answer: number | null;
}
