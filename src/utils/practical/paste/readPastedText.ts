import type { MeasurementMethod } from '../../../types/practical';
import { detectColumns, type AngleColumns, type ColumnDetection } from './detectColumns';
import { extractReadings, type Extraction } from './extractReadings';
import { parseTable } from './parseTable';

/** The most columns that the preview can offer side by side. */
const MAX_CANDIDATE_COUNT = 6;

export type PastedContent =
  ({ kind: 'readings' } & ColumnDetection & Extraction) | { kind: 'invalid'; message: string };

/** Reads the pairs of angles in `text`. `chosenColumns` overrides the detected columns. */
export function readPastedText(
  text: string,
  method: MeasurementMethod,
  chosenColumns?: AngleColumns,
): PastedContent {
  const table = parseTable(text);
  if (table.kind === 'invalid') {
    return table;
  }
  const detection = detectColumns(table, method);
  if (detection === null) {
    return { kind: 'invalid', message: 'The angles are not in the same columns on each line.' };
  }
  if (detection.candidates.length > MAX_CANDIDATE_COUNT) {
    return {
      kind: 'invalid',
      message: 'Too many columns could be angles. Paste only θ₁ and θ₂, one reading on each line.',
    };
  }
  const columns = chosenColumns ?? detection.columns;
  return { kind: 'readings', ...detection, columns, ...extractReadings(table, columns) };
}
